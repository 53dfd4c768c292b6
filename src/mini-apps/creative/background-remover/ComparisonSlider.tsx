import clamp from 'lodash-es/clamp';
import ChevronsLeftRightIcon from 'lucide-react-native/icons/chevrons-left-right';
import React, { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';

const STEP_PERCENT = 10;

interface ComparisonSliderProps {
  /** History keeps only the result, which is then shown alone. */
  beforeUri?: string;
  afterUri: string;
  aspectRatio: number;
}

function Checkerboard(): React.JSX.Element {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <Pattern
          id="checkerboard"
          width={24}
          height={24}
          patternUnits="userSpaceOnUse"
        >
          <Path d="M0 0h12v24h12V12H0z" fill={COLORS.light.fill} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#checkerboard)" />
    </Svg>
  );
}

export function ComparisonSlider({
  beforeUri,
  afterUri,
  aspectRatio,
}: ComparisonSliderProps): React.JSX.Element {
  const t = useTranslate();
  const [width, setWidth] = useState(1);
  const [percent, setPercent] = useState(50);
  const moveDivider = (newPercent: number): void =>
    setPercent(Math.round(clamp(newPercent, 0, 100)));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => moveDivider((x * 100) / width));

  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        className="overflow-hidden rounded-card bg-white"
        style={{ aspectRatio }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Checkerboard />
        <Image
          source={{ uri: afterUri }}
          accessibilityLabel={t('after')}
          style={StyleSheet.absoluteFill}
        />
        {!!beforeUri && (
          <>
            <View
              className="h-full overflow-hidden border-r-2 border-white"
              style={{ width: `${percent}%` }}
            >
              <Image
                source={{ uri: beforeUri }}
                accessibilityLabel={t('before')}
                style={{ width, height: width / aspectRatio }}
              />
            </View>
            <View
              accessible
              role="slider"
              aria-label={t('compare')}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              accessibilityActions={[
                { name: 'increment' },
                { name: 'decrement' },
              ]}
              onAccessibilityAction={event =>
                moveDivider(
                  percent +
                    (event.nativeEvent.actionName === 'increment'
                      ? STEP_PERCENT
                      : -STEP_PERCENT),
                )
              }
              className="absolute top-1/2 -ml-[22px] -mt-[22px] h-11 w-11 items-center justify-center rounded-full bg-primary"
              style={{ left: `${percent}%` }}
            >
              <Icon icon={ChevronsLeftRightIcon} tone="white" />
            </View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}
