import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { qrScanner } from '../qrScanner';

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expected) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);
  expect(await qrScanner.getPermission()).toBe(expected);
});

it('reports a refused request as denied even if the system could ask again', async () => {
  jest
    .spyOn(Camera, 'requestCameraPermissionsAsync')
    .mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await qrScanner.requestPermission()).toBe('denied');
});

it('scans only QR codes and passes on the torch state and the scanned text', () => {
  const onScan = jest.fn();
  render(<qrScanner.Preview isTorchOn onScan={onScan} />);
  const camera = screen.UNSAFE_getByType(CameraView);
  fireEvent(camera, 'barcodeScanned', { type: 'qr', data: 'WEB+SPOOLMAN:S-12' });
  expect(camera.props).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
  expect(onScan).toHaveBeenCalledWith('WEB+SPOOLMAN:S-12');
});
