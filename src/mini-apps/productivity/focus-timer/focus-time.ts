import sumBy from 'lodash-es/sumBy';
import { translate } from './locales';
import type { FocusSession } from './schema';

export function sumMinutes(sessions: FocusSession[]): number {
  return Math.round(sumBy(sessions, 'durationSec') / 60);
}

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return translate(hours > 0 ? 'hoursAndMinutes' : 'minutes', {
    hours,
    minutes,
  });
}
