import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/create-test-services';
import {
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';

const RATES = {
  base: 'USD',
  date: '2027-01-08',
  rates: { EUR: '0.9214', VND: '25410' },
};

async function openConverter({ isOnline, isCached }) {
  const services = createTestServices();
  services.network.setOnline(isOnline);
  if (isCached) {
    await services.keyValueStore.setItem(
      'rates',
      JSON.stringify({ ...RATES, fetchedAt: 0 }),
    );
  }
  return renderApp({ path: 'apps/currency-converter', services });
}

it('converts a cross rate offline and names its date', async () => {
  await openConverter({ isOnline: false, isCached: true });
  await pressButton('From: US Dollar');
  await pressButton(/VND/, 'radio');
  await typeText('Amount', '1000000');
  expect(screen.getByText('36.26')).toBeOnTheScreen();
  expect(screen.getByText(/Using rates from January 8/)).toBeOnTheScreen();
});

it('keeps the cache when the refresh fails', async () => {
  await openConverter({ isOnline: true, isCached: true });
  expect(await screen.findByText(/Couldn't get new rates/)).toBeOnTheScreen();
  expect(screen.getByText('0.92')).toBeOnTheScreen();
});

it('is disabled without a cache until the connection returns', async () => {
  const services = await openConverter({ isOnline: false, isCached: false });
  await screen.findByText('No rates yet');
  services.server.setRoute('GET /rates', RATES);
  await act(async () => services.network.setOnline(true));
  expect(await screen.findByText('0.92')).toBeOnTheScreen();
});

it('swaps the currencies', async () => {
  await openConverter({ isOnline: false, isCached: true });
  await pressButton('Swap currencies');
  expect(screen.getByText('1 EUR = 1.0853 USD')).toBeOnTheScreen();
});
