import { createTestContext } from '../../../../dev/testing/create-test-services';
import { listReminders } from './contributions';
import { getFocusState, runCommand } from './repository';
import { getRemainingMs } from './timer';

const atMinute = minute => new Date(2027, 2, 15, 12, minute);
let context;

beforeEach(async () => {
  context = await createTestContext();
  await sendCommand('start', 0);
});

function sendCommand(type, minute, settings?) {
  return runCommand(context.database, { type, settings }, atMinute(minute));
}

async function readTimer(minute) {
  const { timer, sessions } = await getFocusState(
    context.database,
    atMinute(minute),
  );
  return {
    ...timer,
    minutesLeft: getRemainingMs(timer, atMinute(minute).getTime()) / 60_000,
    sessions,
  };
}

it('starts the break at the end of work, however late it is read', async () => {
  expect(await readTimer(27)).toMatchObject({
    phase: 'shortBreak',
    minutesLeft: 3,
  });
});

it('waits after the break', async () => {
  expect(await readTimer(600)).toMatchObject({
    phase: 'work',
    endsAt: null,
    roundCount: 1,
  });
});

it('records a session once, on the day on which it ended', async () => {
  await sendCommand('advance', 2000);
  await sendCommand('advance', 2001);
  expect((await readTimer(2002)).sessions).toMatchObject([
    { date: '2027-03-15', durationSec: 1500 },
  ]);
});

it('does not count paused time', async () => {
  await sendCommand('pause', 10);
  await sendCommand('start', 100);
  expect(await readTimer(105)).toMatchObject({
    phase: 'work',
    minutesLeft: 10,
  });
});

it('records no session for skipped work', async () => {
  await sendCommand('skip', 10);
  expect((await readTimer(60)).sessions).toEqual([]);
});

it('takes a long break after the last round', async () => {
  for (const minute of [30, 60, 90]) {
    await sendCommand('start', minute);
  }
  expect(await readTimer(115)).toMatchObject({
    phase: 'longBreak',
    minutesLeft: 15,
  });
});

it('keeps the length of a phase that has started', async () => {
  await sendCommand('configure', 5, { workMinutes: 5 });
  expect((await readTimer(10)).minutesLeft).toBe(15);
});

it('notifies at the end of work and of its break', async () => {
  const reminders = await listReminders({ ...context, now: atMinute(1) }, 50);
  expect(reminders.map(reminder => reminder.triggerAt)).toEqual([
    atMinute(25),
    atMinute(30),
  ]);
});
