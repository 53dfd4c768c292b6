import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../dev/testing/render-app';

async function scanCode(text) {
  const services = await renderApp({ path: 'apps/qr-scanner' });
  await waitFor(() => expect(services.camera.isActive).toBe(true));
  await act(async () => services.camera.showCode(text));
  return services;
}

it('opens a link only when asked', async () => {
  const { sharing } = await scanCode('https://example.com/a');
  expect(sharing.openUrl).not.toHaveBeenCalled();
  await pressButton('Open link');
  expect(sharing.openUrl).toHaveBeenCalledWith('https://example.com/a');
});

it('does not show the secret of an otpauth code', async () => {
  await scanCode('otpauth://totp/a?secret=JBSWY3DP');
  await screen.findByText(/holds a secret key/);
  expect(screen.queryByText(/JBSWY3DP/)).toBeNull();
});
