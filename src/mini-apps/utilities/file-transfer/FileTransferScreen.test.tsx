import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestFile } from '../../../../dev/testing/create-test-services';
import {
  createTestUser,
  pressButton,
  renderApp,
} from '../../../../dev/testing/render-app';
import { sendOverLink } from './protocols/bluetooth-transfer';
import { createFileHeader } from './protocols/file-header';
import { encodeFrames } from './protocols/qr-frames';

const FILE = createTestFile('note.txt', 'x'.repeat(600));

function renderTransfer() {
  return renderApp({
    path: 'apps/file-transfer',
    user: createTestUser({ planId: 'pro' }),
  });
}

it('receives a file by Bluetooth after the code is confirmed', async () => {
  const services = await renderTransfer();
  await pressButton('Receive', 'radio');
  await pressButton(/^Bluetooth/);
  const { signal } = new AbortController();
  const link = await services.bluetooth.openLink(signal);
  const sending = sendOverLink(
    services,
    link,
    FILE,
    await createFileHeader(services, FILE),
    { signal, confirmCode: async () => {}, onProgress() {} },
  );
  await pressButton('They match');
  await act(() => sending);
  expect(await screen.findByText('note.txt')).toBeTruthy();
});

it('receives a file from QR frames', async () => {
  const services = await renderTransfer();
  await pressButton('Receive', 'radio');
  await pressButton(/^QR codes/);
  await waitFor(() => expect(services.camera.isActive).toBe(true));
  for (const frame of encodeFrames(
    await createFileHeader(services, FILE),
    FILE.bytes,
  )) {
    await act(async () => services.camera.showCode(frame));
  }
  expect(await screen.findByText('note.txt')).toBeTruthy();
});

it('explains that a link needs Wi-Fi', async () => {
  const services = await renderTransfer();
  services.tcpServer.wifiAddress = null;
  services.filePicker.nextFiles = [FILE];
  await pressButton('Choose a file');
  await pressButton(/^Wi-Fi link/);
  expect(await screen.findByText('Not on Wi-Fi')).toBeTruthy();
});
