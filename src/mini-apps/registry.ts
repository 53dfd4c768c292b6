/** Every mini-app, one line each. Home sorts them by name. */
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const MINI_APPS: MiniAppManifest[] = [
  require('./ai/contract-analyzer/manifest').manifest,
  require('./ai/email-composer/manifest').manifest,
  require('./developer/json-formatter/manifest').manifest,
  require('./finance/bill-reminders/manifest').manifest,
  require('./finance/currency-converter/manifest').manifest,
  require('./finance/expense-tracker/manifest').manifest,
  require('./finance/investment-tracker/manifest').manifest,
  require('./finance/loan-calculator/manifest').manifest,
  require('./finance/tip-splitter/manifest').manifest,
];
