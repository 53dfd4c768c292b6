import VideoIcon from 'lucide-react-native/icons/video';
import React from 'react';
import { View } from 'react-native';
import type { AiResult, Schemas } from '@/api/types';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { formatClockDuration } from '@/lib/duration';
import { useTranslate } from './locales';

type Result = AiResult<'video-script-writer'>;

function formatTimeRange({
  startSec,
  durationSec,
}: Schemas['VideoScene']): string {
  return `${formatClockDuration(startSec)}–${formatClockDuration(
    startSec + durationSec,
  )}`;
}

function ScriptView({ result }: ResultViewProps<Result>): React.JSX.Element {
  const t = useTranslate();
  return (
    <>
      <Section title={t('hook')}>
        <Card>
          <Text variant="subtitle" selectable>
            {result.hook}
          </Text>
        </Card>
      </Section>
      <Section title={t('scenes')}>
        {result.scenes.map(scene => (
          <Card key={scene.startSec} className="gap-2">
            <View className="flex-row items-center gap-2">
              <Badge tone="link" label={formatTimeRange(scene)} />
              <Icon icon={VideoIcon} size={16} />
              <Text variant="secondary" tone="muted" className="flex-1">
                {scene.shot}
              </Text>
            </View>
            <Text selectable>{scene.voiceOver}</Text>
          </Card>
        ))}
      </Section>
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: ScriptView,
  summarize: ({ title, hook, scenes }) => ({
    title,
    text: [
      title,
      hook,
      ...scenes.map(
        scene =>
          `${formatTimeRange(scene)} [${scene.shot}]\n${scene.voiceOver}`,
      ),
    ].join('\n\n'),
  }),
};
