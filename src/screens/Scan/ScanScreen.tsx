import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Notice } from '../../components/layout/Notice';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { NfcSessionSheet } from '../../components/nfc/NfcSessionSheet';
import { parseScannedCode } from '../../domain/scannedCode';
import { useNfcSession } from '../../hooks/useNfcSession';
import { spacing } from '../../theme/metrics';
import { ColorSchemeContext } from '../../theme/themeContext';
import { CameraBackdrop } from './components/CameraBackdrop';
import { CameraUnavailableState } from './components/CameraUnavailableState';
import { ManualEntrySheet } from './components/ManualEntrySheet';
import { ScanActions } from './components/ScanActions';
import { Viewfinder } from './components/Viewfinder';
import { useCamera } from './hooks/useCamera';
import { useRecordLookup } from './hooks/useRecordLookup';
import { useScanFailure } from './hooks/useScanFailure';

/** Room for a two-line notice, so that the viewfinder stays in position when one appears. */
const NOTICE_HEIGHT = 80;

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [failure, setFailure] = useScanFailure();
  const [isEnteringId, setIsEnteringId] = useState(false);
  const nfcSession = useNfcSession(setFailure);
  const camera = useCamera(isEnteringId || nfcSession.status !== 'idle');
  const { isLookingUp, openCode, openTag } = useRecordLookup();
  const hasCamera = camera.status === 'granted';

  async function handleScan(text: string): Promise<void> {
    const code = parseScannedCode(text);
    if (code) setFailure(await openCode(code));
    else setFailure({ title: t('scan.unrecognized'), detail: t('scan.unrecognizedDetail') });
  }

  async function readTag(): Promise<void> {
    setFailure(null);
    const tag = await nfcSession.readTag();
    if (tag) await openTag(tag);
  }

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      <CameraBackdrop camera={camera} onScan={handleScan} />
      <TabScreen
        overline={t('scan.overline')}
        title={t('common.tabs.Scan')}
        action={
          hasCamera && (
            <IconButton
              icon={camera.isTorchOn ? 'flashlight' : 'flashlight-outline'}
              variant={camera.isTorchOn ? 'primary' : 'outlined'}
              label={t(camera.isTorchOn ? 'scan.turnTorchOff' : 'scan.turnTorchOn')}
              onPress={camera.toggleTorch}
            />
          )
        }
      >
        <ScrollContent>
          {hasCamera ? (
            <Viewfinder isLookingUp={isLookingUp} />
          ) : (
            <CameraUnavailableState camera={camera} />
          )}
        </ScrollContent>
        <View style={styles.footer}>
          <View style={hasCamera && styles.noticeArea}>
            {failure && <Notice tone="error" {...failure} />}
          </View>
          <ScanActions
            isPrimary={hasCamera}
            isReadingTag={nfcSession.status === 'reading' || (isLookingUp && !hasCamera)}
            onReadTag={() => void readTag()}
            onEnterId={() => setIsEnteringId(true)}
          />
        </View>
      </TabScreen>
      <NfcSessionSheet session={nfcSession} />
      {isEnteringId && <ManualEntrySheet onClose={() => setIsEnteringId(false)} />}
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  noticeArea: { minHeight: NOTICE_HEIGHT, justifyContent: 'flex-end' },
});
