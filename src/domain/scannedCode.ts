export interface ScannedCode {
  kind: 'spool' | 'filament';
  id: number;
}

const LABEL_URI = /^web\+spoolman:([sf])-(\d+)\/?$/;
/** Spoolman prints `/spool/show/12`, FilaMan `/spools/12`. */
const RECORD_PATH = /\/(spool|filament)(?:\/show|s)\/(\d+)\/?$/;
/** The address bar of Spoolman's web client. */
const SELECTION_PARAMETER = /(?:^|&)sel=(spool|filament)(?::|%3a)(\d+)(?:&|$)/;
const ORIGIN = /^[a-z]+:\/\/[^/]*/;

/** Returns the positive safe integer that `digits` spells, or `null`. */
export function parseRecordId(digits: string): number | null {
  const id = /^\d+$/.test(digits) ? Number(digits) : 0;
  return Number.isSafeInteger(id) && id > 0 ? id : null;
}

/** Only the record's kind and id are read. The host in a label is ignored. */
export function parseScannedCode(text: string): ScannedCode | null {
  const code = text.trim().toLowerCase();
  if (/\s/.test(code)) return null;

  const [, address = '', query = ''] = /^([^?#]*)(?:\?([^#]*))?/.exec(code) ?? [];
  const [, kindName = '', digits = ''] =
    LABEL_URI.exec(address) ??
    RECORD_PATH.exec(address.replace(ORIGIN, '')) ??
    SELECTION_PARAMETER.exec(query) ??
    [];
  const id = parseRecordId(digits);
  return id === null ? null : { kind: kindName.startsWith('s') ? 'spool' : 'filament', id };
}

/** Accepts a typed spool id (`12`, `#12`) or the pasted text of a label. */
export function parseManualEntry(text: string): ScannedCode | null {
  const id = parseRecordId(text.trim().replace(/^#\s*/, ''));
  return id === null ? parseScannedCode(text) : { kind: 'spool', id };
}
