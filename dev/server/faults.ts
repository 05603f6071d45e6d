export type Fault =
  /** A string `body` is sent as text/plain, or as text/html when it starts with `<`. */
  | {
      kind: 'respond';
      status: number;
      body: unknown;
      headers?: Record<string, string>;
      afterApplying?: boolean;
    }
  /** Computes the response at once and sends it late. */
  | { kind: 'delay'; milliseconds: number }
  /** Computes the response at once and sends it when `release` settles. */
  | { kind: 'hold'; release: Promise<void> }
  /** Never answers. */
  | { kind: 'stall'; afterApplying: boolean }
  /** Destroys the socket. */
  | { kind: 'drop'; afterApplying: boolean };

export interface FaultMatch {
  method?: string;
  /** Tested against the path without API prefix and query. */
  path?: RegExp;
  /** Number of requests to affect: 1 by default, `Infinity` for all. */
  count?: number;
}

export class FaultQueue {
  private entries: { match: FaultMatch; fault: Fault; remainingCount: number }[] = [];

  addFault(match: FaultMatch, fault: Fault): void {
    this.entries.push({ match, fault, remainingCount: match.count ?? 1 });
  }

  clearFaults(): void {
    this.entries = [];
  }

  /** Returns the oldest fault that matches the request and counts the request against it. */
  takeFault(method: string, pathname: string): Fault | null {
    const entry = this.entries.find(
      ({ match, remainingCount }) =>
        remainingCount > 0 &&
        (!match.method || match.method.toUpperCase() === method) &&
        (!match.path || pathname.search(match.path) >= 0),
    );
    if (!entry) return null;
    entry.remainingCount -= 1;
    return entry.fault;
  }
}
