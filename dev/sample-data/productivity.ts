import range from 'lodash-es/range';
import { addDays, DAY_MS } from '@/lib/dates';
import { foldText } from '@/lib/text';
import { ALL_WEEKDAYS, getWeekday } from '@/lib/weekdays';
import { saveEvent } from '@/mini-apps/productivity/event-reminders/repository';
import { focusSessions } from '@/mini-apps/productivity/focus-timer/schema';
import { saveHabit } from '@/mini-apps/productivity/habit-tracker/repository';
import { writeVersions } from '@/mini-apps/productivity/notes/repository';
import {
  GUEST_OWNER_ID,
  noteHistory,
} from '@/mini-apps/productivity/notes/schema';
import { saveList } from '@/mini-apps/productivity/shopping-list/repository';
import { shoppingProducts } from '@/mini-apps/productivity/shopping-list/schema';
import { saveTasks } from '@/mini-apps/productivity/tasks/repository';
import { insertRows, type Seeder } from './seeder';

const LISBON_NOTE = `# Lisbon in May

Staying in **Alfama**, five nights. Tram times are on [carris.pt](https://www.carris.pt).

## Before we go

- [x] Book the flights
- [x] Ask Jonas to water the plants
- [ ] Reserve Sintra tickets for the Tuesday morning
- [ ] Renew passport

## Ideas

- Sunset at Senhora do Monte
- Pastéis in Belém

> Bring shoes with grip for the cobbles.`;

const NOTES: [body: string, tags: string[], daysAgo: number][] = [
  [LISBON_NOTE, ['travel'], 0],
  [
    'Team sync\nMove the launch to the 18th. Priya owns the release notes.',
    ['work'],
    0,
  ],
  [
    'Lentil soup\n250 g red lentils, 2 carrots, cumin, lemon at the end',
    ['recipes'],
    1,
  ],
  ['Gift ideas\nAnna: pottery class\nDad: bird guide', ['home'], 1],
  ['Books to read\n- Piranesi\n- The Overstory', ['home'], 4],
  ['Old parking spot\nLevel 3, row F', [], 9],
];

const seedNotes: Seeder = async ({ database, now }) => {
  const notes = NOTES.map(([body, tags, daysAgo], index) => ({
    id: `00000000-0000-4000-8000-00000000000${index}`,
    body,
    tags,
    updatedAt: now.getTime() - daysAgo * DAY_MS - index,
    deleted: index === NOTES.length - 1,
  }));
  await writeVersions(database, GUEST_OWNER_ID, notes, 'local');
  await insertRows(database, noteHistory, [
    {
      id: 1,
      ownerId: GUEST_OWNER_ID,
      noteId: notes[1].id,
      updatedAt: now.getTime() - DAY_MS,
      body: 'Team sync\nLaunch stays on the 11th for now.',
    },
  ]);
};

const HABITS: [
  name: string,
  targetDays: number[],
  missedEvery: number,
  isDoneToday: boolean,
][] = [
  ['Read 20 minutes', ALL_WEEKDAYS, 13, false],
  ['Stretch', ALL_WEEKDAYS, 4, true],
  ['Run', [1, 3, 5], 17, true],
  ['Call the family', [0], 50, false],
];

const seedHabits: Seeder = async ({ database, today }) => {
  for (const [
    index,
    [name, targetDays, missedEvery, isDoneToday],
  ] of HABITS.entries()) {
    const checkins = range(90)
      .filter(daysAgo =>
        daysAgo === 0 ? isDoneToday : daysAgo % missedEvery !== 0,
      )
      .map(daysAgo => addDays(today, -daysAgo))
      .filter(date => targetDays.includes(getWeekday(date)));
    await saveHabit(database, {
      id: `habit-${index}`,
      name,
      targetDays,
      checkins,
      reminderTime: index === 0 ? '21:00' : null,
      createdOn: addDays(today, index - 93),
    });
  }
};

const TASKS: [
  title: string,
  project: string,
  priority: 1 | 2 | 3,
  dueInDays?: number,
  time?: string,
][] = [
  ['Return the library books', 'Home', 3, -2],
  ['Send the quarterly report', 'Work', 1, 0, '17:00'],
  ['Book the dentist', '', 2, 0],
  ['Water the plants', 'Home', 3, 0],
  ['Review the launch plan', 'Work', 2, 1, '10:30'],
  ['Pay rent', 'Home', 1, 4, '09:00'],
  ['Fix the bike light', '', 3],
];

const seedTasks: Seeder = ({ database, today, now }) =>
  saveTasks(
    database,
    TASKS.map(([title, project, priority, dueInDays, time], index) => ({
      id: `task-${index}`,
      title,
      project,
      priority,
      dueAt:
        dueInDays === undefined
          ? null
          : addDays(today, dueInDays) + (time ? `T${time}` : ''),
      hasReminder: !!time,
      done: false,
      doneAt: null,
      createdAt: now.getTime(),
    })),
  );

const EVENTS: [title: string, inDays: number, yearCount: number][] = [
  ["Anna's birthday", 3, 32],
  ['Concert at the Philharmonie', 12, 0],
  ['Wedding anniversary', 41, 8],
  ['Passport expires', 110, 0],
];

const seedEvents: Seeder = async ({ database, today }) => {
  for (const [index, [title, inDays, yearCount]] of EVENTS.entries()) {
    const date = addDays(today, inDays).replace(/^\d+/, year =>
      String(Number(year) - yearCount),
    );
    await saveEvent(database, {
      id: `event-${index}`,
      title,
      date,
      repeat: yearCount > 0 ? 'yearly' : 'none',
      remindDaysBefore: 3,
    });
  }
};

const seedFocusSessions: Seeder = ({ database, today, now }) =>
  insertRows(
    database,
    focusSessions,
    [3, 5, 2, 6, 0, 1, 4].flatMap((sessionCount, daysAgo) =>
      range(sessionCount).map(index => ({
        endedAt: now.getTime() - daysAgo * DAY_MS - index,
        date: addDays(today, -daysAgo),
        durationSec: 1500,
      })),
    ),
  );

const ITEMS_BY_LIST_NAME = {
  Groceries: [
    ['Oat milk', '2'],
    ['Flour', '500 g'],
    ['Lemons', '4'],
    ['Olive oil', ''],
    ['Coffee', ''],
    ['Eggs', '6'],
  ],
  'Hardware store': [['Wood glue', '']],
};

const seedShoppingLists: Seeder = async ({ database }) => {
  for (const [createdAt, [listName, entries]] of Object.entries(
    ITEMS_BY_LIST_NAME,
  ).entries()) {
    const listId = `list-${createdAt}`;
    const items = entries.map(([name, quantity], index) => ({
      id: `${listId}-${index}`,
      listId,
      name,
      quantity,
      isChecked: index > 3,
      createdAt,
    }));
    await saveList(database, { id: listId, name: listName, createdAt, items });
  }
  await insertRows(
    database,
    shoppingProducts,
    ['Bananas', 'Butter', 'Rice', 'Tomatoes'].map(name => ({
      name,
      searchText: foldText(name),
      useCount: 3,
    })),
  );
};

export const seedProductivity: Seeder = async context => {
  for (const seed of [
    seedNotes,
    seedHabits,
    seedTasks,
    seedEvents,
    seedFocusSessions,
    seedShoppingLists,
  ]) {
    await seed(context);
  }
};
