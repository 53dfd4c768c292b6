import Share from 'lucide-react-native/icons/share';
import FileLock from 'lucide-react-native/icons/file-lock';
import React, { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useShowError } from '@/components/Toast';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';
import { PassphraseSheet } from './PassphraseSheet';

interface ArchiveExportProps {
  createArchive(passphrase: string): Promise<LocalFile>;
}

/** The screen that asks for a passphrase and then offers the archive for saving. */
export function ArchiveExport({
  createArchive,
}: ArchiveExportProps): React.JSX.Element {
  const t = useTranslate();
  const { sharing } = useServices();
  const showError = useShowError();
  const [file, setFile] = useState<LocalFile>();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Screen title={t('export.submit')}>
      <EmptyState
        icon={FileLock}
        color={CATEGORY_COLORS.security}
        title={t(file ? 'readyTitle' : 'introTitle')}
        message={t(file ? 'readyMessage' : 'introMessage')}
      >
        {file ? (
          <Button
            icon={Share}
            label={t('saveFile')}
            onPress={() => sharing.shareFiles([file]).catch(showError)}
          />
        ) : (
          <Button label={t('export.title')} onPress={() => setIsAsking(true)} />
        )}
      </EmptyState>
      {isAsking && (
        <PassphraseSheet
          mode="export"
          onSubmit={passphrase => createArchive(passphrase).then(setFile)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}
