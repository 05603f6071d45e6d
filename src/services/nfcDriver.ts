import type { NdefRecord } from '../domain/ndefRecord';
import type { NfcClient } from './nfcClient';

export interface TagConnection {
  uid: string;
  /** True for a tag that has no NDEF structure yet and that `formatTag` can format. */
  needsFormatting: boolean;
}

export interface NdefCapabilities {
  isWritable: boolean;
  /** Largest NDEF message in bytes. */
  capacity: number;
}

export interface SheetResult {
  isSuccess: boolean;
  text: string;
}

/** The single hardware operations that `createNfcClient` combines. They reject with `NfcClientError`. */
export interface NfcDriver extends Pick<
  NfcClient,
  'hasSystemSheet' | 'getAvailability' | 'openSettings'
> {
  /** Stays pending until a tag is in range or `release` is called. */
  connectTag(prompt: string): Promise<TagConnection>;
  /** Resolves with `null` for a tag without NDEF support. */
  getCapabilities(): Promise<NdefCapabilities | null>;
  readRecords(): Promise<NdefRecord[]>;
  writeRecord(record: NdefRecord): Promise<void>;
  /** Leaves the tag blank. It has to be connected again before it can be written. */
  formatTag(): Promise<void>;
  /** Frees the hardware and closes the system sheet, showing `result` if given. Never rejects. */
  release(result?: SheetResult): Promise<void>;
}
