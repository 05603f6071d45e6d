import { getMessageSize, isSameRecord, type NdefRecord } from '../domain/ndefRecord';
import { NfcClientError, type NfcClient, type NfcSheetTexts, type NfcTag } from './nfcClient';
import type { NfcDriver, SheetResult, TagConnection } from './nfcDriver';

/** Applies without a system sheet. The iOS sheet times out by itself after 60 s. */
const TAG_TIMEOUT_MS = 30_000;

type WaitForTag = () => Promise<TagConnection>;

async function readConnectedTag(driver: NfcDriver, connection: TagConnection): Promise<NfcTag> {
  if (connection.needsFormatting) return { uid: connection.uid, records: [] };
  // The UID alone identifies a spool, so unreadable content does not fail the session.
  return { uid: connection.uid, records: await driver.readRecords().catch(() => null) };
}

async function writeAndVerify(driver: NfcDriver, record: NdefRecord): Promise<void> {
  const capabilities = await driver.getCapabilities();
  if (capabilities === null) throw new NfcClientError('incompatibleTag');
  if (!capabilities.isWritable) throw new NfcClientError('tagLocked');
  if (capabilities.capacity < getMessageSize(record)) throw new NfcClientError('tagTooSmall');

  await driver.writeRecord(record);
  const [storedRecord, ...otherRecords] = await driver.readRecords();
  if (!storedRecord || otherRecords.length > 0 || !isSameRecord(storedRecord, record)) {
    throw new NfcClientError('verificationFailed');
  }
}

async function connectTag(
  driver: NfcDriver,
  prompt: string,
  signal: AbortSignal,
): Promise<TagConnection> {
  if (signal.aborted) throw new NfcClientError('cancelled');
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new NfcClientError('cancelled')));
      if (!driver.hasSystemSheet) {
        timer = setTimeout(() => reject(new NfcClientError('timeout')), TAG_TIMEOUT_MS);
      }
      driver.connectTag(prompt).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
  }
}

export function createNfcClient(driver: NfcDriver): NfcClient {
  let activeSession: AbortController | null = null;
  // Releasing takes a second or more, so the next session awaits it instead of the caller.
  let pendingRelease = Promise.resolve();

  async function runSession<Result>(
    texts: NfcSheetTexts,
    operation: (waitForTag: WaitForTag) => Promise<Result>,
  ): Promise<Result> {
    if (activeSession) throw new NfcClientError('busy');
    const session = new AbortController();
    activeSession = session;
    let sheetResult: SheetResult | undefined;
    try {
      await pendingRelease;
      const availability = await driver.getAvailability();
      if (availability !== 'ready') throw new NfcClientError(availability);
      const result = await operation(() => connectTag(driver, texts.prompt, session.signal));
      sheetResult = { isSuccess: true, text: texts.success };
      return result;
    } catch (error) {
      if (!session.signal.aborted) sheetResult = { isSuccess: false, text: texts.failure };
      throw error;
    } finally {
      pendingRelease = driver.release(sheetResult);
      activeSession = null;
    }
  }

  return {
    hasSystemSheet: driver.hasSystemSheet,
    getAvailability: () => driver.getAvailability(),
    openSettings: () => driver.openSettings(),
    readTag: (texts) =>
      runSession(texts, async (waitForTag) => readConnectedTag(driver, await waitForTag())),
    writeTag: (record, texts, onFormatted) =>
      runSession(texts, async (waitForTag) => {
        let connection = await waitForTag();
        if (connection.needsFormatting) {
          await driver.formatTag();
          onFormatted?.();
          await driver.release();
          connection = await waitForTag();
        }
        await writeAndVerify(driver, record);
        return connection.uid;
      }),
    cancel: () => activeSession?.abort(),
  };
}
