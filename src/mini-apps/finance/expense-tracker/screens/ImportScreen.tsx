import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import React from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { EncodingPicker } from '@/features/csv-import/EncodingPicker';
import { TaskProgress } from '@/features/csv-import/TaskProgress';
import { useCsvFile } from '@/features/csv-import/use-csv-file';
import { useFormatters } from '@/i18n/translations';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { ImportPreview } from '../import/ImportPreview';
import { useTranslate } from '../import/locales';
import type { ExpenseScreenProps } from '../routes';

export function ImportScreen({
  navigation,
}: ExpenseScreenProps<'ExpenseImport'>): React.JSX.Element {
  const t = useTranslate();
  const { formatBytes } = useFormatters();
  const { file, errorMessage, task, pickFile, setEncoding, closeFile } =
    useCsvFile();
  const errorBanner = errorMessage && (
    <Banner tone="danger" message={errorMessage} />
  );

  if (!file) {
    return (
      <Screen
        title={t('title')}
        footer={
          task.progress === null ? (
            <Button label={t('chooseFile')} onPress={pickFile} />
          ) : (
            <TaskProgress
              label={t('reading')}
              progress={task.progress}
              onCancel={task.cancelTask}
            />
          )
        }
      >
        {errorBanner}
        <EmptyState
          icon={FileSpreadsheet}
          color={CATEGORY_COLORS.finance}
          title={t('introTitle')}
          message={t('intro')}
        />
      </Screen>
    );
  }

  const header = (
    <>
      {errorBanner}
      <RowGroup>
        <ListRow
          leading={
            <IconCircle
              icon={FileSpreadsheet}
              color={CATEGORY_COLORS.finance}
            />
          }
          title={file.source.name}
          subtitle={formatBytes(file.source.sizeBytes)}
          control={
            <Button variant="plain" label={t('otherFile')} onPress={pickFile} />
          }
        />
      </RowGroup>
      <EncodingPicker file={file} onChange={setEncoding} />
    </>
  );
  return file.rows ? (
    <ImportPreview
      rows={file.rows}
      header={header}
      onCancelReading={closeFile}
      onImported={month => navigation.popTo('ExpenseList', { month })}
    />
  ) : (
    <Screen title={t('title')}>{header}</Screen>
  );
}
