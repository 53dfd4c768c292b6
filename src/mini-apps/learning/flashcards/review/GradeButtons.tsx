import React from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/Text';
import {
  type Grade,
  GRADES,
  type Memory,
  scheduleReview,
} from '@/features/spaced-repetition/scheduler';
import { DAY_MS } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { useTranslate } from '../locales';

const TONES = {
  again: 'danger',
  hard: 'warning',
  good: 'success',
  easy: 'link',
} as const;

interface GradeButtonsProps {
  memory: Memory | null;
  isDisabled: boolean;
  onGrade(grade: Grade): void;
}

export function GradeButtons({
  memory,
  isDisabled,
  onGrade,
}: GradeButtonsProps): React.JSX.Element {
  const t = useTranslate();
  const now = useServices().clock.getNow();
  const describeInterval = (grade: Grade): string => {
    const next = scheduleReview(memory, grade, now);
    const intervalMs = next.due - next.last_review;
    return intervalMs < DAY_MS
      ? t('minutes', { count: Math.round(intervalMs / 60_000) })
      : t('days', { count: Math.round(intervalMs / DAY_MS) });
  };
  return (
    <View className="flex-row gap-2">
      {GRADES.map(grade => (
        <Pressable
          key={grade}
          role="button"
          disabled={isDisabled}
          onPress={() => onGrade(grade)}
          className="min-h-[52px] flex-1 items-center justify-center rounded-control bg-card py-1 active:opacity-60"
        >
          <Text
            weight="semibold"
            tone={TONES[grade]}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t(`grades.${grade}`)}
          </Text>
          <Text variant="caption" tone="muted" isNumeric>
            {describeInterval(grade)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
