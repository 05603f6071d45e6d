/** NDEF type name formats. */
export const TNF = { empty: 0, wellKnown: 1, mimeMedia: 2 } as const;

export interface NdefRecord {
  tnf: number;
  /** A MIME type, or a well-known type such as `T` for text. */
  type: string;
  payload: number[];
}

/** react-native-nfc-manager uses the one-byte length field below this payload length. */
const LONG_RECORD_MIN_PAYLOAD_BYTES = 255;

export function createMimeRecord(mimeType: string, text: string): NdefRecord {
  return { tnf: TNF.mimeMedia, type: mimeType, payload: [...new TextEncoder().encode(text)] };
}

export function decodeUtf8(bytes: number[]): string {
  return new TextDecoder().decode(Uint8Array.from(bytes));
}

/** Size in bytes of the NDEF message that holds only `record`, comparable to a tag's capacity. */
export function getMessageSize({ type, payload }: NdefRecord): number {
  const headerBytes = payload.length < LONG_RECORD_MIN_PAYLOAD_BYTES ? 3 : 6;
  return headerBytes + type.length + payload.length;
}

export function isSameRecord(first: NdefRecord, second: NdefRecord): boolean {
  return (
    first.tnf === second.tnf &&
    first.type === second.type &&
    first.payload.length === second.payload.length &&
    first.payload.every((byte, index) => byte === second.payload[index])
  );
}
