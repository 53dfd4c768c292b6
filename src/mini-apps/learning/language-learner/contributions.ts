import type {
  ExportSource,
  TodayEntry,
  TodaySource,
} from '@/features/catalog/contributions';
import { COURSES } from './course';
import { translate } from './locales';
import { getCourseProgress } from './repository';
import { quizResults } from './schema';

export const todaySource: TodaySource = {
  async listEntries({ database, today }) {
    const entries: TodayEntry[] = [];
    for (const course of COURSES) {
      const { dueWordIds } = await getCourseProgress(database, course, today);
      if (dueWordIds.length > 0) {
        entries.push({
          id: course,
          recordId: course,
          section: 'due',
          title: translate(`courses.${course}`),
          subtitle: translate('dueWords', { count: dueWordIds.length }),
        });
      }
    }
    return entries;
  },
};

export const exportSource: ExportSource = {
  hasRecords: async ({ database }) =>
    (await database.select().from(quizResults).limit(1)).length > 0,
  async listTables({ database }) {
    const rows = (await database.select().from(quizResults)).map(result => [
      result.date,
      result.course,
      result.lessonId ?? 'review',
      String(result.scorePercent),
    ]);
    return [
      {
        name: 'language-quizzes',
        rows: [['Date', 'Language', 'Lesson', 'Score'], ...rows],
      },
    ];
  },
};
