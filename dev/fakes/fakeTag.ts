import type { NdefRecord as LibraryRecord } from 'react-native-nfc-manager';
import Ndef from 'react-native-nfc-manager/dist/ndef-lib';

import { decodeUtf8, type NdefRecord } from '../../src/domain/ndefRecord';

/** Largest NDEF message of each chip in bytes. */
const CAPACITIES = { NTAG213: 137, NTAG215: 492, NTAG216: 868 };

export interface FakeTagOptions {
  model?: keyof typeof CAPACITIES;
  uid?: string;
  /** Initial content. The default is a blank tag. */
  records?: NdefRecord[];
  isFormatted?: boolean;
  isLocked?: boolean;
  /** `removedMidWrite` stores half of the message; `corruptOnWrite` changes its last byte. */
  fault?: 'removedMidWrite' | 'corruptOnWrite' | 'unreadable' | null;
}

export interface FakeTag extends Required<Omit<FakeTagOptions, 'model' | 'records'>> {
  capacity: number;
  /** The encoded NDEF message. */
  bytes: number[];
}

export function encodeRecords(records: NdefRecord[]): number[] {
  return Ndef.encodeMessage(
    records.map(({ tnf, type, payload }) =>
      Ndef.record(tnf as LibraryRecord['tnf'], type, [], payload),
    ),
  );
}

export function getTagRecords(tag: FakeTag): NdefRecord[] {
  return Ndef.decodeMessage(tag.bytes).map(({ tnf, type, payload }) => ({
    tnf,
    type: Ndef.util.bytesToString(type),
    payload,
  }));
}

/** The payload of the first record as text, or `null` for a blank tag. */
export function getTagText(tag: FakeTag): string | null {
  const [record] = getTagRecords(tag);
  return record ? decodeUtf8(record.payload) : null;
}

export function createFakeTag({
  model = 'NTAG215',
  uid = '04A1B2C3D4E580',
  records = [],
  isFormatted = true,
  isLocked = false,
  fault = null,
}: FakeTagOptions = {}): FakeTag {
  const bytes = encodeRecords(records);
  return { uid, isFormatted, isLocked, fault, capacity: CAPACITIES[model], bytes };
}
