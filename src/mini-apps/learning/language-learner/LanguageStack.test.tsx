import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/create-test-services';
import {
  createTestUser,
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';

jest.mock('./quiz/exercises', () => ({
  ...jest.requireActual('./quiz/exercises'),
  buildExercises: words => [{ type: 'listen', words: [words[1]], choices: [] }],
}));

async function startListening(services = createTestServices()) {
  await renderApp({
    path: 'apps/language-learner',
    user: createTestUser({ planId: 'pro' }),
    services,
  });
  await pressButton('Start: Greetings');
  await pressButton('Start quiz');
  return services;
}

it("speaks the word in the course's language", async () => {
  const { speechSynthesizer } = await startListening();
  await pressButton('Play');
  expect(speechSynthesizer.utterances).toMatchObject([
    { text: 'adiós', voiceId: 'es-ES' },
  ]);
});

it('shows the prompt when the phone has no voice', async () => {
  const services = createTestServices();
  services.speechSynthesizer.voices = [];
  await startListening(services);
  expect(await screen.findByText('Type the translation')).toBeTruthy();
});

it('inserts the character of an accent key', async () => {
  await startListening();
  await typeText('Your answer', 'adi');
  await pressButton('ó');
  expect(screen.getByDisplayValue('adió')).toBeTruthy();
});
