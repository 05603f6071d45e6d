import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useDependencies } from '../../../hooks/appContext';
import { useColors } from '../../../theme/themeContext';
import type { Camera } from '../hooks/useCamera';

const SCRIM_ID = 'cameraScrim';
/** Opaque enough behind the title and the buttons for their text to read over a white wall. */
const SCRIM_STOPS = [
  { offset: 0, stopOpacity: 0.95 },
  { offset: 0.14, stopOpacity: 0.88 },
  { offset: 0.32, stopOpacity: 0.1 },
  { offset: 0.62, stopOpacity: 0.1 },
  { offset: 0.88, stopOpacity: 0.88 },
  { offset: 1, stopOpacity: 0.95 },
];

interface CameraBackdropProps {
  camera: Camera;
  onScan(text: string): void;
}

/** The live picture behind the whole screen. */
export function CameraBackdrop({ camera, onScan }: CameraBackdropProps): ReactElement {
  const { Preview } = useDependencies().qrScanner;
  const { background } = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
      {camera.isRunning && (
        <Preview
          isTorchOn={camera.isTorchOn}
          onScan={(text) => {
            if (camera.registerFrame(text)) onScan(text);
          }}
          onError={() => camera.setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={SCRIM_ID} x1="0" y1="0" x2="0" y2="1">
            {SCRIM_STOPS.map((stop) => (
              <Stop key={stop.offset} stopColor={background} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${SCRIM_ID})`} />
      </Svg>
    </View>
  );
}
