import React from 'react';
import { View } from 'react-native';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import {
  getMiniAppColor,
  useCurrentMiniApp,
} from '@/features/catalog/catalog-context';

interface GoalRingProps {
  progress: number;
  valueText: string;
  goalText: string;
}

/** The large ring that leads a daily goal's screen. */
export function GoalRing({
  progress,
  valueText,
  goalText,
}: GoalRingProps): React.JSX.Element {
  const miniApp = useCurrentMiniApp();
  const color = getMiniAppColor(miniApp);
  return (
    <View className="items-center py-2">
      <ProgressRing
        progress={progress}
        color={color}
        size={224}
        strokeWidth={20}
        label={`${valueText} ${goalText}`}
      >
        <Icon icon={miniApp.icon} color={color} size={26} />
        <Text variant="figure" maxFontSizeMultiplier={1.2}>
          {valueText}
        </Text>
        <Text variant="secondary" tone="muted" maxFontSizeMultiplier={1.2}>
          {goalText}
        </Text>
      </ProgressRing>
    </View>
  );
}
