import { waitFor } from '@testing-library/react-native';
import {
  createTestUser,
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';

it('schedules a notification for a saved bill', async () => {
  const { notifications } = await renderApp({
    path: 'apps/bill-reminders',
    user: createTestUser({ planId: 'starter' }),
  });
  await pressButton('Add');
  await typeText('Amount', '950');
  await typeText('Name', 'Rent');
  await pressButton(/Due/);
  await typeText('Picker', '2027-03-31');
  await pressButton('Save');
  await waitFor(() =>
    expect(notifications.scheduled).toMatchObject([
      {
        title: 'Rent',
        body: '$950.00 is due today.',
        triggerAt: Date.parse('2027-03-31T09:00:00Z'),
      },
    ]),
  );
});
