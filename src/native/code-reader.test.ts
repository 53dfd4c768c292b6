import { codeReader } from './code-reader';

jest.mock('react-native-nitro-image', () => ({ loadImage: jest.fn() }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  createBarcodeScanner: () => ({
    scanCodesInImageAsync: async () => [
      { format: 'qr-code', rawValue: 'text' },
      { format: 'qr-code' },
    ],
  }),
}));
jest.mock('./file-system', () => ({ toPath: uri => uri }));

it('omits a code without text', async () => {
  expect(await codeReader.readCodes({ uri: '/photo.jpg' })).toEqual([
    { format: 'qr-code', text: 'text' },
  ]);
});
