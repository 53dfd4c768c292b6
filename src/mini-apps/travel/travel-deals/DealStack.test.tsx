import { screen } from '@testing-library/react-native';
import {
  createTestUser,
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';

async function searchHotels(reply, status) {
  const { server } = await renderApp({
    path: 'apps/travel-deals',
    user: createTestUser({ planId: 'pro' }),
  });
  server.setRoute('GET /travel/hotels', reply, status);
  await pressButton('Hotels', 'radio');
  await typeText('City or region', 'Lisbon');
  await pressButton('Search hotels');
}

it.each([
  [{ code: 'not_configured' }, 503, /isn't set up/],
  [{ code: 'provider_error' }, 502, /isn't answering/],
  [[], 200, 'No offers found'],
])('explains the reply %j', async (reply, status, expectedText) => {
  await searchHotels(reply, status);
  expect(await screen.findByText(expectedText)).toBeTruthy();
});

it('refuses to open an offer without HTTPS', async () => {
  await searchHotels(
    [{ name: 'Inn', price: '50', url: 'http://hotel.invalid/' }],
    200,
  );
  await pressButton(/Inn/);
  expect(await screen.findByText("This page isn't secure")).toBeTruthy();
});
