import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import React, { useEffect } from 'react';
import { ImportPreview } from '@/features/app-lock/ImportPreview';
import { useDependencies } from '@/features/app-lock/use-unlocked-query';
import { type PasswordRoutes, useCredentials } from '../credentials-context';
import { useTranslate } from '../locales';
import {
  addCredentials,
  getDisplayName,
  partitionDuplicates,
} from '../repository';

export function CredentialImportScreen({
  navigation,
}: NativeStackScreenProps<
  PasswordRoutes,
  'CredentialImport'
>): React.JSX.Element | null {
  const t = useTranslate();
  const dependencies = useDependencies();
  const { query, pendingImport, setPendingImport } = useCredentials();
  useEffect(() => () => setPendingImport(), [setPendingImport]);
  if (!pendingImport) {
    return null;
  }

  const runImport = async (): Promise<void> => {
    // A retry after a failure must not add the first logins twice.
    const { unique } = await partitionDuplicates(
      dependencies,
      pendingImport.credentials,
    );
    await addCredentials(dependencies, unique).finally(query.refetch);
  };
  return (
    <ImportPreview
      accepted={pendingImport.credentials.map(login => ({
        title: getDisplayName(login),
        subtitle: login.username,
      }))}
      skipped={pendingImport.skipped.map(({ rowNumber, name, reason }) => ({
        title: [rowNumber && t('row', { number: rowNumber }), name]
          .filter(Boolean)
          .join(' · '),
        subtitle: t(`skipReasons.${reason}`),
      }))}
      warning={pendingImport.hasHtmlEntities ? t('entityWarning') : undefined}
      onImport={runImport}
      onClose={navigation.goBack}
    />
  );
}
