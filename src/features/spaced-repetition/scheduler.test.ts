import { DAY_MS } from '@/lib/dates';
import { GRADES, scheduleReview } from './scheduler';

const NOW = new Date('2027-03-15T12:00:00Z');

it('gives each higher grade a later due time', () => {
  const dueTimes = GRADES.map(grade => scheduleReview(null, grade, NOW).due);
  expect(dueTimes).toEqual([...new Set(dueTimes)].sort());
});

it('lengthens the interval of a memory that was stored as JSON', () => {
  const first = JSON.parse(JSON.stringify(scheduleReview(null, 'easy', NOW)));
  const second = scheduleReview(first, 'good', new Date(first.due));
  expect(second.scheduled_days).toBeGreaterThan(first.scheduled_days);
});

it('accepts a review after the clock was set back', () => {
  const memory = scheduleReview(null, 'easy', NOW);
  expect(
    scheduleReview(memory, 'good', new Date(NOW.getTime() - 3 * DAY_MS)).due,
  ).toBeGreaterThan(NOW.getTime());
});
