import range from 'lodash-es/range';
import React, { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Text } from '@/components/Text';
import { formatClockDuration } from '@/lib/duration';
import { useNow } from '@/services/use-now';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from '../locales';
import type { Timer } from '../schema';
import { getDurationMs, getRemainingMs } from '../timer';

// Less than a second, so that no displayed second is skipped.
const TICK_INTERVAL_MS = 250;

interface TimerDialProps {
  timer: Timer;
  onPhaseEnd(): void;
}

export function TimerDial({
  timer,
  onPhaseEnd,
}: TimerDialProps): React.JSX.Element {
  const t = useTranslate();
  const remainingSeconds = Math.ceil(
    getRemainingMs(timer, useNow(TICK_INTERVAL_MS).getTime()) / 1000,
  );
  const hasEnded = timer.endsAt !== null && remainingSeconds === 0;
  const handlePhaseEnd = useEffectEvent(onPhaseEnd);
  useEffect(() => {
    if (hasEnded) {
      handlePhaseEnd();
    }
  }, [hasEnded, timer.endsAt]);

  const isWork = timer.phase === 'work';
  const color = isWork ? CATEGORY_COLORS.productivity : CATEGORY_COLORS.finance;
  const phaseName = t(`phases.${timer.phase}`);
  const timeText = formatClockDuration(remainingSeconds);
  const round = Math.min(
    timer.roundCount + Number(isWork),
    timer.roundsPerCycle,
  );
  const statusText =
    timer.remainingMs === null
      ? t('round', { round, total: timer.roundsPerCycle })
      : t('paused');

  return (
    <View className="items-center py-2">
      <ProgressRing
        progress={(remainingSeconds * 1000) / getDurationMs(timer)}
        color={color}
        size={236}
        strokeWidth={16}
        label={`${phaseName}, ${timeText}, ${statusText}`}
      >
        <Text
          weight="semibold"
          tone={isWork ? 'link' : 'success'}
          maxFontSizeMultiplier={1.3}
        >
          {phaseName}
        </Text>
        <Text variant="figure" allowFontScaling={false} style={styles.time}>
          {timeText}
        </Text>
        <Text variant="secondary" tone="muted" maxFontSizeMultiplier={1.3}>
          {statusText}
        </Text>
        <View className="flex-row gap-1.5 pt-2">
          {range(timer.roundsPerCycle).map(index => (
            <View
              key={index}
              className={`h-2 w-2 rounded-full ${
                index < timer.roundCount ? 'bg-link' : 'bg-muted/30'
              }`}
            />
          ))}
        </View>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({ time: { fontSize: 48, lineHeight: 58 } });
