import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NdefRecord } from '../domain/ndefRecord';
import type { ErrorDescription } from '../i18n/describeError';
import { NfcClientError, type NfcSheetTexts, type NfcTag } from '../services/nfcClient';
import { useDependencies } from './appContext';

/** `formatted`: the tag must be presented again. `disabled`: NFC is switched off. */
export type NfcSessionStatus = 'idle' | 'reading' | 'writing' | 'formatted' | 'disabled';

/** `readTag` and `writeTag` resolve with `null` if the session fails, is cancelled or is a duplicate. */
export interface NfcSession {
  status: NfcSessionStatus;
  readTag(): Promise<NfcTag | null>;
  /** Resolves with the UID of the tag that was written and verified. */
  writeTag(record: NdefRecord): Promise<string | null>;
  cancelSession(): void;
}

/**
 * Runs one NFC session at a time and cancels it when the screen loses focus or unmounts. The screen
 * renders `NfcSessionSheet`. `onFailure` receives each error that the sheet does not show.
 */
export function useNfcSession(onFailure: (failure: ErrorDescription) => void): NfcSession {
  const { t } = useTranslation();
  const { nfc } = useDependencies();
  const [status, setStatus] = useState<NfcSessionStatus>('idle');
  const isRunning = useRef(false);

  const cancelSession = useCallback(() => {
    if (isRunning.current) nfc.cancel();
    setStatus('idle');
  }, [nfc]);
  useFocusEffect(useCallback(() => cancelSession, [cancelSession]));

  async function runSession<Result>(
    mode: 'reading' | 'writing',
    operation: (texts: NfcSheetTexts) => Promise<Result>,
  ): Promise<Result | null> {
    if (isRunning.current) return null;
    isRunning.current = true;
    setStatus(mode);
    try {
      const result = await operation({
        prompt: t(`nfc.session.${mode}.prompt`),
        success: t(`nfc.session.${mode}.success`),
        failure: t(`nfc.session.${mode}.failure`),
      });
      setStatus('idle');
      return result;
    } catch (error) {
      const code = error instanceof NfcClientError ? error.code : 'failed';
      setStatus(code === 'disabled' ? 'disabled' : 'idle');
      if (code !== 'disabled' && code !== 'cancelled') {
        onFailure({ title: t(`nfc.error.${code}.title`), detail: t(`nfc.error.${code}.detail`) });
      }
      return null;
    } finally {
      isRunning.current = false;
    }
  }

  return {
    status,
    cancelSession,
    readTag: () => runSession('reading', nfc.readTag),
    writeTag: (record) =>
      runSession('writing', (texts) => nfc.writeTag(record, texts, () => setStatus('formatted'))),
  };
}
