import React, { useState } from 'react';
import { LockScreen } from '@/features/app-lock/LockScreen';
import { useDependencies } from '@/features/app-lock/use-unlocked-query';
import { writeArchive } from '@/features/file-encryption/archive';
import { ArchiveExport } from '@/features/file-encryption/ArchiveExport';
import type { LocalFile } from '@/services/files';
import { ARCHIVE_TYPE } from '../credentials-context';
import { useTranslate } from '../locales';
import { readAllCredentials } from '../repository';

export function CredentialExportScreen(): React.JSX.Element {
  const t = useTranslate();
  const dependencies = useDependencies();
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const createArchive = async (passphrase: string): Promise<LocalFile> =>
    writeArchive(
      dependencies.services,
      { name: 'passwords.sundry', type: ARCHIVE_TYPE, passphrase },
      { content: await readAllCredentials(dependencies), entries: [] },
    );
  return isAuthenticated ? (
    <ArchiveExport createArchive={createArchive} />
  ) : (
    <LockScreen
      title={t('exportTitle')}
      onUnlock={() => setIsAuthenticated(true)}
    />
  );
}
