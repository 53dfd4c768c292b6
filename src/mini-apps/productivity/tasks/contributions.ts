import type {
  ExportSource,
  ReminderSource,
  SearchSource,
  TodaySource,
} from '@/features/catalog/contributions';
import { TAGS } from './api';
import { translate } from './locales';
import {
  countTasks,
  listTasks,
  listTasksToRemind,
  setTaskDone,
} from './repository';
import { describeTask, getReminderInstant, isOverdue } from './task';

const MAX_TODAY_ENTRIES = 30;

export const searchTasks: SearchSource = async (
  { database, today },
  query,
  limit,
) =>
  (await listTasks(database, { today, query }, limit)).map(task => ({
    recordId: task.id,
    title: task.title,
    detail: task.done
      ? translate('views.done')
      : describeTask(task, today) || undefined,
  }));

export const todaySource: TodaySource = {
  listEntries: async ({ database, today, now }) =>
    (
      await listTasks(database, { today, view: 'today' }, MAX_TODAY_ENTRIES)
    ).map(task => ({
      id: task.id,
      recordId: task.id,
      section: 'due',
      title: task.title,
      subtitle: describeTask(task, today),
      isOverdue: isOverdue(task, now),
      action: { type: 'checkbox', isChecked: false },
    })),
  actions: {
    tags: [...TAGS],
    runAction: ({ database, now }, { id }) =>
      setTaskDone(database, id, true, now),
  },
};

export const listReminders: ReminderSource = async ({ database, today }) =>
  (await listTasksToRemind(database, today)).map(task => ({
    kind: 'dated',
    recordId: task.id,
    title: task.title,
    body: [translate('reminderBody'), task.project].filter(Boolean).join(' · '),
    triggerAt: getReminderInstant(task.dueAt!),
  }));

export const exportSource: ExportSource = {
  hasRecords: async ({ database, today }) =>
    (await countTasks(database, { today })) > 0,
  async listTables({ database, today }) {
    const rows = (await listTasks(database, { today })).map(task => [
      task.title,
      task.project,
      task.dueAt ?? '',
      String(task.priority),
      String(task.done),
    ]);
    return [
      {
        name: 'tasks',
        rows: [['Title', 'Project', 'Due', 'Priority', 'Done'], ...rows],
      },
    ];
  },
};
