import React from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { CATEGORY_COLORS } from '@/theme/tokens';
import type { Course, Word } from '../course';
import { useTranslate } from '../locales';
import { WordList } from '../WordList';

interface ScoreViewProps {
  title: string;
  course: Course;
  words: Word[];
  missedIds: string[];
  saveError: unknown;
  onRetry(): void;
  onDone(): void;
}

export function ScoreView({
  title,
  course,
  words,
  missedIds,
  saveError,
  onRetry,
  onDone,
}: ScoreViewProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatPercent } = useFormatters();
  const correctCount = words.length - missedIds.length;
  const score = correctCount / words.length;
  return (
    <Screen
      title={title}
      leading="close"
      footer={<Button label={tCommon('done')} onPress={onDone} />}
    >
      {!!saveError && (
        <Banner
          tone="danger"
          message={describeError(saveError)}
          action={{ label: tCommon('retry'), onPress: onRetry }}
        />
      )}
      <View className="grow items-center justify-center gap-2 py-6">
        <ProgressRing
          progress={score}
          color={CATEGORY_COLORS.learning}
          size={180}
          label={t('score')}
        >
          <Text variant="figure" isNumeric>
            {formatPercent(score * 100)}
          </Text>
        </ProgressRing>
        <Text role="heading" variant="subtitle" className="mt-3">
          {t(missedIds.length === 0 ? 'perfect' : 'finished')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('firstTry', { correctCount, total: words.length })}
        </Text>
      </View>
      {missedIds.length > 0 && (
        <Section title={t('toPractice')}>
          <WordList
            course={course}
            words={words.filter(({ id }) => missedIds.includes(id))}
          />
        </Section>
      )}
    </Screen>
  );
}
