import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import { View } from 'react-native';
import { useCommonTranslate } from '@/i18n/common';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  /** Replaces the bare number, such as "25 min". */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

/** Usually the `control` of a ListRow. */
export function Stepper({
  label,
  value,
  valueText = String(value),
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): React.JSX.Element {
  const t = useCommonTranslate();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={Minus}
        label={t('decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text
        weight="semibold"
        isNumeric
        aria-live="polite"
        className="min-w-[32px] text-center"
      >
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        label={t('increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}
