import clamp from 'lodash-es/clamp';
import React from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** The bar is full from 100. */
  percent: number;
  color: string;
  label: string;
}

export function ProgressBar({
  percent,
  color,
  label,
}: ProgressBarProps): React.JSX.Element {
  const value = Math.floor(clamp(percent, 0, 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      className="h-2 overflow-hidden rounded-full bg-fill"
    >
      <View
        className="h-2 rounded-full"
        style={{ width: `${value}%`, backgroundColor: color }}
      />
    </View>
  );
}
