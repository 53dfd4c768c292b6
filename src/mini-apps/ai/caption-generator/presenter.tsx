import CopyIcon from 'lucide-react-native/icons/copy';
import React from 'react';
import { View } from 'react-native';
import type { AiResult, Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { useCopyText } from '@/features/send-to/use-copy-text';
import { useFormatters } from '@/i18n/translations';
import { useTranslate } from './locales';

type Result = AiResult<'caption-generator'>;

function formatCaption({ text, hashtags }: Schemas['Caption']): string {
  return [text, ...hashtags].join(' ');
}

function CaptionsView({ result }: ResultViewProps<Result>): React.ReactNode {
  const t = useTranslate();
  const { formatNumber } = useFormatters();
  const copyText = useCopyText();
  return result.captions.map((caption, index) => (
    <Card key={index} className="gap-2">
      <Text selectable>{caption.text}</Text>
      <Text tone="link" selectable>
        {caption.hashtags.join(' ')}
      </Text>
      <View className="-mb-3 -mr-2 flex-row items-center justify-between">
        <Text variant="secondary" tone="muted" isNumeric>
          {t('length', {
            used: formatNumber(caption.characterCount),
            limit: formatNumber(result.characterLimit),
          })}
        </Text>
        <IconButton
          icon={CopyIcon}
          label={t('copyOption', { number: index + 1 })}
          onPress={() => copyText(formatCaption(caption))}
        />
      </View>
    </Card>
  ));
}

export const presenter: ResultPresenter<Result> = {
  View: CaptionsView,
  summarize: ({ captions }) => ({
    title: captions[0].text.slice(0, 80),
    text: captions.map(formatCaption).join('\n\n'),
  }),
};
