import clamp from 'lodash-es/clamp';
import React, { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  color: string;
  size: number;
  strokeWidth?: number;
  label: string;
  children?: React.ReactNode;
}

/** Reanimated skips the animation when the system asks for reduced motion. */
export function ProgressRing({
  progress,
  color,
  size,
  strokeWidth = size / 10,
  label,
  children,
}: ProgressRingProps): React.JSX.Element {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.value = withTiming(clamp(progress, 0, 1), { duration: 500 });
  }, [fraction, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.value),
  }));
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    stroke: color,
    strokeWidth,
    fill: 'none',
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: size, height: size }}
    >
      <View className="-rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circle} strokeOpacity={0.18} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <View
        className="items-center justify-center"
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </View>
  );
}
