import FileTextIcon from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import React, { useState } from 'react';
import { AddButton } from '@/components/AddButton';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { NoMatchesState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { SearchField } from '@/components/SearchField';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { useShowError } from '@/components/Toast';
import { useLockAction } from '@/features/app-lock/optional-lock';
import { useCurrentMiniApp } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { api } from './api';
import { useTranslate } from './locales';
import type { RecordScreenProps } from './routes';
import type { MedicalRecord } from './schema';

export function RecordListScreen({
  navigation,
}: RecordScreenProps<'RecordList'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatDate } = useFormatters();
  const showError = useShowError();
  const [query, setQuery] = useState('');
  const [recordToDelete, setRecordToDelete] = useState<MedicalRecord>();
  const records = api.useListMedicalRecordsInfiniteQuery(query);
  const [removeRecord] = api.useDeleteMedicalRecordMutation();
  const isEmpty = query === '' && records.currentData?.pages[0].length === 0;
  const openForm = (): void => navigation.navigate('RecordForm', {});
  return (
    <MiniAppScreen
      isScrollable={false}
      menu={[useExportAction(useCurrentMiniApp()), useLockAction()]}
    >
      <TrackerList
        query={records}
        header={
          !isEmpty && (
            <SearchField
              label={t('search')}
              value={query}
              onChange={setQuery}
            />
          )
        }
        getSection={({ date }) => ({ title: date.slice(0, 4) })}
        renderRow={record => (
          <SwipeToDeleteRow
            leading={
              <IconCircle
                icon={
                  record.mimeType === 'application/pdf'
                    ? FileTextIcon
                    : ImageIcon
                }
                color={CATEGORY_COLORS.health}
              />
            }
            title={record.title}
            subtitle={formatDate(record.date)}
            hasChevron
            onPress={() => navigation.navigate('RecordView', { record })}
            onDelete={() => setRecordToDelete(record)}
          />
        )}
        emptyState={
          query ? (
            <NoMatchesState />
          ) : (
            <TrackerEmptyState message={t('empty')} onAdd={openForm} />
          )
        }
      />
      {!isEmpty && <AddButton onPress={openForm} />}
      {recordToDelete && (
        <ConfirmSheet
          isOpen
          title={recordToDelete.title}
          message={t('deleteMessage')}
          confirmLabel={tCommon('delete')}
          onConfirm={() =>
            removeRecord(recordToDelete).unwrap().catch(showError)
          }
          onClose={() => setRecordToDelete(undefined)}
        />
      )}
    </MiniAppScreen>
  );
}
