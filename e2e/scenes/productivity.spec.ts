import type { Page } from '@playwright/test';
import { chooseFile, getButton, getField } from '../helpers';
import { defineScene } from './define-scene';

function withSample(id: string): { path: string; data: string } {
  return { path: `/apps/${id}`, data: 'sample' };
}

function clickButtons(
  ...names: (string | RegExp)[]
): (page: Page) => Promise<void> {
  return async page => {
    for (const name of names) {
      await getButton(page, name).click();
    }
  };
}

for (const id of [
  'notes',
  'habit-tracker',
  'tasks',
  'event-reminders',
  'focus-timer',
  'shopping-list',
]) {
  defineScene(`${id}-empty`, { path: `/apps/${id}` });
  defineScene(`${id}-filled`, withSample(id));
}

defineScene('notes-synced', { ...withSample('notes'), account: 'free' });
defineScene('notes-preview', {
  ...withSample('notes'),
  prepare: clickButtons(/^Lisbon/),
});
defineScene('notes-editor', {
  ...withSample('notes'),
  prepare: clickButtons(/^Lisbon/, 'Edit'),
});
defineScene('notes-tags', {
  ...withSample('notes'),
  prepare: clickButtons(/^Team sync/, /^Tags/),
});
defineScene('notes-history', {
  ...withSample('notes'),
  prepare: clickButtons(/^Team sync/, 'More', 'Earlier versions'),
});
defineScene('notes-trash', {
  ...withSample('notes'),
  prepare: clickButtons('More', 'Trash'),
});
defineScene('notes-import', {
  path: '/apps/notes',
  prepare: page =>
    chooseFile(
      page,
      getButton(page, 'Import Markdown files'),
      'Journal.md',
      Buffer.from('Café', 'latin1'),
    ),
});
defineScene('habit-tracker-detail', {
  ...withSample('habit-tracker'),
  prepare: clickButtons(/^Read 20 minutes/),
});
defineScene('habit-tracker-form', {
  ...withSample('habit-tracker'),
  permissions: 'denied',
  prepare: clickButtons(/^Read 20 minutes/, 'Edit'),
});
defineScene('tasks-quick-add', {
  ...withSample('tasks'),
  async prepare(page) {
    await page.getByRole('radio', { name: /^Upcoming/ }).click();
    await getField(page, 'New task').fill('Call the bank friday 9am #Home !1');
  },
});
defineScene('tasks-form', {
  ...withSample('tasks'),
  prepare: clickButtons(/^Send the quarterly report/),
});
defineScene('event-reminders-form', {
  ...withSample('event-reminders'),
  prepare: clickButtons(/^Wedding anniversary/),
});
defineScene('focus-timer-break', {
  ...withSample('focus-timer'),
  prepare: clickButtons('Start', 'Skip'),
});
defineScene('focus-timer-settings', {
  ...withSample('focus-timer'),
  prepare: clickButtons('Timer settings'),
});
defineScene('shopping-list-item', {
  ...withSample('shopping-list'),
  prepare: clickButtons(/^Flour/),
});
