import React from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useTranslate } from './locales';
import type { LanguageScreenProps } from './routes';
import { WordList } from './WordList';

export function LessonScreen({
  navigation,
  route: { params },
}: LanguageScreenProps<'Lesson'>): React.JSX.Element {
  const t = useTranslate();
  return (
    <Screen
      title={params.title}
      footer={
        <Button
          label={t('startQuiz')}
          onPress={() => navigation.replace('Quiz', params)}
        />
      }
    >
      <Section title={t('words')} trailing={String(params.words.length)}>
        <WordList course={params.course} words={params.words} />
      </Section>
    </Screen>
  );
}
