import React from 'react';
import { View } from 'react-native';
import { withOpacity } from '@/theme/tokens';
import { Text } from '../Text';

const PLOT_HEIGHT = 140;
const MIN_BAR_HEIGHT = 3;

export interface Bar {
  label: string;
  value: number;
  /** Read by screen readers. */
  valueText: string;
  isHighlighted?: boolean;
}

interface BarChartProps {
  bars: Bar[];
  color: string;
  /** Drawn as a line. */
  goal?: number;
}

export function BarChart({
  bars,
  color,
  goal,
}: BarChartProps): React.JSX.Element {
  const maximum = Math.max(goal ?? 0, ...bars.map(bar => bar.value)) || 1;
  const scaleValue = (value: number): number => (value / maximum) * PLOT_HEIGHT;
  return (
    <View
      accessible
      role="img"
      aria-label={bars.map(bar => `${bar.label}: ${bar.valueText}`).join(', ')}
      className="flex-row"
    >
      {goal !== undefined && (
        <View
          className="absolute left-0 right-0 h-px bg-muted/40"
          style={{ top: PLOT_HEIGHT - scaleValue(goal) }}
        />
      )}
      {bars.map((bar, index) => (
        <View key={index} className="flex-1 items-center gap-2">
          <View
            className="w-3/5 max-w-[32px] justify-end"
            style={{ height: PLOT_HEIGHT }}
          >
            <View
              className="rounded-lg"
              style={{
                height: Math.max(MIN_BAR_HEIGHT, scaleValue(bar.value)),
                backgroundColor: withOpacity(
                  color,
                  bar.isHighlighted ? 1 : 0.4,
                ),
              }}
            />
          </View>
          <Text
            variant="caption"
            tone={bar.isHighlighted ? 'foreground' : 'muted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {bar.label}
          </Text>
        </View>
      ))}
    </View>
  );
}
