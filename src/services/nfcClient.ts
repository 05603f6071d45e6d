import type { NdefRecord } from '../domain/ndefRecord';

/** `disabled` occurs only on Android, where the user can switch NFC off. */
export type NfcAvailability = 'unsupported' | 'disabled' | 'ready';

export type NfcErrorCode =
  | 'unsupported'
  | 'disabled'
  /** Another session is open, in this app or in the system. */
  | 'busy'
  | 'cancelled'
  | 'timeout'
  /** The tag left the field. After a write its content is undefined. */
  | 'tagLost'
  /** The tag cannot hold NDEF data, or is unformatted and this phone cannot format it. */
  | 'incompatibleTag'
  | 'tagLocked'
  | 'tagTooSmall'
  /** The content read back differs from the record that was written. */
  | 'verificationFailed'
  | 'failed';

export class NfcClientError extends Error {
  readonly code: NfcErrorCode;

  constructor(code: NfcErrorCode, options?: ErrorOptions) {
    super(`NFC session ended with code "${code}"`, options);
    this.name = 'NfcClientError';
    this.code = code;
  }
}

/** Translated texts for the system sheet. Unused when `hasSystemSheet` is false. */
export interface NfcSheetTexts {
  prompt: string;
  success: string;
  failure: string;
}

export interface NfcTag {
  /** Upper-case hex without separators. */
  uid: string;
  /** Empty for a blank or unformatted tag, `null` when the content could not be read. */
  records: NdefRecord[] | null;
}

/** `readTag` and `writeTag` each run one session and reject with an `NfcClientError`. */
export interface NfcClient {
  /** True on iOS. When false, the app shows its own prompt with a cancel button. */
  hasSystemSheet: boolean;
  getAvailability(): Promise<NfcAvailability>;
  openSettings(): Promise<void>;
  readTag(texts: NfcSheetTexts): Promise<NfcTag>;
  /**
   * Replaces the tag's content with `record`, reads it back and resolves with the tag's UID.
   * `onFormatted` runs when an unformatted tag has been formatted and must be detected again, which
   * on some phones means lifting it and holding it to the phone once more.
   */
  writeTag(record: NdefRecord, texts: NfcSheetTexts, onFormatted?: () => void): Promise<string>;
  /**
   * Rejects a session that is waiting for a tag with `cancelled`. A read or write in progress
   * completes, because interrupting it would damage the tag's content. No effect without a session.
   */
  cancel(): void;
}
