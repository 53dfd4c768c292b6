/** Every mini-app, one line each. Home sorts them by name. */
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const MINI_APPS: MiniAppManifest[] = [
  require('./ai/contract-analyzer/manifest').manifest,
  require('./ai/email-composer/manifest').manifest,
  require('./developer/json-formatter/manifest').manifest,
  require('./finance/expense-tracker/manifest').manifest,
  require('./productivity/event-reminders/manifest').manifest,
  require('./productivity/focus-timer/manifest').manifest,
  require('./productivity/habit-tracker/manifest').manifest,
  require('./productivity/notes/manifest').manifest,
  require('./productivity/shopping-list/manifest').manifest,
  require('./productivity/tasks/manifest').manifest,
];
