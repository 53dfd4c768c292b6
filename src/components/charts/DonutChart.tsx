import sumBy from 'lodash-es/sumBy';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const SIZE = 200;
const STROKE_WIDTH = 24;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 3;

interface DonutChartProps {
  /** Each `value` is positive. */
  slices: { value: number; color: string }[];
  label: string;
  children?: React.ReactNode;
}

export function DonutChart({
  slices,
  label,
  children,
}: DonutChartProps): React.JSX.Element {
  const lengthPerUnit = CIRCUMFERENCE / sumBy(slices, 'value');
  const gapLength = slices.length > 1 ? GAP_LENGTH : 0;
  return (
    <View accessible role="img" aria-label={label} className="self-center">
      <View className="-rotate-90">
        <Svg width={SIZE} height={SIZE}>
          {slices.map((slice, index) => (
            <Circle
              key={index}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={slice.color}
              strokeWidth={STROKE_WIDTH}
              strokeDasharray={[
                Math.max(1, slice.value * lengthPerUnit - gapLength),
                CIRCUMFERENCE,
              ]}
              strokeDashoffset={
                -sumBy(slices.slice(0, index), 'value') * lengthPerUnit
              }
            />
          ))}
        </Svg>
      </View>
      <View
        className="items-center justify-center px-8"
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </View>
  );
}
