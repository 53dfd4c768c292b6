import { useCameraDevice } from 'react-native-vision-camera';
import CodeCamera from './CodeCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));
jest.mock('./code-reader', () => ({}));

it.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch=%s sets torchMode=%s', (hasTorch, expectedMode) => {
  useCameraDevice.mockReturnValue({ hasTorch });
  expect(CodeCamera({ isTorchOn: true }).props.torchMode).toBe(expectedMode);
});
