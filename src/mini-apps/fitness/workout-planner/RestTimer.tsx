import React, { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Text } from '@/components/Text';
import { formatClockDuration } from '@/lib/duration';
import { useServices } from '@/services/services-context';
import { useNow } from '@/services/use-now';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';

interface RestTimerProps {
  /** Milliseconds since the epoch, so that the timer stays right while the screen is off. */
  endsAt: number;
  durationSec: number;
  onEnd(): void;
}

export function RestTimer({
  endsAt,
  durationSec,
  onEnd,
}: RestTimerProps): React.JSX.Element {
  const t = useTranslate();
  const { haptics } = useServices();
  const remainingSec = Math.max(
    0,
    Math.ceil((endsAt - useNow(250).getTime()) / 1000),
  );
  const finishRest = useEffectEvent(() => {
    haptics.playFeedback('success');
    onEnd();
  });
  useEffect(() => {
    if (remainingSec === 0) {
      finishRest();
    }
  }, [remainingSec]);
  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between">
        <Text variant="header" isNumeric>
          {t('rest', { time: formatClockDuration(remainingSec) })}
        </Text>
        <Button variant="inline" label={t('skip')} onPress={onEnd} />
      </View>
      <ProgressBar
        percent={(remainingSec * 100) / durationSec}
        color={CATEGORY_COLORS.fitness}
        label={t('restTimer')}
      />
    </View>
  );
}
