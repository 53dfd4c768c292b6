import { screen } from '@testing-library/react-native';
import {
  createTestUser,
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';

it('brings the card back when its grade is undone', async () => {
  await renderApp({
    path: 'apps/flashcards',
    user: createTestUser({ planId: 'starter' }),
  });
  await pressButton('Add');
  await typeText('Name', 'Pets');
  await pressButton('Save');
  await pressButton(/Pets/);
  await pressButton('Add a card');
  await typeText('Front', 'cat');
  await typeText('Back of the card', 'Katze');
  await pressButton('Save');
  await pressButton('Study now');
  await pressButton('Show answer');
  await pressButton(/Easy/);
  await screen.findByText('Well done');
  await pressButton('Undo');
  expect(await screen.findByText('1 left')).toBeTruthy();
});
