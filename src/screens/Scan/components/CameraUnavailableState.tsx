import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/layout/EmptyState';
import { useDependencies } from '../../../hooks/appContext';
import type { Camera } from '../hooks/useCamera';

const ICONS = {
  undetermined: 'qr-code-outline',
  denied: 'videocam-off-outline',
  failed: 'alert-circle-outline',
} as const;

/** Says why there is no picture, with the action that starts the camera. */
export function CameraUnavailableState({ camera }: { camera: Camera }): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useDependencies();
  const { status } = camera;
  if (status === null || status === 'granted') return null;

  const actions = {
    undetermined: camera.requestPermission,
    denied: device.openAppSettings,
    failed: () => camera.setHasFailed(false),
  };
  return (
    <EmptyState
      style={styles.state}
      icon={ICONS[status]}
      title={t(`scan.camera.${status}.title`)}
      message={t(`scan.camera.${status}.message`)}
    >
      <Button label={t(`scan.camera.${status}.action`)} onPress={actions[status]} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ state: { paddingVertical: 0, paddingHorizontal: 0 } });
