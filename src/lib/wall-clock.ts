import memoize from 'lodash-es/memoize';

const getTimeFormat = memoize(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone: 'UTC',
    }),
);

/** Formats `HH:mm` for `locale`. The device's zone plays no part, so a time that it skips stays intact. */
export function formatWallTime(time: string, locale: string): string {
  return getTimeFormat(locale).format(new Date(`2000-01-01T${time}:00Z`));
}
