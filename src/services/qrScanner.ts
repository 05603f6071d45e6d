import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** `undetermined` means that a request shows the system dialog; `denied` needs the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface QrPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly, several times a second, while a code stays in view. */
  onScan(text: string): void;
  /** Called when the camera cannot be started. */
  onError?(): void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** The camera runs while this is mounted. It requires the `granted` permission. */
  Preview: ComponentType<QrPreviewProps>;
}
