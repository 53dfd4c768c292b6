import { screen } from '@testing-library/react-native';
import { setPendingContent } from '@/features/catalog/shared-content';
import { createTestContext } from '../../../../dev/testing/create-test-services';
import {
  pressButton,
  renderApp,
  typeText,
} from '../../../../dev/testing/render-app';
import { listReminders } from './contributions';
import { listProjects, listTasks, saveTasks } from './repository';
import { createTask } from './task';

async function createTaskContext(...taskValues) {
  const context = await createTestContext();
  await saveTasks(
    context.database,
    taskValues.map(values => createTask(context.services, values)),
  );
  return context;
}

it.each([
  ['today', ['overdue', 'urgent', 'tonight']],
  ['upcoming', ['tomorrow', 'undated']],
  ['done', ['finished']],
])('lists the %s view in order', async (view, titles) => {
  const { database, today } = await createTaskContext(
    { title: 'undated' },
    { title: 'tonight', dueAt: '2027-03-15T23:59' },
    { title: 'urgent', dueAt: '2027-03-15', priority: 1 },
    { title: 'overdue', dueAt: '2027-03-14' },
    { title: 'tomorrow', dueAt: '2027-03-16' },
    { title: 'finished', dueAt: '2027-03-15', done: true, doneAt: 1 },
  );
  expect(
    (await listTasks(database, { today, view })).map(task => task.title),
  ).toEqual(titles);
});

it('reminds of open tasks at their time, or at 09:00', async () => {
  const context = await createTaskContext(
    { dueAt: '2027-03-16', hasReminder: true },
    { dueAt: '2027-03-17T14:30', hasReminder: true },
    { dueAt: '2027-03-18' },
    { dueAt: '2027-03-19', hasReminder: true, done: true },
  );
  expect(
    (await listReminders(context, 50)).map(reminder => reminder.triggerAt),
  ).toEqual([new Date(2027, 2, 16, 9), new Date(2027, 2, 17, 14, 30)]);
});

it('reuses the spelling of an existing project', async () => {
  const { database, services } = await createTaskContext({ project: 'Work' });
  await saveTasks(database, [createTask(services, { project: 'work' })]);
  expect(await listProjects(database)).toEqual(['Work']);
});

it('edits a task in its form', async () => {
  await renderApp({
    path: 'apps/tasks',
    services: (
      await createTaskContext({ title: 'Call', dueAt: '2027-03-15' })
    ).services,
  });
  await pressButton(/Call/);
  await typeText('Title', 'Call Anna');
  await pressButton('High', 'radio');
  await pressButton('Save');
  expect(await screen.findByLabelText('High priority')).toBeOnTheScreen();
});

it('adds a sent list as a project', async () => {
  setPendingContent('tasks', {
    type: 'list',
    title: 'Trip',
    items: ['Pack', 'Check in'],
  });
  await renderApp({ path: 'apps/tasks' });
  expect(
    await screen.findByRole('button', { name: /Check in/ }),
  ).toHaveTextContent(/Trip/);
});
