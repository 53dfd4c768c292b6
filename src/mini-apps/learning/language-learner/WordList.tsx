import React from 'react';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ListenButton } from '@/features/speech/ListenButton';
import type { Course, Word } from './course';

interface WordListProps {
  course: Course;
  words: Word[];
}

export function WordList({ course, words }: WordListProps): React.JSX.Element {
  return (
    <RowGroup>
      {words.map(({ id, prompt, answers }) => (
        <ListRow
          key={id}
          title={answers[0]}
          subtitle={prompt}
          control={<ListenButton text={answers[0]} language={course} />}
        />
      ))}
    </RowGroup>
  );
}
