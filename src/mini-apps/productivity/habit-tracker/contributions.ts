import range from 'lodash-es/range';
import type {
  ExportSource,
  ReminderSource,
  SearchSource,
  TodaySource,
} from '@/features/catalog/contributions';
import { addDays, toLocalInstant } from '@/lib/dates';
import { TAGS } from './api';
import { translate } from './locales';
import { listHabits, setCheckin } from './repository';
import { describeProgress, describeTargetDays, isTargetDate } from './schedule';

export const searchHabits: SearchSource = async (
  { database, today },
  query,
  limit,
) =>
  (await listHabits(database, query)).slice(0, limit).map(habit => ({
    recordId: habit.id,
    title: habit.name,
    detail: describeProgress(habit, today),
  }));

export const todaySource: TodaySource = {
  listEntries: async ({ database, today }) =>
    (await listHabits(database))
      .filter(habit => isTargetDate(habit, today))
      .map(habit => ({
        id: habit.id,
        recordId: habit.id,
        section: 'habits',
        title: habit.name,
        subtitle: describeProgress(habit, today),
        action: { type: 'checkbox', isChecked: habit.checkins.includes(today) },
      })),
  actions: {
    tags: [...TAGS],
    runAction: ({ database, today }, { id, action }) =>
      setCheckin(database, {
        habitId: id,
        date: today,
        isChecked: action?.type === 'checkbox' && !action.isChecked,
      }),
  },
};

export const listReminders: ReminderSource = async (
  { database, today },
  limit,
) =>
  (await listHabits(database)).flatMap(habit => {
    const { id, name, reminderTime, checkins } = habit;
    if (reminderTime === null) {
      return [];
    }
    const weekCount = Math.ceil((limit + 1) / habit.targetDays.length);
    const body = translate('reminderBody');
    return range(weekCount * 7)
      .map(dayCount => addDays(today, dayCount))
      .filter(date => isTargetDate(habit, date) && !checkins.includes(date))
      .map(date => ({
        kind: 'daily',
        recordId: id,
        title: name,
        body,
        triggerAt: toLocalInstant(date, reminderTime),
      }));
  });

export const exportSource: ExportSource = {
  hasRecords: async ({ database }) => (await listHabits(database)).length > 0,
  async listTables({ database }) {
    const habits = await listHabits(database);
    return [
      {
        name: 'habits',
        rows: [
          ['Name', 'Target days', 'Reminder'],
          ...habits.map(habit => [
            habit.name,
            describeTargetDays(habit),
            habit.reminderTime ?? '',
          ]),
        ],
      },
      {
        name: 'habit-checkins',
        rows: [
          ['Habit', 'Date'],
          ...habits.flatMap(habit =>
            habit.checkins.map(date => [habit.name, date]),
          ),
        ],
      },
    ];
  },
};
