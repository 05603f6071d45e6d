import { Platform } from 'react-native';
import NfcManager, {
  Ndef,
  NdefStatus,
  NfcAdapter,
  NfcError,
  NfcTech,
  type NdefRecord as LibraryRecord,
} from 'react-native-nfc-manager';

import { decodeUtf8, TNF, type NdefRecord } from '../../domain/ndefRecord';
import { normalizeTagUid } from '../../domain/tagUid';
import { createNfcClient } from '../createNfcClient';
import { NfcClientError, type NfcAvailability, type NfcClient } from '../nfcClient';
import type { NdefCapabilities, SheetResult, TagConnection } from '../nfcDriver';
import { convertNfcError } from './nfcErrors';

const IS_IOS = Platform.OS === 'ios';
const TECHNOLOGIES = IS_IOS ? [NfcTech.Ndef] : [NfcTech.Ndef, NfcTech.NdefFormatable];
/** Reader mode, unlike foreground dispatch, does not pause the Android activity for each tag. */
const READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_NFC_V,
};

let isRequestPending = false;

function encodeMessage({ tnf, type, payload }: NdefRecord): number[] {
  return Ndef.encodeMessage([Ndef.record(tnf as LibraryRecord['tnf'], type, [], payload)]);
}

async function getAvailability(): Promise<NfcAvailability> {
  if (!(await NfcManager.isSupported())) return 'unsupported';
  if (!(await NfcManager.isEnabled())) return 'disabled';
  await NfcManager.start();
  return 'ready';
}

async function openSettings(): Promise<void> {
  if (!IS_IOS) await NfcManager.goToNfcSetting();
}

async function connectTag(prompt: string): Promise<TagConnection> {
  isRequestPending = true;
  const technology = await NfcManager.requestTechnology(
    TECHNOLOGIES,
    IS_IOS ? { alertMessage: prompt } : READER_MODE,
  ).finally(() => {
    isRequestPending = false;
  });
  const tag = await NfcManager.getTag({ readNdef: false });
  const uid = normalizeTagUid(tag?.id ?? '');
  if (uid === null) throw new NfcClientError('tagLost');
  return { uid, needsFormatting: technology === NfcTech.NdefFormatable };
}

async function getCapabilities(): Promise<NdefCapabilities | null> {
  const { status, capacity } = await NfcManager.ndefHandler.getNdefStatus();
  if (status === NdefStatus.NotSupported) return null;
  return { isWritable: status === NdefStatus.ReadWrite, capacity };
}

/** Reads from the tag itself. On Android `getTag` returns the content cached at discovery. */
async function readRecords(): Promise<NdefRecord[]> {
  try {
    const tag = await NfcManager.ndefHandler.getNdefMessage();
    return (tag?.ndefMessage ?? []).map(({ tnf, type, payload }) => ({
      tnf,
      type: typeof type === 'string' ? type : decodeUtf8(type),
      payload,
    }));
  } catch (error) {
    if (error instanceof NfcError.ZeroLengthMessage) return [];
    throw error;
  }
}

function writeRecord(record: NdefRecord): Promise<void> {
  return NfcManager.ndefHandler.writeNdefMessage(encodeMessage(record));
}

function formatTag(): Promise<void> {
  const emptyMessage = encodeMessage({ tnf: TNF.empty, type: '', payload: [] });
  return NfcManager.ndefFormatableHandlerAndroid.formatNdef(emptyMessage);
}

async function releaseIos(result?: SheetResult): Promise<void> {
  if (result) {
    const showResult = result.isSuccess
      ? NfcManager.setAlertMessageIOS(result.text)
      : NfcManager.invalidateSessionWithErrorIOS(result.text);
    // Both calls reject when the system has already closed the sheet.
    await showResult.catch(() => undefined);
  }
  await NfcManager.cancelTechnologyRequest();
}

async function releaseAndroid(): Promise<void> {
  // The library registers a request in several native calls. A cancellation that arrives between
  // them has no effect, so it is repeated until the request has settled.
  do {
    await NfcManager.cancelTechnologyRequest();
  } while (isRequestPending);
}

function wrapErrors<Args extends unknown[], Result>(
  operation: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  return (...args) => operation(...args).catch((error) => Promise.reject(convertNfcError(error)));
}

export const nfcClient: NfcClient = createNfcClient({
  hasSystemSheet: IS_IOS,
  getAvailability: wrapErrors(getAvailability),
  openSettings: wrapErrors(openSettings),
  connectTag: wrapErrors(connectTag),
  getCapabilities: wrapErrors(getCapabilities),
  readRecords: wrapErrors(readRecords),
  writeRecord: wrapErrors(writeRecord),
  formatTag: wrapErrors(formatTag),
  release: IS_IOS ? releaseIos : releaseAndroid,
});
