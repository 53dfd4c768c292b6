import { useEffect, useState } from 'react';
import { type Task, useTask } from '@/features/csv-import/use-task';
import { useCountNewExpensesMutation } from './import-api';
import {
  detectFormat,
  type FormatDetection,
  isCompleteFormat,
  readStatement,
  type Statement,
  type StatementFormat,
} from './read-statement';
import { hasRequiredColumns, type StatementLayout } from './statement-layout';

export interface ImportOptions {
  layout: StatementLayout;
  /** The user's answers, which override what was detected. */
  format: Partial<StatementFormat>;
  currency: string;
  includesCredits: boolean;
}

export interface StatementPreview extends FormatDetection {
  /** Missing while a column or a format is still to be chosen. */
  statement?: Statement & { newCount: number };
}

/** Reads `rows` again whenever `options` changes. `preview` is the last finished reading. */
export function useStatementPreview(
  rows: string[][],
  options: ImportOptions,
): { preview?: StatementPreview; error: unknown; task: Task } {
  const task = useTask();
  const { runTask } = task;
  const [countNewExpenses] = useCountNewExpensesMutation();
  const [{ preview, error }, setResult] = useState<{
    preview?: StatementPreview;
    error?: unknown;
  }>({});

  useEffect(() => {
    const { layout, currency, includesCredits } = options;
    runTask(async ({ signal, onProgress }) => {
      const detection = await detectFormat(rows, layout, {
        signal,
        onProgress: fraction => onProgress?.(fraction / 2),
      });
      const format = { ...detection.format, ...options.format };
      const newPreview: StatementPreview = { ...detection, format };
      if (hasRequiredColumns(layout.columns) && isCompleteFormat(format)) {
        const statement = await readStatement(rows, layout, format, currency, {
          signal,
          onProgress: fraction => onProgress?.((1 + fraction) / 2),
        });
        const entries = statement.entries.filter(
          entry => includesCredits || entry.amountMinor > 0,
        );
        newPreview.statement = {
          ...statement,
          entries,
          newCount: await countNewExpenses(() => entries).unwrap(),
        };
      }
      if (!signal?.aborted) {
        setResult({ preview: newPreview });
      }
    }).catch(newError => setResult({ error: newError }));
  }, [rows, options, runTask, countNewExpenses]);

  return { preview, error, task };
}
