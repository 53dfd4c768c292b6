import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { useCommonTranslate } from '@/i18n/common';
import { addMonths, type CalendarMonth } from '@/lib/dates';

interface MonthSwitcherProps {
  month: CalendarMonth;
  onChange(month: CalendarMonth): void;
}

export function MonthSwitcher({
  month,
  onChange,
}: MonthSwitcherProps): React.JSX.Element {
  const t = useCommonTranslate();
  return (
    <View className="-mr-2 flex-row">
      <IconButton
        icon={ChevronLeft}
        label={t('previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}
