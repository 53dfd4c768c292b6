import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import FileInput from 'lucide-react-native/icons/file-input';
import FileLock from 'lucide-react-native/icons/file-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import React, { useState } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/AddButton';
import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chips';
import { EmptyState, NoMatchesState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { useShowToast } from '@/components/Toast';
import { DeviceOnlyNotice } from '@/features/app-lock/DeviceOnlyNotice';
import {
  MAX_IMPORT_BYTES,
  readImportText,
} from '@/features/app-lock/read-import-text';
import { useDependencies } from '@/features/app-lock/use-unlocked-query';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { isArchive, readArchive } from '@/features/file-encryption/archive';
import { PassphraseSheet } from '@/features/file-encryption/PassphraseSheet';
import { matchesQuery } from '@/lib/text';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { CATEGORY_COLORS } from '@/theme/tokens';
import {
  ARCHIVE_TYPE,
  type PasswordRoutes,
  useCredentials,
} from '../credentials-context';
import { describeCredentialError } from '../describe-error';
import { useTranslate } from '../locales';
import { type ParsedExport, parseExport } from '../parse-export';
import {
  getDisplayName,
  type ListedCredential,
  partitionDuplicates,
} from '../repository';
import type { CredentialInput } from '../schema';

const IS_NOTICE_DISMISSED = {
  key: 'password-manager.isNoticeDismissed',
  defaultValue: false,
};
const FILTERS = {
  all: () => true,
  weak: (row: ListedCredential) => row.isWeak,
  reused: (row: ListedCredential) => row.isReused,
};

export function CredentialListScreen({
  navigation,
}: NativeStackScreenProps<
  PasswordRoutes,
  'CredentialList'
>): React.JSX.Element {
  const t = useTranslate();
  const services = useServices();
  const dependencies = useDependencies();
  const showToast = useShowToast();
  const { query, setPendingImport } = useCredentials();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');
  const [archiveFile, setArchiveFile] = useState<LocalFile>();
  const rows = query.data ?? [];

  const openPreview = async (parsed: ParsedExport): Promise<void> => {
    const { unique, duplicates } = await partitionDuplicates(
      dependencies,
      parsed.credentials,
    );
    setPendingImport({
      ...parsed,
      credentials: unique,
      skipped: [
        ...parsed.skipped,
        ...duplicates.map(login => ({
          name: getDisplayName(login),
          reason: 'duplicate' as const,
        })),
      ],
    });
    navigation.navigate('CredentialImport');
  };
  const pickImportFile = async (): Promise<void> => {
    const [file] = await services.filePicker.pickFiles({
      maxBytes: MAX_IMPORT_BYTES,
    });
    if (file && (await isArchive(services, file))) {
      setArchiveFile(file);
    } else if (file) {
      await openPreview(
        parseExport(await readImportText(services.fileSystem, file)),
      );
    }
  };
  const openArchive = async (
    file: LocalFile,
    passphrase: string,
  ): Promise<void> => {
    const { content } = await readArchive<CredentialInput[]>(services, file, {
      type: ARCHIVE_TYPE,
      passphrase,
    });
    await openPreview({
      credentials: content,
      skipped: [],
      hasHtmlEntities: false,
    });
  };

  const openForm = (): void => navigation.navigate('CredentialForm', {});
  const importAction = {
    label: t('import'),
    onPress: () =>
      pickImportFile().catch(error =>
        showToast({ message: describeCredentialError(error) }),
      ),
  };
  const exportAction = {
    label: t('export'),
    icon: FileLock,
    onPress: () => navigation.navigate('CredentialExport'),
  };

  const renderRow = (row: ListedCredential): React.JSX.Element => (
    <ListRow
      title={getDisplayName(row)}
      subtitle={row.username}
      leading={<Avatar name={getDisplayName(row)} />}
      trailing={
        (row.isWeak || row.isReused) && (
          <Badge
            tone={row.isWeak ? 'danger' : 'warning'}
            label={t(row.isWeak ? 'weak' : 'reused')}
          />
        )
      }
      hasChevron
      onPress={() => navigation.navigate('Credential', { id: row.id })}
    />
  );

  return (
    <MiniAppScreen
      isScrollable={false}
      menu={[
        { ...importAction, icon: FileInput },
        ...(rows.length > 0 ? [exportAction] : []),
      ]}
    >
      <TrackerList
        query={{
          ...query,
          data: query.data?.filter(
            row =>
              FILTERS[filter](row) &&
              matchesQuery(
                `${row.title} ${row.site} ${row.username}`,
                searchText,
              ),
          ),
        }}
        renderRow={renderRow}
        header={
          <View className="gap-2.5 pb-2">
            <DeviceOnlyNotice
              message={t('notice')}
              isDismissed={IS_NOTICE_DISMISSED}
            />
            {rows.length > 0 && (
              <>
                <SearchField
                  label={t('search')}
                  value={searchText}
                  onChange={setSearchText}
                />
                <ChipGroup
                  label={t('filter')}
                  options={(['all', 'weak', 'reused'] as const).map(value => ({
                    value,
                    label: `${t(value)} ${rows.filter(FILTERS[value]).length}`,
                  }))}
                  value={filter}
                  onChange={setFilter}
                />
              </>
            )}
          </View>
        }
        emptyState={
          rows.length > 0 ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon={KeyRound}
              color={CATEGORY_COLORS.security}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            >
              <Button label={t('add')} onPress={openForm} />
              <Button variant="plain" {...importAction} />
            </EmptyState>
          )
        }
      />
      {rows.length > 0 && <AddButton onPress={openForm} />}
      {archiveFile && (
        <PassphraseSheet
          mode="import"
          onSubmit={passphrase => openArchive(archiveFile, passphrase)}
          onClose={() => setArchiveFile(undefined)}
        />
      )}
    </MiniAppScreen>
  );
}
