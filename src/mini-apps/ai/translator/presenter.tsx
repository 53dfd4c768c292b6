import React from 'react';
import { StyleSheet, View } from 'react-native';
import type { AiResult } from '@/api/types';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { ListenButton } from '@/features/speech/ListenButton';
import { getLanguageName, isRightToLeft } from './languages';

type Result = AiResult<'translator'>;

interface PassageCardProps {
  text: string;
  language: string;
  isTranslation?: boolean;
}

function PassageCard({
  text,
  language,
  isTranslation,
}: PassageCardProps): React.JSX.Element {
  return (
    <Card>
      <View className="-mr-2 -mt-3 flex-row items-center justify-between">
        <Text variant="label" tone="muted">
          {getLanguageName(language)}
        </Text>
        <ListenButton text={text} language={language} />
      </View>
      <Text
        variant={isTranslation ? 'subtitle' : 'body'}
        weight={isTranslation ? 'medium' : 'regular'}
        selectable
        style={isRightToLeft(language) && styles.rightToLeft}
      >
        {text}
      </Text>
    </Card>
  );
}

function TranslationView({
  result,
}: ResultViewProps<Result>): React.JSX.Element {
  return (
    <>
      <PassageCard
        text={result.translation}
        language={result.targetLanguage}
        isTranslation
      />
      <PassageCard text={result.sourceText} language={result.sourceLanguage} />
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: TranslationView,
  summarize: ({ sourceText, translation }) => ({
    title: sourceText.slice(0, 80),
    text: translation,
  }),
};

const styles = StyleSheet.create({
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
});
