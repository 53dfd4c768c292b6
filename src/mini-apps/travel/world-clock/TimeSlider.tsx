import clamp from 'lodash-es/clamp';
import React, { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

interface TimeSliderProps {
  label: string;
  /** One entry per slot; true is drawn as highlighted. */
  highlights: boolean[];
  index: number;
  valueText: string;
  onChange(index: number): void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function TimeSlider({
  label,
  highlights,
  index,
  valueText,
  onChange,
}: TimeSliderProps): React.JSX.Element {
  const [width, setWidth] = useState(1);
  const lastIndex = highlights.length - 1;
  const selectIndex = (nextIndex: number): void =>
    onChange(clamp(nextIndex, 0, lastIndex));
  const trackTouch = ({ nativeEvent }: GestureResponderEvent): boolean => {
    selectIndex(
      Math.floor((nativeEvent.locationX / width) * highlights.length),
    );
    // Keeps Android's native scroll view from taking over the drag.
    return true;
  };
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={lastIndex}
      aria-valuenow={index}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={trackTouch}
      onResponderMove={trackTouch}
      className="h-11 justify-center"
    >
      <View className="pointer-events-none h-2.5 flex-row overflow-hidden rounded-full bg-fill">
        {highlights.map((isHighlighted, slotIndex) => (
          <View
            key={slotIndex}
            className={`flex-1 ${isHighlighted ? 'bg-success' : ''}`}
          />
        ))}
      </View>
      <View
        className="pointer-events-none absolute -ml-3.5 h-7 w-7 rounded-full border-[3px] border-card bg-primary"
        style={{ left: `${((index + 0.5) / highlights.length) * 100}%` }}
      />
    </View>
  );
}
