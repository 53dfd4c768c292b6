import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type CalendarDate, toCalendarDate } from '@/lib/dates';
import { useServices } from './services-context';

const CHECK_INTERVAL_MS = 30_000;

/** Returns the local date, and renders again after midnight or a time zone change. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(clock.getNow()));
  useEffect(() => {
    const updateToday = (): void => setToday(toCalendarDate(clock.getNow()));
    const interval = setInterval(updateToday, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [clock]);
  return today;
}
