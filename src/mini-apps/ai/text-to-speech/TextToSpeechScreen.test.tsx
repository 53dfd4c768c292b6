import {
  createTestUser,
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';

it('resumes at the sentence that was paused, at the new speed', async () => {
  const { speechSynthesizer } = await renderApp({
    path: 'apps/text-to-speech',
    user: createTestUser({ planId: 'starter' }),
  });
  speechSynthesizer.msPerCharacter = 60_000;
  await typeText('Input', 'First. Second.');
  await pressButton('Read aloud');
  await pressButton('Pause');
  await pressButton('Increase Speed');
  await pressButton('Resume');
  expect(speechSynthesizer.utterances).toMatchObject([
    { text: 'First. ', rate: 1 },
    { text: 'First. ', rate: 1.1 },
  ]);
});
