const TIMESTAMP_PARTS = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d)(?:\.(\d+))?(Z|[+-]\d\d:\d\d)?$/;

/** Returns epoch milliseconds. A timestamp without a zone is UTC. */
export function parseTimestamp(text: string | null | undefined): number | null {
  const match = text?.match(TIMESTAMP_PARTS);
  if (!match) return null;
  const [, date, time, fraction = '', zone = 'Z'] = match;
  // ECMAScript specifies parsing only for exactly three fractional digits; servers send six.
  const timestamp = Date.parse(`${date}T${time}.${fraction.padEnd(3, '0').slice(0, 3)}${zone}`);
  return Number.isNaN(timestamp) ? null : timestamp;
}
