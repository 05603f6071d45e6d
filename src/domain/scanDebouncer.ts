/** A code counts as out of view after this long without a frame that holds it. */
const ABSENCE_MS = 1500;
/** Time that a restarted camera needs to deliver focused frames. */
const CAMERA_STARTUP_MS = 1500;

/** Reduces the camera's frames to one event per code. Times are epoch milliseconds. */
export interface ScanDebouncer {
  /** Records a frame. Returns true if `text` has just come into view. */
  registerFrame(text: string, now: number): boolean;
  /** The codes in view at `pause` still count as in view at `resume`. */
  pause(now: number): void;
  resume(now: number): void;
}

export function createScanDebouncer(): ScanDebouncer {
  const expiryTimes = new Map<string, number>();
  return {
    registerFrame(text, now) {
      const isNew = (expiryTimes.get(text) ?? 0) <= now;
      expiryTimes.set(text, now + ABSENCE_MS);
      return isNew;
    },
    pause(now) {
      for (const [text, expiryTime] of expiryTimes) {
        if (expiryTime <= now) expiryTimes.delete(text);
      }
    },
    resume(now) {
      for (const text of expiryTimes.keys()) {
        expiryTimes.set(text, now + CAMERA_STARTUP_MS + ABSENCE_MS);
      }
    },
  };
}
