import { getButton, getField } from '../helpers';
import { defineScene } from './define-scene';

const SAMPLE = { path: '/apps/expense-tracker', data: 'sample' };

defineScene('expense-tracker-empty', { path: SAMPLE.path });
defineScene('expense-tracker-list', SAMPLE);
defineScene('expense-tracker-form', {
  ...SAMPLE,
  async prepare(page) {
    await getButton(page, 'Add').click();
    await getField(page, 'Amount').fill('40.00');
  },
});
defineScene('expense-tracker-budgets', {
  ...SAMPLE,
  prepare: page => getButton(page, 'Edit budgets').click(),
});
defineScene('expense-tracker-insights', {
  ...SAMPLE,
  prepare: page => getButton(page, 'Insights').click(),
});
defineScene('expense-tracker-menu', {
  ...SAMPLE,
  prepare: page => getButton(page, 'More').click(),
});
