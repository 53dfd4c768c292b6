import React, { useMemo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { DateRow } from '@/components/DateTimeRows';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { type CalendarDate, toCalendarDate, toLocalInstant } from '@/lib/dates';
import { useTranslate } from './locales';
import {
  type City,
  isSharedWorkingTime,
  listSlots,
  SLOT_MS,
} from './time-zones';
import { TimeSlider } from './TimeSlider';

interface MeetingCardProps {
  cities: City[];
  instant: Date;
  isNow: boolean;
  /** Null returns to the current time. */
  onChange(instant: Date | null): void;
}

export function MeetingCard({
  cities,
  instant,
  isNow,
  onChange,
}: MeetingCardProps): React.JSX.Element {
  const t = useTranslate();
  const { formatTime } = useFormatters();
  const date = toCalendarDate(instant);
  const slots = useMemo(() => listSlots(date), [date]);
  const highlights = useMemo(() => {
    const timeZones = cities.map(city => city.timeZone);
    return slots.map(slot => isSharedWorkingTime(slot, timeZones));
  }, [slots, cities]);
  const changeDate = (nextDate: CalendarDate): void => {
    const nextInstant = toLocalInstant(nextDate);
    nextInstant.setHours(instant.getHours(), instant.getMinutes());
    onChange(nextInstant);
  };
  return (
    <RowGroup>
      <View className="p-4">
        <View className="flex-row items-center">
          <View className="flex-1">
            <Text variant="secondary" tone="muted">
              {t(isNow ? 'nowHere' : 'meetingHere')}
            </Text>
            <Text variant="figure" isNumeric>
              {formatTime(instant)}
            </Text>
          </View>
          {!isNow && (
            <Button
              variant="inline"
              label={t('now')}
              onPress={() => onChange(null)}
            />
          )}
        </View>
        <TimeSlider
          label={t('meetingTime')}
          highlights={highlights}
          index={Math.floor((instant.getTime() - slots[0].getTime()) / SLOT_MS)}
          valueText={formatTime(instant)}
          onChange={index => onChange(slots[index])}
        />
        <Text variant="secondary" tone="muted">
          {t(highlights.includes(true) ? 'sharedHours' : 'noSharedHours')}
        </Text>
      </View>
      <DateRow label={t('date')} value={date} onChange={changeDate} />
    </RowGroup>
  );
}
