import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import React from 'react';
import { IconCircle } from '@/components/IconCircle';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { Text } from '@/components/Text';
import { useFormatters, useLanguage } from '@/i18n/translations';
import { formatWallTime } from '@/lib/wall-clock';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';
import { type City, getZoneTime } from './time-zones';

interface CityRowProps {
  city: City;
  instant: Date;
  onPress(): void;
  onDelete(): void;
}

export function CityRow({
  city,
  instant,
  onPress,
  onDelete,
}: CityRowProps): React.JSX.Element {
  const t = useTranslate();
  const { locale } = useFormatters();
  const { time, dayOffset, offsetMinutes, isDay } = getZoneTime(
    instant,
    city.timeZone,
  );
  const minutes = Math.abs(offsetMinutes) % 60;
  const offset = t(minutes ? 'hoursAndMinutes' : 'hours', {
    hours: Math.floor(Math.abs(offsetMinutes) / 60),
    minutes,
  });
  const details = [
    offsetMinutes === 0
      ? t('sameTime')
      : `${offsetMinutes > 0 ? '+' : '−'}${offset}`,
    t(isDay ? 'day' : 'night'),
    dayOffset !== 0 &&
      t(dayOffset > 0 ? 'daysAhead' : 'daysBehind', {
        count: Math.abs(dayOffset),
      }),
  ];
  return (
    <SwipeToDeleteRow
      title={city.name[useLanguage()]}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        <IconCircle
          icon={isDay ? Sun : Moon}
          color={isDay ? CATEGORY_COLORS.learning : CATEGORY_COLORS.ai}
        />
      }
      trailing={
        <Text variant="subtitle" isNumeric>
          {formatWallTime(time, locale)}
        </Text>
      }
      onPress={onPress}
      onDelete={onDelete}
    />
  );
}
