import React from 'react';
import { Image, View } from 'react-native';
import type { AiResult } from '@/api/types';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { PictureCard } from '@/templates/ai/PictureCard';
import { COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';

type Result = AiResult<'logo-maker'>;

function LogoView({
  result,
  file,
}: ResultViewProps<Result>): React.JSX.Element {
  const t = useTranslate();
  return (
    <>
      <PictureCard file={file!} picture={result} />
      <Section title={t('previews')}>
        <View className="flex-row gap-3">
          {(['light', 'dark'] as const).map(scheme => (
            <View
              key={scheme}
              className="flex-1 items-center gap-2 rounded-card border border-fill p-4"
              style={{ backgroundColor: COLORS[scheme].background }}
            >
              <Image
                source={{ uri: file!.uri }}
                accessibilityLabel={t(scheme)}
                className="h-20 w-20 rounded-2xl"
              />
              <Text
                weight="bold"
                numberOfLines={1}
                style={{ color: COLORS[scheme].foreground }}
              >
                {result.title}
              </Text>
            </View>
          ))}
        </View>
      </Section>
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: LogoView,
  summarize: ({ title }) => ({ title, text: title }),
};
