import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import FileInput from 'lucide-react-native/icons/file-input';
import FileLock from 'lucide-react-native/icons/file-lock';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, MenuButton } from '@/components/ActionSheet';
import { AddButton } from '@/components/AddButton';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { useShowError, useShowToast } from '@/components/Toast';
import { DeviceOnlyNotice } from '@/features/app-lock/DeviceOnlyNotice';
import { PassphraseSheet } from '@/features/file-encryption/PassphraseSheet';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { FileTile } from '../components/FileTile';
import { useTranslate } from '../locales';
import { importFiles, importVault } from '../repository';
import { useVault, type VaultRoutes } from '../vault-context';

const IS_NOTICE_DISMISSED = {
  key: 'calculator-vault.isNoticeDismissed',
  defaultValue: false,
};

export function VaultFilesScreen({
  navigation,
}: NativeStackScreenProps<VaultRoutes, 'VaultFiles'>): React.JSX.Element {
  const t = useTranslate();
  const { filePicker } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const { vault, query, lockVault } = useVault();
  const [isAdding, setIsAdding] = useState(false);
  const [importStatus, setImportStatus] = useState<'idle' | 'busy' | 'done'>(
    'idle',
  );
  const [archiveFile, setArchiveFile] = useState<LocalFile>();
  const hasFiles = !!query.data?.length;

  const addFiles = async (files: LocalFile[]): Promise<void> => {
    if (files.length === 0) {
      return;
    }
    setImportStatus('busy');
    try {
      await importFiles(vault, files);
      setImportStatus('done');
    } catch {
      setImportStatus('idle');
      showToast({ message: t('importFailed') });
    }
    query.refetch();
  };
  const restoreArchive = async (
    file: LocalFile,
    passphrase: string,
  ): Promise<void> => {
    const count = await importVault(vault, file, passphrase).finally(
      query.refetch,
    );
    showToast({ message: t('restored', { count }) });
  };

  const addActions = [
    {
      label: t('addPhoto'),
      icon: ImageIcon,
      onPress: () =>
        filePicker
          .pickPhoto()
          .then(photo => addFiles(photo ? [photo] : []), showError),
    },
    {
      label: t('addFiles'),
      icon: FolderOpen,
      onPress: () =>
        filePicker
          .pickFiles({ allowsMultiple: true })
          .then(addFiles, showError),
    },
  ];
  const menuActions = [
    {
      label: t('changePin'),
      icon: KeyRound,
      onPress: () => navigation.navigate('VaultChangePin'),
    },
    {
      label: t('importArchive'),
      icon: FileInput,
      onPress: () =>
        filePicker
          .pickFiles()
          .then(([file]) => setArchiveFile(file), showError),
    },
    ...(hasFiles
      ? [
          {
            label: t('export'),
            icon: FileLock,
            onPress: () => navigation.navigate('VaultExport'),
          },
        ]
      : []),
  ];

  const renderPlaceholder = (): React.JSX.Element => {
    if (!query.data) {
      return query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <ListSkeleton />
      );
    }
    return (
      <EmptyState
        icon={FolderLock}
        color={CATEGORY_COLORS.security}
        title={t('emptyTitle')}
        message={t('emptyMessage')}
      >
        <Button
          label={t('add')}
          isBusy={importStatus === 'busy'}
          onPress={() => setIsAdding(true)}
        />
      </EmptyState>
    );
  };

  return (
    <Screen
      title={t('vault')}
      isScrollable={false}
      onBack={lockVault}
      actions={
        <>
          <IconButton icon={Lock} label={t('lock')} onPress={lockVault} />
          <MenuButton title={t('vault')} actions={menuActions} />
        </>
      }
    >
      <View className="gap-2 px-4 pb-3">
        {importStatus === 'idle' ? (
          <DeviceOnlyNotice
            message={t('notice')}
            isDismissed={IS_NOTICE_DISMISSED}
          />
        ) : (
          <Banner
            icon={Lock}
            message={t(
              importStatus === 'busy' ? 'encrypting' : 'originalRemains',
            )}
          />
        )}
      </View>
      <FlashList
        data={query.data}
        numColumns={3}
        keyExtractor={({ id }) => id}
        // The key keeps a recycled cell from showing another file's thumbnail.
        renderItem={({ item }) => (
          <FileTile
            key={item.id}
            file={item}
            onPress={() => navigation.navigate('VaultFile', { id: item.id })}
          />
        )}
        ListEmptyComponent={renderPlaceholder()}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {hasFiles && importStatus !== 'busy' && (
        <AddButton onPress={() => setIsAdding(true)} />
      )}
      <ActionSheet
        title={t('add')}
        actions={addActions}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
      />
      {archiveFile && (
        <PassphraseSheet
          mode="import"
          onSubmit={passphrase => restoreArchive(archiveFile, passphrase)}
          onClose={() => setArchiveFile(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 12, paddingBottom: 96 },
});
