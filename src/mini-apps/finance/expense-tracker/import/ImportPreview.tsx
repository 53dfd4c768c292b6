import maxBy from 'lodash-es/maxBy';
import React, { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { ListSkeleton } from '@/components/Skeleton';
import { StatTiles } from '@/components/StatTiles';
import { useShowError, useShowToast } from '@/components/Toast';
import { SkippedRows } from '@/features/csv-import/SkippedRows';
import { TaskProgress } from '@/features/csv-import/TaskProgress';
import { useTask } from '@/features/csv-import/use-task';
import { describeError } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { type CalendarMonth, getMonth } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { ExpenseAmount } from '../components/ExpenseAmount';
import { useLedger } from '../ledger-context';
import { useImportExpensesMutation } from './import-api';
import { ColumnSection, FormatSection, ImportQuestion } from './ImportSettings';
import { useTranslate } from './locales';
import type { StatementEntry } from './read-statement';
import { detectLayout } from './statement-layout';
import {
  type ImportOptions,
  useStatementPreview,
} from './use-statement-preview';

const PREVIEW_ENTRY_COUNT = 5;

interface ImportPreviewProps {
  rows: string[][];
  /** The file's name and encoding. */
  header: React.ReactNode;
  onCancelReading(): void;
  /** `month` is that of the newest entry. */
  onImported(month: CalendarMonth): void;
}

export function ImportPreview({
  rows,
  header,
  onCancelReading,
  onImported,
}: ImportPreviewProps): React.JSX.Element {
  const t = useTranslate();
  const { formatDate, formatNumber } = useFormatters();
  const { haptics } = useServices();
  const ledger = useLedger();
  const showToast = useShowToast();
  const showError = useShowError();
  const [options, setOptions] = useState<ImportOptions>(() => {
    const layout = detectLayout(rows);
    return {
      layout,
      format: {},
      currency: layout.currency ?? ledger.currency,
      includesCredits: true,
    };
  });
  const {
    preview,
    error,
    task: previewTask,
  } = useStatementPreview(rows, options);
  const importTask = useTask();
  const [importExpenses] = useImportExpensesMutation();
  const statement = preview?.statement;

  const startImport = async (entries: StatementEntry[]): Promise<void> => {
    const count = await importTask.runTask(control =>
      importExpenses({ getEntries: () => entries, control }).unwrap(),
    );
    if (count === undefined) {
      showToast({ message: t('cancelled') });
      return;
    }
    haptics.playFeedback('success');
    showToast({
      message: t('imported', { count, number: formatNumber(count) }),
    });
    onImported(getMonth(maxBy(entries, 'date')!.date));
  };

  const renderFooter = (): React.ReactNode => {
    if (importTask.progress !== null) {
      return (
        <TaskProgress
          label={t('importing')}
          progress={importTask.progress}
          onCancel={importTask.cancelTask}
        />
      );
    }
    if (previewTask.progress !== null) {
      return (
        <TaskProgress
          label={t('reading')}
          progress={previewTask.progress}
          onCancel={onCancelReading}
        />
      );
    }
    return (
      statement && (
        <Button
          label={
            statement.newCount > 0
              ? t('import', {
                  count: statement.newCount,
                  number: formatNumber(statement.newCount),
                })
              : t('nothingNew')
          }
          isDisabled={statement.newCount === 0}
          onPress={() => startImport(statement.entries).catch(showError)}
        />
      )
    );
  };

  const isEditable = importTask.progress === null;
  return (
    <Screen title={t('title')} footer={renderFooter()}>
      {isEditable && header}
      {!!error && <Banner tone="danger" message={describeError(error)} />}
      {!preview && !error && <ListSkeleton />}
      {preview && (
        <ImportQuestion
          detection={preview}
          options={options}
          onChange={setOptions}
        />
      )}
      {statement && (
        <>
          <StatTiles
            stats={[
              { label: t('new'), value: formatNumber(statement.newCount) },
              {
                label: t('duplicates'),
                value: formatNumber(
                  statement.entries.length - statement.newCount,
                ),
              },
              {
                label: t('skipped'),
                value: formatNumber(statement.skippedRows.length),
              },
            ]}
          />
          {statement.entries.length > 0 && (
            <Section title={t('preview')}>
              <RowGroup>
                {statement.entries
                  .slice(0, PREVIEW_ENTRY_COUNT)
                  .map((entry, index) => (
                    <ListRow
                      key={index}
                      title={entry.note || formatDate(entry.date)}
                      subtitle={entry.note && formatDate(entry.date)}
                      trailing={<ExpenseAmount {...entry} />}
                    />
                  ))}
              </RowGroup>
            </Section>
          )}
          <SkippedRows
            rows={statement.skippedRows}
            describeReason={reason => t(`reasons.${reason}`)}
          />
        </>
      )}
      {preview && isEditable && (
        <>
          {statement && (
            <FormatSection
              detection={preview}
              options={options}
              onChange={setOptions}
            />
          )}
          <ColumnSection rows={rows} options={options} onChange={setOptions} />
        </>
      )}
    </Screen>
  );
}
