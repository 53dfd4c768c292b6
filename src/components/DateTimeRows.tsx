/** Rows that open the platform's date or time picker. */
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import React, { Suspense, useState } from 'react';
import { Keyboard } from 'react-native';
import { formatRelativeDate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { type CalendarDate, toCalendarDate, toLocalInstant } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import type { DateTimePickerProps } from '@/services/views';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface PickerRowProps extends Omit<DateTimePickerProps, 'onCancel'> {
  valueText: string;
}

function PickerRow({
  valueText,
  onConfirm,
  ...pickerProps
}: PickerRowProps): React.JSX.Element {
  const { DateTimePicker } = useServices().views;
  const [isOpen, setIsOpen] = useState(false);
  const openPicker = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  const confirmValue = (value: Date): void => {
    setIsOpen(false);
    onConfirm(value);
  };
  return (
    <>
      <ListRow
        icon={pickerProps.mode === 'date' ? Calendar : Clock}
        title={pickerProps.label}
        trailing={
          <Text tone="link" weight="medium">
            {valueText}
          </Text>
        }
        onPress={openPicker}
      />
      <Suspense>
        {isOpen && (
          <DateTimePicker
            {...pickerProps}
            onConfirm={confirmValue}
            onCancel={() => setIsOpen(false)}
          />
        )}
      </Suspense>
    </>
  );
}

interface ValueRowProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function DateRow({
  label,
  value,
  onChange,
}: ValueRowProps<CalendarDate>): React.JSX.Element {
  const today = useToday();
  return (
    <PickerRow
      mode="date"
      label={label}
      value={toLocalInstant(value)}
      valueText={formatRelativeDate(value, today)}
      onConfirm={date => onChange(toCalendarDate(date))}
    />
  );
}

/** `value` is a wall-clock time, `HH:mm`. */
export function TimeRow({
  label,
  value,
  onChange,
}: ValueRowProps<string>): React.JSX.Element {
  const { formatTime } = useFormatters();
  // A fixed date, on which no time is skipped by daylight saving.
  const instant = toLocalInstant('2001-01-15', value);
  return (
    <PickerRow
      mode="time"
      label={label}
      value={instant}
      valueText={formatTime(instant)}
      onConfirm={date => onChange(moment(date).format('HH:mm'))}
    />
  );
}
