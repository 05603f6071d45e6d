import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraPermission, QrPreviewProps, QrScanner } from '../../src/services/qrScanner';

export interface FakeQrScanner extends QrScanner {
  setPermission(permission: CameraPermission): void;
  /** The user's answer to the system dialog, which appears only while `undetermined`. */
  setRequestAnswer(answer: CameraPermission): void;
  /** Reports one camera frame that holds `text`. No effect without a mounted preview. */
  showCode(text: string): void;
  triggerCameraError(): void;
  isPreviewMounted(): boolean;
  isTorchOn(): boolean;
}

export function createFakeQrScanner(): FakeQrScanner {
  let permission: CameraPermission = 'undetermined';
  let requestAnswer: CameraPermission = 'granted';
  let previewProps: QrPreviewProps | null = null;

  function Preview(props: QrPreviewProps): ReactElement {
    useEffect(() => {
      previewProps = props;
      return () => {
        previewProps = null;
      };
    }, [props]);
    return <View style={[styles.preview, props.style]} />;
  }

  return {
    Preview,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = requestAnswer;
      return permission;
    },
    setPermission(value) {
      permission = value;
    },
    setRequestAnswer(answer) {
      requestAnswer = answer;
    },
    showCode: (text) => previewProps?.onScan(text),
    triggerCameraError: () => previewProps?.onError?.(),
    isPreviewMounted: () => previewProps !== null,
    isTorchOn: () => previewProps?.isTorchOn ?? false,
  };
}

const styles = StyleSheet.create({ preview: { backgroundColor: '#2B3038' } });
