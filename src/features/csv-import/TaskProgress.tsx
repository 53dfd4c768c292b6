import React from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Text } from '@/components/Text';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { useColors } from '@/theme/ThemeProvider';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel(): void;
}

export function TaskProgress({
  label,
  progress,
  onCancel,
}: TaskProgressProps): React.JSX.Element {
  const t = useCommonTranslate();
  const colors = useColors();
  const { formatPercent } = useFormatters();
  return (
    <Card className="gap-2 pb-1">
      <View className="flex-row justify-between gap-2">
        <Text weight="medium" className="shrink">
          {label}
        </Text>
        <Text tone="muted" isNumeric>
          {formatPercent(progress * 100)}
        </Text>
      </View>
      <ProgressBar
        percent={progress * 100}
        color={colors.primary}
        label={label}
      />
      <Button variant="plain" label={t('cancel')} onPress={onCancel} />
    </Card>
  );
}
