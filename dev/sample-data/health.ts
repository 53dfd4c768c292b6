import { PDFDocument } from '@cantoo/pdf-lib';
import times from 'lodash-es/times';
import { addDays, toLocalInstant } from '@/lib/dates';
import { meditationSessions } from '@/mini-apps/fitness/meditation-guide/schema';
import { stepDays } from '@/mini-apps/fitness/pedometer/schema';
import { sleepLogs } from '@/mini-apps/fitness/sleep-optimizer/schema';
import { meals } from '@/mini-apps/health/calorie-tracker/schema';
import { vitals } from '@/mini-apps/health/health-tracker/schema';
import { journalEntries } from '@/mini-apps/health/journal/schema';
import {
  addRecord,
  listRecords,
} from '@/mini-apps/health/medical-records/repository';
import { medicalRecords } from '@/mini-apps/health/medical-records/schema';
import { drinks } from '@/mini-apps/health/water-tracker/schema';
import { insertRows, type SeedContext, type Seeder } from './seeder';

const MINUTE_MS = 60_000;
const JOURNAL_TEXT = 'A long walk after work cleared my head.';

async function addLabResults(
  context: SeedContext,
  dates: string[],
): Promise<void> {
  const document = await PDFDocument.create();
  document.addPage().drawText('Lab result', { x: 60, y: 760 });
  const bytes = await document.save();
  for (const date of dates) {
    const file = await context.services.fileSystem.writeTemporaryFile(
      'lab.pdf',
      'application/pdf',
      bytes,
    );
    await addRecord(context, { title: 'Lab result', date }, file);
  }
}

/** One month of daily data, or ten years. */
export const seedHealth: Seeder = async context => {
  const { database, size, today } = context;
  const days = times(size === 'large' ? 3650 : 30, index => {
    const date = addDays(today, -index);
    // `variation` goes irregularly from 0 to 4.
    return {
      id: `${size}-${index}`,
      date,
      at: toLocalInstant(date, '07:00').getTime(),
      variation: (index * index + index * 2 + Math.floor(index / 3) + 3) % 5,
      index,
    };
  });
  await insertRows(
    database,
    drinks,
    days.map(({ id, date, at, variation }) => ({
      id,
      date,
      at,
      amountMl: 750 + variation * 330,
    })),
  );
  await insertRows(
    database,
    stepDays,
    days.slice(7).map(({ date, variation }) => ({
      date,
      steps: 5000 + variation * 1700,
      goal: 10_000,
    })),
  );
  await insertRows(
    database,
    sleepLogs,
    days.map(({ id, date, at, variation }) => ({
      id,
      date,
      wakeAt: at,
      bedAt: at - (390 + variation * 28) * MINUTE_MS,
      quality: variation + 1,
    })),
  );
  await insertRows(
    database,
    vitals,
    days.map(({ id, at, variation, index }) => ({
      id,
      at,
      type: 'weight' as const,
      unit: 'kg',
      value: (71 + (index % 60) * 0.06 + variation * 0.1).toFixed(1),
    })),
  );
  await insertRows(
    database,
    journalEntries,
    days.map(({ id, date, at, variation }) => ({
      id,
      date,
      createdAt: at,
      mood: Math.min(5, variation + 2),
      text: JOURNAL_TEXT,
      needsHelp: false,
      searchText: JOURNAL_TEXT.toLowerCase(),
    })),
  );
  await insertRows(
    database,
    meditationSessions,
    days.map(({ id, date, at, variation }) => ({
      id,
      date,
      practiceId: 'breath' as const,
      startedAt: at,
      endsAt: at + (5 + variation * 2) * MINUTE_MS,
      isFinished: true,
    })),
  );
  await insertRows(
    database,
    meals,
    days.map(({ id, date, at, variation }) => {
      const nutrition = {
        kcal: 1010 + variation * 200,
        protein: 62,
        carb: 170,
        fat: 41,
      };
      return {
        id,
        date,
        createdAt: at,
        title: 'Pasta with salad',
        items: [{ name: 'Pasta with salad', ...nutrition }],
        ...nutrition,
      };
    }),
  );
  if (size === 'large') {
    // Rows without a file, for the benchmark only.
    await insertRows(
      database,
      medicalRecords,
      days.map(({ id, date }) => ({
        id,
        date,
        title: 'Lab result',
        searchText: 'lab result',
        fileKey: id,
        fileName: 'lab.pdf',
        mimeType: 'application/pdf',
        encryptionKey: '',
      })),
    );
  } else if ((await listRecords(database, '', 1)).length === 0) {
    await addLabResults(
      context,
      days.map(day => day.date),
    );
  }
};
