import { isJsonObject, parseJson } from './jsonText';
import { decodeUtf8, TNF, type NdefRecord } from './ndefRecord';
import {
  OPENSPOOL_MIME_TYPE,
  parseOpenSpoolPayload,
  readSpoolId,
  readText,
  type OpenSpoolPayload,
} from './openSpool';
import { parseRecordId, parseScannedCode } from './scannedCode';

export type TagContent =
  | ({ kind: 'openSpool' } & OpenSpoolPayload)
  /** Written by FilaMan or nfc2klipper, or a label's link. The id is a suggestion only. */
  | { kind: 'spoolReference'; spoolId: number }
  /** A FilaMan location tag. */
  | { kind: 'locationReference'; location: string }
  /** A JSON record that does not parse, typically after an interrupted write. */
  | { kind: 'damaged' }
  | { kind: 'unrecognized' }
  | { kind: 'blank' }
  /** The tag has no NDEF support, or left the field too early. */
  | { kind: 'unreadable' };

const JSON_MIME_TYPES = [OPENSPOOL_MIME_TYPE, 'application/vnd.openspool+json'];
const LANGUAGE_LENGTH_MASK = 0x3f;

/** When a tag has several records, the one whose kind is listed first determines the result. */
const KIND_PRIORITY: TagContent['kind'][] = [
  'openSpool',
  'spoolReference',
  'locationReference',
  'damaged',
  'unrecognized',
];

function classifyJson(json: string): TagContent {
  const payload = parseOpenSpoolPayload(json);
  if (payload) return { kind: 'openSpool', ...payload };

  const fields = parseJson(json);
  if (fields === undefined) return { kind: 'damaged' };
  if (!isJsonObject(fields)) return { kind: 'unrecognized' };
  const spoolId = readSpoolId(fields);
  if (spoolId !== null) return { kind: 'spoolReference', spoolId };
  const location = readText(fields.location);
  return location === null ? { kind: 'unrecognized' } : { kind: 'locationReference', location };
}

function classifyText(text: string): TagContent {
  const code = parseScannedCode(text);
  const spoolId =
    code?.kind === 'spool' ? code.id : parseRecordId(/^SPOOL: *(\d+)\s*$/im.exec(text)?.[1] ?? '');
  return spoolId === null ? { kind: 'unrecognized' } : { kind: 'spoolReference', spoolId };
}

function classifyRecord({ tnf, type, payload }: NdefRecord): TagContent {
  if (payload.length === 0) return { kind: 'blank' };
  const mimeType = type.replace(/;.*/, '').trim().toLowerCase();
  if (tnf === TNF.mimeMedia && JSON_MIME_TYPES.includes(mimeType)) {
    // Firmware written in C can include the string terminator in the payload.
    return classifyJson(decodeUtf8(payload.filter((byte) => byte !== 0)));
  }
  // A text payload starts with a status byte and a language code, a URI with a prefix code.
  if (tnf === TNF.wellKnown && (type === 'T' || type === 'U')) {
    const languageLength = type === 'T' ? (payload[0] ?? 0) & LANGUAGE_LENGTH_MASK : 0;
    return classifyText(decodeUtf8(payload.slice(1 + languageLength)));
  }
  return { kind: 'unrecognized' };
}

/** `records` is `null` when the tag's content could not be read. */
export function classifyTagContent(records: NdefRecord[] | null): TagContent {
  if (records === null) return { kind: 'unreadable' };
  const contents = records.map(classifyRecord);
  const [content] = KIND_PRIORITY.flatMap((kind) => contents.filter((item) => item.kind === kind));
  return content ?? { kind: 'blank' };
}
