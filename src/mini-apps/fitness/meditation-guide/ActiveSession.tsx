import React, { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Button } from '@/components/Button';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Text } from '@/components/Text';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { findVoice, useListVoicesQuery } from '@/features/speech/speech-api';
import { useSpeech } from '@/features/speech/use-speech';
import { useFormatters } from '@/i18n/translations';
import { formatClockDuration } from '@/lib/duration';
import { useNow } from '@/services/use-now';
import { CATEGORY_COLORS, withOpacity } from '@/theme/tokens';
import { useTranslate } from './locales';
import { getBreathStep, getCue, getPracticeName } from './practices';
import type { MeditationSession } from './schema';

const EXHALED_SCALE = 0.55;

interface ActiveSessionProps {
  session: MeditationSession;
  onFinish(): void;
}

export function ActiveSession({
  session: { practiceId, startedAt, endsAt },
  onFinish,
}: ActiveSessionProps): React.JSX.Element {
  const t = useTranslate();
  const { locale } = useFormatters();
  const now = useNow(250).getTime();
  const { data: voices } = useListVoicesQuery();
  const { speakPassages } = useSpeech();
  const voiceId = voices && findVoice(voices, locale)?.id;
  const fraction = Math.max(0, now - startedAt) / (endsAt - startedAt);
  const cue = getCue(practiceId, fraction);
  const step = getBreathStep(practiceId, Math.max(0, now - startedAt) / 1000);
  const remainingText = formatClockDuration(
    Math.max(0, Math.ceil((endsAt - now) / 1000)),
  );
  const hasEnded = now >= endsAt;

  const speakCue = useEffectEvent(
    () =>
      cue && voiceId && speakPassages([cue], { voiceId, rate: 0.8, pitch: 1 }),
  );
  useEffect(() => void speakCue(), [cue, voiceId]);
  const finishSession = useEffectEvent(onFinish);
  useEffect(() => void (hasEnded && finishSession()), [hasEnded]);

  const scale = useSharedValue(step ? EXHALED_SCALE : 1);
  useEffect(() => {
    if (step && step[0] !== 'hold') {
      scale.value = withTiming(step[0] === 'inhale' ? 1 : EXHALED_SCALE, {
        duration: step[1] * 1000,
      });
    }
  }, [step, scale]);
  const breathStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));

  return (
    <MiniAppScreen
      title={getPracticeName(practiceId)}
      footer={
        <Button variant="secondary" label={t('end')} onPress={onFinish} />
      }
    >
      <View className="grow items-center justify-center gap-8">
        <ProgressRing
          progress={fraction}
          color={CATEGORY_COLORS.fitness}
          size={260}
          strokeWidth={8}
          label={remainingText}
        >
          <Animated.View style={[styles.breath, breathStyle]} />
          <Text variant="figure">{remainingText}</Text>
        </ProgressRing>
        <Text
          variant="subtitle"
          weight="medium"
          aria-live="polite"
          className="min-h-[112px] px-4 text-center"
        >
          {step ? t(`phases.${step[0]}`) : cue}
        </Text>
      </View>
    </MiniAppScreen>
  );
}

const styles = StyleSheet.create({
  breath: {
    position: 'absolute',
    width: 224,
    height: 224,
    borderRadius: 112,
    backgroundColor: withOpacity(CATEGORY_COLORS.fitness, 0.2),
  },
});
