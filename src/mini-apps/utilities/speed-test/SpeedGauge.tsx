import React, { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { useColors } from '@/theme/ThemeProvider';
import { useTranslate } from './locales';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SIZE = 270;
const RADIUS = 122;
const SWEEP = Math.PI * 1.5;
const ARC_LENGTH = RADIUS * SWEEP;
/** Evenly spaced, so that slow and fast links both move the gauge. */
const TICKS_MBPS = [0, 5, 10, 25, 50, 100, 250, 500, 1000];

function getPoint(fraction: number, radius: number): { x: number; y: number } {
  const angle = (fraction - 0.5) * SWEEP;
  return {
    x: SIZE / 2 + radius * Math.sin(angle),
    y: SIZE / 2 - radius * Math.cos(angle),
  };
}

function toFraction(mbps: number): number {
  const index = TICKS_MBPS.findIndex(tick => tick > mbps);
  return index === -1
    ? 1
    : (index -
        (TICKS_MBPS[index] - mbps) /
          (TICKS_MBPS[index] - TICKS_MBPS[index - 1])) /
        (TICKS_MBPS.length - 1);
}

const [START, END] = [getPoint(0, RADIUS), getPoint(1, RADIUS)];
const ARC = {
  d: `M${START.x} ${START.y}A${RADIUS} ${RADIUS} 0 1 1 ${END.x} ${END.y}`,
  fill: 'none',
  strokeWidth: 18,
  strokeLinecap: 'round',
} as const;

interface SpeedGaugeProps {
  mbps?: number;
  label: string;
  color: string;
}

export function SpeedGauge({
  mbps,
  label,
  color,
}: SpeedGaugeProps): React.JSX.Element {
  const t = useTranslate();
  const colors = useColors();
  const { formatNumber } = useFormatters();
  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.value = withTiming(toFraction(mbps ?? 0), { duration: 500 });
  }, [fraction, mbps]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - fraction.value),
  }));
  const figure = formatNumber(mbps ?? 0, 1);
  return (
    <View
      accessible
      role="img"
      tabIndex={0}
      aria-label={`${label}: ${figure} ${t('mbps')}`}
      className="self-center"
    >
      <Svg width={SIZE} height={SIZE - 24}>
        <Path {...ARC} stroke={colors.fill} />
        <AnimatedPath
          {...ARC}
          stroke={color}
          strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
          animatedProps={animatedProps}
        />
        {TICKS_MBPS.map((tick, index) => (
          <SvgText
            key={tick}
            {...getPoint(index / (TICKS_MBPS.length - 1), RADIUS - 30)}
            dy={4}
            textAnchor="middle"
            fontSize={12}
            fontFamily="sans-serif"
            fill={colors.muted}
          >
            {tick}
          </SvgText>
        ))}
      </Svg>
      <View
        style={StyleSheet.absoluteFill}
        className="items-center justify-center pt-6"
      >
        <Text variant="label" tone="muted" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          {figure}
        </Text>
        <Text variant="label" tone="muted" maxFontSizeMultiplier={1.3}>
          {t('mbps')}
        </Text>
      </View>
    </View>
  );
}
