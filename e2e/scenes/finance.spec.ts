import {
  chooseStatement,
  GERMAN_STATEMENT,
  reopenConverterOffline,
} from '../finance-helpers';
import { getButton, getField } from '../helpers';
import { defineScene } from './define-scene';

const CONVERTER = { path: '/apps/currency-converter' };
const EXPENSES = { path: '/apps/expense-tracker' };
const BILLS = { path: '/apps/bill-reminders', account: 'pro' };
const INVESTMENTS = { path: '/apps/investment-tracker', account: 'pro' };
const LOAN = { path: '/apps/loan-calculator', account: 'pro' };
const TIP = { path: '/apps/tip-splitter' };

defineScene('currency-converter', CONVERTER);
defineScene('currency-converter-no-rates', {
  ...CONVERTER,
  network: 'offline',
});
defineScene('currency-converter-offline', {
  ...CONVERTER,
  prepare: reopenConverterOffline,
});
defineScene('currency-converter-picker', {
  ...CONVERTER,
  prepare: page => getButton(page, 'To: Euro').click(),
});
defineScene('bill-reminders-empty', BILLS);
defineScene('bill-reminders-list', { ...BILLS, data: 'sample' });
defineScene('bill-reminders-form', {
  ...BILLS,
  data: 'sample',
  prepare: page => getButton(page, /^Internet/).click(),
});
defineScene('investment-tracker-empty', INVESTMENTS);
defineScene('investment-tracker-list', { ...INVESTMENTS, data: 'sample' });
defineScene('investment-tracker-form', {
  ...INVESTMENTS,
  data: 'sample',
  prepare: page => getButton(page, /VTI/).click(),
});
defineScene('loan-calculator', LOAN);
defineScene('loan-calculator-schedule', {
  ...LOAN,
  async prepare(page) {
    await getField(page, 'Every month').fill('100');
    await getButton(page, 'Show schedule').click();
    await getButton(page, /^Year 1/).click();
  },
});
defineScene('tip-splitter-empty', TIP);
defineScene('tip-splitter-uneven', {
  ...TIP,
  async prepare(page) {
    await getField(page, 'Amount').fill('86.40');
    await page.getByRole('switch', { name: 'Uneven shares' }).click();
    await getButton(page, 'Increase shares of Person 2').click();
  },
});
defineScene('expense-import-start', {
  ...EXPENSES,
  prepare: page => getButton(page, 'Import from your bank').click(),
});
defineScene('expense-import-preview', {
  ...EXPENSES,
  prepare: page => chooseStatement(page, GERMAN_STATEMENT),
});
defineScene('expense-import-question', {
  ...EXPENSES,
  prepare: page =>
    chooseStatement(page, 'Date,Description,Amount\n02/03/2027,Cafe,-3.50\n'),
});
defineScene('expense-import-encoding', {
  ...EXPENSES,
  prepare: page => chooseStatement(page, Buffer.from('Date;Libellé', 'latin1')),
});
defineScene('expense-foreign-form', {
  ...EXPENSES,
  async prepare(page) {
    await getButton(page, 'Add').click();
    await getField(page, 'Amount').fill('40.00');
    await getButton(page, 'Currency: USD').click();
    await page.getByRole('radio', { name: /^EUR/ }).click();
  },
});
