import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';

import type { QrPreviewProps, QrScanner } from '../qrScanner';

const QR_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function Preview({ isTorchOn, onScan, onError, style }: QrPreviewProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError?.()}
    />
  );
}

export const qrScanner: QrScanner = {
  Preview,
  async getPermission() {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    if (granted) return 'granted';
    // Android can show its dialog again after one refusal or an expired one-time grant.
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
};
