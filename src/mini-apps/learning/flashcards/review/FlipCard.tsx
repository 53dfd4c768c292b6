import React, { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '@/components/Text';
import { useTranslate } from '../locales';
import type { Flashcard } from '../schema';

const MAX_LARGE_TEXT_LENGTH = 80;

interface FlipCardProps {
  card: Flashcard;
  isFlipped: boolean;
  onFlip(): void;
}

export function FlipCard({
  card,
  isFlipped,
  onFlip,
}: FlipCardProps): React.JSX.Element {
  const t = useTranslate();
  const angle = useSharedValue(0);
  useEffect(() => {
    angle.value = -90;
    angle.value = withTiming(0, { duration: 220 });
  }, [angle, isFlipped, card]);
  const rotation = useAnimatedStyle(
    () => ({
      transform: [{ perspective: 1000 }, { rotateY: `${angle.value}deg` }],
    }),
    [angle],
  );
  const text = isFlipped ? card.back : card.front;
  return (
    <Animated.View style={[styles.grow, rotation]}>
      <Pressable
        role="button"
        aria-live="polite"
        onPress={onFlip}
        className="grow items-center justify-center gap-4 rounded-card bg-card p-6 active:opacity-80"
      >
        {isFlipped && (
          <>
            <Text tone="muted" className="text-center">
              {card.front}
            </Text>
            <View className="h-px w-16 bg-fill" />
          </>
        )}
        <Text
          variant={text.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'title'}
          className="text-center"
        >
          {text}
        </Text>
        {!isFlipped && (
          <Text variant="secondary" tone="muted">
            {t('tapToFlip')}
          </Text>
        )}
      </Pressable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
