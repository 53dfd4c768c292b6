import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/create-test-services';
import {
  deleteRow,
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';

function openTracker(services?) {
  return renderApp({ path: 'apps/expense-tracker', services });
}

async function addExpense(amount, note) {
  await pressButton('Add');
  await typeText('Amount', amount);
  await typeText('Note', note);
  await pressButton('Save');
  await screen.findByRole('button', { name: new RegExp(note) });
}

async function setFoodBudget(amount) {
  await pressButton('Set a budget');
  await typeText('Food budget', amount);
  await pressButton('Save');
}

it('starts with the empty state', async () => {
  await openTracker();
  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

it('shows the share of the budget that is spent', async () => {
  await openTracker();
  await setFoodBudget('100');
  await addExpense('40.00', 'Market');
  expect(await screen.findByText('$40 of $100 · 40%')).toBeOnTheScreen();
});

it('explains an amount that is not a number', async () => {
  await openTracker();
  await pressButton('Add');
  await typeText('Amount', '4o');
  await pressButton('Save');
  expect(
    await screen.findByText('Enter an amount such as 12.50.'),
  ).toBeOnTheScreen();
});

it('edits an expense in place', async () => {
  await openTracker();
  await addExpense('5', 'Bakery');
  await pressButton(/Bakery/);
  await typeText('Amount', '7,5');
  await pressButton('Save');
  expect(
    await screen.findByRole('button', { name: /Bakery/ }),
  ).toHaveTextContent(/\$7\.50/);
});

it('restores a deleted expense with Undo', async () => {
  await openTracker();
  await addExpense('5', 'Bakery');
  await deleteRow(/Bakery/);
  await screen.findByText('No entries yet');
  await pressButton('Undo');
  expect(await screen.findByText('Bakery')).toBeOnTheScreen();
});

it('moves to the month of a backdated expense', async () => {
  await openTracker();
  await pressButton('Add');
  await typeText('Amount', '5');
  await pressButton(/Date/);
  await typeText('Picker', '2027-01-31');
  await pressButton('Save');
  expect(await screen.findByText('Spent in January')).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await openTracker();
  await pressButton('Add');
  await typeText('Amount', '5');
  await pressButton('Close');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the form when the write fails', async () => {
  const services = createTestServices();
  await openTracker(services);
  await pressButton('Add');
  await typeText('Amount', '5');
  services.crashReporter.reportError.mockImplementation(() => {});
  services.sqlDriver.database.run('pragma query_only = on');
  await pressButton('Save');
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
});

it('selects a newly created category', async () => {
  await openTracker();
  await pressButton('Add');
  await pressButton('New');
  await typeText('Name', 'Garden');
  await pressButton('Done');
  expect(await screen.findByRole('radio', { name: 'Garden' })).toBeChecked();
});

it('opens an expense from a search on Home', async () => {
  await openTracker();
  await addExpense('5', 'Café');
  await pressButton('Back');
  await typeText(/^Search/, 'cafe');
  await pressButton(/Café/);
  expect(await screen.findByText('Edit expense')).toBeOnTheScreen();
});

it('marks a foreign expense offline and converts it when online', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  await openTracker(services);
  await pressButton('Add');
  await typeText('Amount', '100');
  await pressButton('Currency: USD');
  await pressButton(/EUR/, 'radio');
  await pressButton('Save');
  await screen.findByText('No rate yet');
  services.server.setRoute('GET /rates', {
    base: 'USD',
    date: '2027-03-15',
    rates: { EUR: '0.8' },
  });
  await act(async () => services.network.setOnline(true));
  expect(
    await screen.findByRole('button', { name: /\$125\.00/ }),
  ).toBeOnTheScreen();
});
