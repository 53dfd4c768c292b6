import Repeat from 'lucide-react-native/icons/repeat';
import React from 'react';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ErrorState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ListSkeleton } from '@/components/Skeleton';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import { useOnOpen } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useLanguage } from '@/i18n/translations';
import { useToday } from '@/services/use-today';
import { type Preference, usePreference } from '@/store/preferences';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { languageApi } from './api';
import { type Course, COURSES, type Lesson, listLessons } from './course';
import { LessonPath } from './LessonPath';
import { useTranslate } from './locales';
import type { LanguageScreenProps } from './routes';

const COURSE: Preference<Course> = {
  key: 'language-learner.course',
  defaultValue: 'es',
};
const MAX_REVIEW_WORD_COUNT = 16;

export function CourseScreen({
  navigation,
}: LanguageScreenProps<'Course'>): React.JSX.Element {
  const t = useTranslate();
  const language = useLanguage();
  const today = useToday();
  const [course, setCourse] = usePreference(COURSE);
  const {
    currentData: progress,
    error,
    refetch,
  } = languageApi.useGetCourseProgressQuery({ course, today });
  useOnOpen(({ recordId }) => {
    const requestedCourse = COURSES.find(value => value === recordId);
    if (requestedCourse) {
      setCourse(requestedCourse);
    }
  });

  const lessons = listLessons(course, language);
  const nextLesson =
    progress && lessons.find(({ id }) => !(id in progress.bestScores));
  const words = lessons.flatMap(lesson => lesson.words);
  const dueWords =
    progress?.dueWordIds.flatMap(id => words.filter(word => word.id === id)) ??
    [];
  const openLesson = (lesson: Lesson): void =>
    navigation.navigate('Lesson', {
      course,
      title: lesson.title[language],
      lessonId: lesson.id,
      words: lesson.words,
    });
  const startReview = (): void =>
    navigation.navigate('Quiz', {
      course,
      title: t('review'),
      words: dueWords.slice(0, MAX_REVIEW_WORD_COUNT),
    });

  return (
    <MiniAppScreen
      footer={
        nextLesson && (
          <Button
            label={t('startLesson', { title: nextLesson.title[language] })}
            onPress={() => openLesson(nextLesson)}
          />
        )
      }
    >
      <SegmentedControl
        label={t('language')}
        options={COURSES.map(value => ({
          value,
          label: t(`courses.${value}`),
        }))}
        value={course}
        onChange={setCourse}
      />
      {!progress &&
        (error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <ListSkeleton />
        ))}
      {progress && (
        <>
          <StatTiles
            stats={[
              { value: String(progress.streak), label: t('streak') },
              {
                value: `${Object.keys(progress.bestScores).length}/${
                  lessons.length
                }`,
                label: t('lessons'),
              },
              { value: String(progress.wordCount), label: t('words') },
            ]}
          />
          {dueWords.length > 0 && (
            <RowGroup>
              <ListRow
                title={t('review')}
                subtitle={t('dueWords', { count: dueWords.length })}
                leading={
                  <IconCircle icon={Repeat} color={CATEGORY_COLORS.learning} />
                }
                hasChevron
                onPress={startReview}
              />
            </RowGroup>
          )}
          <Section title={t('lessons')}>
            <LessonPath
              lessons={lessons}
              bestScores={progress.bestScores}
              nextLesson={nextLesson}
              onOpen={openLesson}
            />
          </Section>
          <Text variant="secondary" tone="muted" className="px-1">
            {t('credit')}
          </Text>
        </>
      )}
    </MiniAppScreen>
  );
}
