import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/create-test-services';
import {
  createTestUser,
  deleteRow,
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';

async function addUnquotedHolding() {
  const services = createTestServices();
  services.server.setRoute('GET /prices', []);
  await renderApp({
    path: 'apps/investment-tracker',
    services,
    user: createTestUser({ planId: 'pro' }),
  });
  await pressButton('Add');
  await typeText('Symbol', 'acme');
  await typeText('Quantity', '3');
  await typeText('Total paid', '450');
  await pressButton('Save');
  await screen.findByText(/No price yet/);
}

it('shows no gain without a price', async () => {
  await addUnquotedHolding();
  expect(screen.queryByText(/\$450/)).toBeNull();
});

it('takes a typed price', async () => {
  await addUnquotedHolding();
  await pressButton(/ACME/);
  await typeText('Price in USD', '200');
  await pressButton('Save');
  expect(await screen.findByText('+$150.00')).toBeOnTheScreen();
});

it('restores a deleted holding with Undo', async () => {
  await addUnquotedHolding();
  await deleteRow(/ACME/);
  await screen.findByText('No entries yet');
  await pressButton('Undo');
  expect(await screen.findByText('ACME × 3')).toBeOnTheScreen();
});
