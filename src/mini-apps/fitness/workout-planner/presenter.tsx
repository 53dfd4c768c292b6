import sumBy from 'lodash-es/sumBy';
import times from 'lodash-es/times';
import xor from 'lodash-es/xor';
import DumbbellIcon from 'lucide-react-native/icons/dumbbell';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import React, { useState } from 'react';
import { View } from 'react-native';
import type { AiResult, Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { CheckButton } from '@/components/CheckButton';
import { ChipGroup } from '@/components/Chips';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { useServices } from '@/services/services-context';
import { AdviceBanner, formatAdviceNotice } from '@/templates/ai/AdviceBanner';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { translate, useTranslate } from './locales';
import { RestTimer } from './RestTimer';

type Result = AiResult<'workout-planner'>;

function formatVolume({ setCount, repetitions }: Schemas['Exercise']): string {
  return `${setCount} × ${repetitions}`;
}

function WorkoutPlanView({
  result,
  onChange,
}: ResultViewProps<Result>): React.JSX.Element {
  const t = useTranslate();
  const { clock } = useServices();
  const [dayIndex, setDayIndex] = useState(0);
  const [rest, setRest] = useState<{ exerciseId: string; endsAt: number }>();
  const { days, completedSetIds } = result;
  const setTotal = sumBy(days, day => sumBy(day.exercises, 'setCount'));
  const progressText = t('progress', {
    done: completedSetIds.length,
    total: setTotal,
  });

  const renderExercise = (
    exercise: Schemas['Exercise'],
    exerciseIndex: number,
  ): React.JSX.Element => {
    const exerciseId = `${dayIndex}.${exerciseIndex}`;
    const toggleSet = (setId: string, isChecked: boolean): void => {
      onChange({ ...result, completedSetIds: xor(completedSetIds, [setId]) });
      setRest(
        isChecked && exercise.restSec > 0
          ? {
              exerciseId,
              endsAt: clock.getNow().getTime() + exercise.restSec * 1000,
            }
          : undefined,
      );
    };
    return (
      <Card key={exerciseId} className="gap-1">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" className="flex-1">
            {exercise.name}
          </Text>
          <Badge label={formatVolume(exercise)} />
        </View>
        <Text variant="secondary" tone="muted">
          {exercise.tip}
        </Text>
        <View className="-mb-2 -ml-2 flex-row flex-wrap">
          {times(exercise.setCount, setIndex => {
            const setId = `${exerciseId}.${setIndex}`;
            return (
              <CheckButton
                key={setId}
                label={t('set', { name: exercise.name, number: setIndex + 1 })}
                isChecked={completedSetIds.includes(setId)}
                onChange={isChecked => toggleSet(setId, isChecked)}
              />
            );
          })}
        </View>
        {rest?.exerciseId === exerciseId && (
          <RestTimer
            endsAt={rest.endsAt}
            durationSec={exercise.restSec}
            onEnd={() => setRest(undefined)}
          />
        )}
      </Card>
    );
  };

  return (
    <>
      <AdviceBanner detail={t('advice')} />
      <Card className="flex-row items-center gap-4">
        <ProgressRing
          progress={completedSetIds.length / setTotal}
          color={CATEGORY_COLORS.fitness}
          size={64}
          label={progressText}
        >
          <Icon icon={DumbbellIcon} color={CATEGORY_COLORS.fitness} />
        </ProgressRing>
        <View className="flex-1">
          <Text variant="header">{result.title}</Text>
          <Text variant="secondary" tone="muted">
            {progressText}
          </Text>
        </View>
        {completedSetIds.length === setTotal && (
          <IconButton
            icon={RotateCcwIcon}
            label={t('restart')}
            onPress={() => onChange({ ...result, completedSetIds: [] })}
          />
        )}
      </Card>
      <ChipGroup
        label={t('daysPerWeek')}
        options={days.map((_, index) => ({
          value: String(index),
          label: t('day', { number: index + 1 }),
        }))}
        value={String(dayIndex)}
        onChange={value => setDayIndex(Number(value))}
      />
      <Section title={days[dayIndex].focus}>
        {days[dayIndex].exercises.map(renderExercise)}
      </Section>
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: WorkoutPlanView,
  isSavedAutomatically: true,
  summarize({ title, days }) {
    const dayTexts = days.map(({ focus, exercises }, index) =>
      [
        `${translate('day', { number: index + 1 })}: ${focus}`,
        ...exercises.map(
          exercise => `${exercise.name}, ${formatVolume(exercise)}`,
        ),
      ].join('\n'),
    );
    return {
      title,
      text: [title, ...dayTexts, formatAdviceNotice(translate('advice'))].join(
        '\n\n',
      ),
    };
  },
};
