import xor from 'lodash-es/xor';
import React from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { getWeekday, listWeekDates } from '@/lib/weekdays';
import { useToday } from '@/services/use-today';

interface WeekdayPickerProps {
  value: number[];
  onChange(value: number[]): void;
}

export function WeekdayPicker({
  value,
  onChange,
}: WeekdayPickerProps): React.JSX.Element {
  const { locale, formatDate } = useFormatters();
  return (
    <View className="flex-row rounded-card bg-card px-1.5 py-2">
      {listWeekDates(useToday(), locale).map(date => {
        const isSelected = value.includes(getWeekday(date));
        return (
          <Pressable
            key={date}
            role="checkbox"
            aria-label={formatDate(date, 'weekday')}
            aria-checked={isSelected}
            onPress={() => onChange(xor(value, [getWeekday(date)]).sort())}
            className="h-11 flex-1 items-center justify-center active:opacity-60"
          >
            <View
              className={`h-10 w-10 items-center justify-center rounded-full ${
                isSelected ? 'bg-primary' : 'bg-fill'
              }`}
            >
              <Text
                variant="label"
                weight="semibold"
                tone={isSelected ? 'white' : 'foreground'}
                maxFontSizeMultiplier={1.4}
              >
                {formatDate(date, 'weekdayInitial')}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
