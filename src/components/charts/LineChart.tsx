import React, { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import { useColors } from '@/theme/ThemeProvider';
import { Text } from '../Text';

const INSET = 5;

export interface Point {
  x: number;
  y: number;
}

interface LineChartProps {
  /** At least one, in order of `x`. */
  points: Point[];
  /** Drawn as a dashed line. */
  comparisonPoints?: Point[];
  color: string;
  /** Read by screen readers. */
  label: string;
  /** Shown under the two ends of the x axis. */
  axisLabels?: [string, string];
  height?: number;
}

/** Maps the range of `values` to `start`..`end`; a single value goes to the middle. */
function createScale(
  values: number[],
  start: number,
  end: number,
): (value: number) => number {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  return value =>
    start + (range === 0 ? 0.5 : (value - minimum) / range) * (end - start);
}

export function LineChart({
  points,
  comparisonPoints = [],
  color,
  label,
  axisLabels,
  height = 130,
}: LineChartProps): React.JSX.Element {
  const colors = useColors();
  const gradientId = useId().replace(/\W/g, '');
  const [width, setWidth] = useState(0);
  const allPoints = [...points, ...comparisonPoints];
  const scaleX = createScale(
    allPoints.map(({ x }) => x),
    INSET,
    width - INSET,
  );
  const scaleY = createScale(
    allPoints.map(({ y }) => y),
    height - INSET,
    INSET,
  );
  const buildPath = (series: Point[]): string =>
    `M${series
      .map(({ x, y }) => `${scaleX(x).toFixed(1)} ${scaleY(y).toFixed(1)}`)
      .join('L')}`;
  const linePath = buildPath(points);
  const lastPoint = points[points.length - 1];
  return (
    <View accessible role="img" aria-label={label} className="gap-1.5">
      <View
        style={{ height }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={color} stopOpacity={0.3} />
                <Stop offset="1" stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path
              d={`${linePath}V${height}H${scaleX(points[0].x)}Z`}
              fill={`url(#${gradientId})`}
            />
            {comparisonPoints.length > 0 && (
              <Path
                d={buildPath(comparisonPoints)}
                fill="none"
                stroke={colors.muted}
                strokeWidth={1.5}
                strokeDasharray={[4, 4]}
              />
            )}
            <Path
              d={linePath}
              fill="none"
              stroke={color}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            <Circle
              cx={scaleX(lastPoint.x)}
              cy={scaleY(lastPoint.y)}
              r={4}
              fill={color}
            />
          </Svg>
        )}
      </View>
      {axisLabels && (
        <View className="flex-row justify-between gap-2">
          {axisLabels.map((axisLabel, index) => (
            <Text key={index} variant="caption" tone="muted">
              {axisLabel}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}
