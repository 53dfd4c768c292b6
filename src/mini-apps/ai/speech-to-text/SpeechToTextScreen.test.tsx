import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/create-test-services';
import {
  createTestUser,
  pressButton,
  renderApp,
} from '../../../../dev/testing/render-app';

async function startDictation(services = createTestServices()) {
  await renderApp({
    path: 'apps/speech-to-text',
    user: createTestUser({ planId: 'starter' }),
    services,
  });
  await pressButton('Start dictation');
  return services.speechRecognizer;
}

it('keeps listening across pauses', async () => {
  const recognizer = await startDictation();
  await act(async () => recognizer.dictateText('Buy milk.'));
  await act(async () => recognizer.dictateText('And eggs.'));
  expect(screen.getByLabelText('Transcript')).toHaveDisplayValue(
    'Buy milk. And eggs.',
  );
});

it('releases the microphone when the screen is left', async () => {
  const recognizer = await startDictation();
  await pressButton('Back');
  expect(recognizer.listener).toBeUndefined();
});

it('offers Settings when the microphone is denied', async () => {
  const services = createTestServices();
  services.permissions.answer = 'denied';
  await startDictation(services);
  expect(
    await screen.findByRole('button', { name: 'Settings' }),
  ).toBeOnTheScreen();
});
