import { NfcError } from 'react-native-nfc-manager';

import { NfcClientError, type NfcErrorCode } from '../nfcClient';

/** iOS errors are typed. On Android only `UserCancel` is. */
const CODES_BY_CLASS: [new () => Error, NfcErrorCode][] = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timeout'],
  [NfcError.SystemBusy, 'busy'],
  [NfcError.UnsupportedFeature, 'unsupported'],
  [NfcError.RadioDisabled, 'disabled'],
  [NfcError.TagNotWritable, 'tagLocked'],
  [NfcError.TagSizeTooSmall, 'tagTooSmall'],
  [NfcError.TagConnectionLost, 'tagLost'],
  [NfcError.TagNotConnected, 'tagLost'],
  [NfcError.TagResponseError, 'tagLost'],
  [NfcError.TagUpdateFailure, 'tagLost'],
  [NfcError.RetryExceeded, 'tagLost'],
];

/** Android reports Java exceptions and the library's own errors as text. */
const CODES_BY_MESSAGE: [RegExp, NfcErrorCode][] = [
  [/TagLostException|IOException|is out of date/, 'tagLost'],
  // An NDEF tag was detected, but it left the field before the connection was established.
  [/unsupported tag api/, 'tagLost'],
  [/one request at a time|Duplicated registration/, 'busy'],
];

export function convertNfcError(error: unknown): NfcClientError {
  if (error instanceof NfcClientError) return error;
  const match =
    CODES_BY_CLASS.find(([errorClass]) => error instanceof errorClass) ??
    CODES_BY_MESSAGE.find(([pattern]) => pattern.test(String(error)));
  return new NfcClientError(match?.[1] ?? 'failed', { cause: error });
}
