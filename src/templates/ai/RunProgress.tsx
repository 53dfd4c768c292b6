import React from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useColors } from '@/theme/ThemeProvider';
import { useTranslate } from './locales';
import type { AiRun } from './runs-slice';

interface RunProgressProps {
  run: AiRun;
}

/** A spinner, then the text as it streams. */
export function RunProgress({ run }: RunProgressProps): React.JSX.Element {
  const t = useTranslate();
  const colors = useColors();
  const status = t(run.phase === 'uploading' ? 'uploading' : 'working');
  if (run.job?.output) {
    return (
      <Card className="items-start gap-3">
        <Text testID="streamed-text">{run.job.output}</Text>
        <ActivityIndicator aria-label={status} color={colors.link} />
      </Card>
    );
  }
  return (
    <View className="grow items-center justify-center gap-2 px-8">
      <ActivityIndicator aria-label={status} size="large" color={colors.link} />
      <Text variant="header" className="mt-3">
        {status}
      </Text>
      <Text tone="muted" className="text-center">
        {t('leaveHint')}
      </Text>
    </View>
  );
}
