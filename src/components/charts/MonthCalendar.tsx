import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { Pressable, View } from 'react-native';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import {
  addDays,
  addMonths,
  type CalendarDate,
  type CalendarMonth,
  getMonth,
  getMonthRange,
} from '@/lib/dates';
import { listWeekDates } from '@/lib/weekdays';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export interface CalendarMark {
  /** The fill of the day's circle. It must be dark enough for white text. */
  color: string;
  /** Read by screen readers after the date. */
  label?: string;
}

interface MonthCalendarProps {
  month: CalendarMonth;
  /** Later days are disabled, and later months cannot be reached. */
  today: CalendarDate;
  /** The color of the ring around today. */
  color: string;
  getMark(date: CalendarDate): CalendarMark | undefined;
  /** With `checkbox`, a marked day is announced as checked. */
  dayRole?: 'button' | 'checkbox';
  onChangeMonth(month: CalendarMonth): void;
  onPressDate?(date: CalendarDate): void;
}

function listWeeks(month: CalendarMonth, locale: string): CalendarDate[][] {
  const [firstDate, lastDate] = getMonthRange(month);
  const weeks = [];
  for (
    let week = listWeekDates(firstDate, locale);
    week[0] <= lastDate;
    week = week.map(date => addDays(date, 7))
  ) {
    weeks.push(week);
  }
  return weeks;
}

/** A card with one month of past days, some of them marked. */
export function MonthCalendar({
  month,
  today,
  color,
  getMark,
  dayRole = 'button',
  onChangeMonth,
  onPressDate,
}: MonthCalendarProps): React.JSX.Element {
  const t = useCommonTranslate();
  const { locale, formatDate, formatMonth } = useFormatters();
  const weeks = listWeeks(month, locale);

  const renderDay = (date: CalendarDate): React.JSX.Element => {
    if (getMonth(date) !== month) {
      return <View key={date} className="flex-1" />;
    }
    const mark = getMark(date);
    const circleStyle = {
      backgroundColor: mark?.color,
      borderColor: mark?.color ?? (date === today ? color : 'transparent'),
    };
    return (
      <Pressable
        key={date}
        role={dayRole}
        aria-label={[formatDate(date, 'full'), mark?.label]
          .filter(Boolean)
          .join(', ')}
        aria-checked={dayRole === 'checkbox' ? !!mark : undefined}
        disabled={!onPressDate || date > today}
        onPress={() => onPressDate?.(date)}
        className="h-11 flex-1 items-center justify-center active:opacity-50"
      >
        <View
          className="h-[38px] w-[38px] items-center justify-center rounded-full border-2"
          style={circleStyle}
        >
          <Text
            variant="label"
            weight={mark || date === today ? 'semibold' : 'regular'}
            tone={mark ? 'white' : date > today ? 'muted' : 'foreground'}
            isNumeric
            maxFontSizeMultiplier={1.3}
          >
            {Number(date.slice(8))}
          </Text>
        </View>
      </Pressable>
    );
  };

  return (
    <Card>
      <View className="-mr-2 -mt-2 flex-row items-center">
        <Text role="heading" weight="semibold" className="flex-1">
          {formatMonth(month)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('previousMonth')}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('nextMonth')}
          isDisabled={month >= getMonth(today)}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
      <View className="-mx-2 -mb-1">
        <View aria-hidden className="flex-row pb-1">
          {weeks[0].map(date => (
            <Text
              key={date}
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={1.3}
              className="flex-1 text-center"
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
          ))}
        </View>
        {weeks.map(week => (
          <View key={week[0]} className="flex-row">
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </Card>
  );
}
