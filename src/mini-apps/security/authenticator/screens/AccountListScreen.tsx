import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import FileInput from 'lucide-react-native/icons/file-input';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React, { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { AddButton } from '@/components/AddButton';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import {
  EmptyState,
  ErrorState,
  NoMatchesState,
} from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { ListSkeleton } from '@/components/Skeleton';
import { useShowToast } from '@/components/Toast';
import {
  MAX_IMPORT_BYTES,
  readImportText,
} from '@/features/app-lock/read-import-text';
import { useDependencies } from '@/features/app-lock/use-unlocked-query';
import { useOnOpen } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useCommonTranslate } from '@/i18n/common';
import { matchesQuery } from '@/lib/text';
import { useServices } from '@/services/services-context';
import { useNow } from '@/services/use-now';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { type AuthenticatorRoutes, useAccounts } from '../accounts-context';
import { AccountCard } from '../components/AccountCard';
import { describeAccountError } from '../describe-error';
import { useTranslate } from '../locales';
import {
  type ParsedAccounts,
  parseExportFile,
  parseLink,
} from '../parse-accounts';
import { updateAccount } from '../repository';

const TICK_INTERVAL_MS = 500;

export function AccountListScreen({
  navigation,
}: NativeStackScreenProps<
  AuthenticatorRoutes,
  'AccountList'
>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { filePicker, fileSystem } = useServices();
  const dependencies = useDependencies();
  const showToast = useShowToast();
  const now = useNow(TICK_INTERVAL_MS);
  const { query, refetchRows, setPendingImport } = useAccounts();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [isEditing, setIsEditing] = useState(false);

  const showError = (error: unknown): void =>
    showToast({ message: describeAccountError(error) });
  const openPreview = (parsed: ParsedAccounts): void => {
    setPendingImport(parsed);
    navigation.navigate('AccountImport');
  };
  const importFile = async (): Promise<void> => {
    const [file] = await filePicker.pickFiles({ maxBytes: MAX_IMPORT_BYTES });
    if (file) {
      openPreview(parseExportFile(await readImportText(fileSystem, file)));
    }
  };
  useOnOpen(
    ({ content }) =>
      content?.type === 'otpauth' &&
      Promise.resolve(content.uri).then(parseLink).then(openPreview, showError),
  );

  const importAction = {
    label: t('importFile'),
    icon: FileInput,
    onPress: () => importFile().catch(showError),
  };
  const addActions = [
    {
      label: t('scan'),
      icon: ScanLine,
      onPress: () => navigation.navigate('AccountScan'),
    },
    {
      label: t('enterKey'),
      icon: KeyboardIcon,
      onPress: () => navigation.navigate('AccountForm'),
    },
    importAction,
  ];

  const renderContent = (): React.JSX.Element => {
    if (!query.data) {
      return (
        <View className="grow px-4">
          {query.error ? (
            <ErrorState error={query.error} onRetry={query.refetch} />
          ) : (
            <ListSkeleton />
          )}
        </View>
      );
    }
    if (query.data.length === 0) {
      return (
        <ScrollView contentContainerClassName="grow px-4">
          <Banner tone="warning" message={t('recoveryNotice')} />
          <EmptyState
            icon={ShieldCheck}
            color={CATEGORY_COLORS.security}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          >
            <Button label={t('addAccount')} onPress={() => setIsAdding(true)} />
          </EmptyState>
        </ScrollView>
      );
    }
    return (
      <>
        <View className="px-4 pb-3">
          <SearchField
            label={t('search')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
        <FlashList
          data={query.data.filter(({ issuer, label }) =>
            matchesQuery(`${issuer} ${label}`, searchText),
          )}
          keyExtractor={({ id }) => id}
          renderItem={({ item: { secret, ...account } }) => (
            <AccountCard
              account={account}
              secret={secret}
              now={now}
              isEditing={isEditing}
              onEdit={() => navigation.navigate('AccountEdit', { account })}
              onNextCode={() =>
                updateAccount(dependencies, account.id, {
                  counter: account.counter! + 1,
                }).then(refetchRows, showError)
              }
            />
          )}
          ListEmptyComponent={<NoMatchesState />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
        <AddButton onPress={() => setIsAdding(true)} />
      </>
    );
  };

  return (
    <MiniAppScreen
      isScrollable={false}
      actions={
        isEditing && (
          <Button
            variant="inline"
            label={tCommon('done')}
            onPress={() => setIsEditing(false)}
          />
        )
      }
      menu={
        query.data?.length
          ? [
              {
                label: t('editAccounts'),
                icon: Pencil,
                onPress: () => setIsEditing(true),
              },
              importAction,
            ]
          : [importAction]
      }
    >
      {renderContent()}
      <ActionSheet
        title={t('addAccount')}
        actions={addActions}
        isOpen={isAdding}
        onClose={() => setIsAdding(false)}
      />
    </MiniAppScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 96 },
});
