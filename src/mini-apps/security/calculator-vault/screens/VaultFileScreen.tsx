import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import React, { useEffect, useRef, useState } from 'react';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useShowError, useShowToast } from '@/components/Toast';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { getErrorDetails } from '@/lib/errors';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { FilePreview } from '../components/FilePreview';
import { useTranslate } from '../locales';
import { decryptToTemporaryFile, deleteFile } from '../repository';
import { useVault, type VaultRoutes } from '../vault-context';

export function VaultFileScreen({
  navigation,
  route,
}: NativeStackScreenProps<VaultRoutes, 'VaultFile'>): React.JSX.Element | null {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatBytes, formatDate } = useFormatters();
  const { fileSystem, sharing } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();
  const { vault, query } = useVault();
  const [isBusy, setIsBusy] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const plaintextCopy = useRef<Promise<LocalFile>>(undefined);

  // On Android the receiving app reads the copy after the share sheet has closed, so it lasts until this screen closes.
  useEffect(
    () => () => {
      plaintextCopy.current?.then(
        copy => fileSystem.deleteTemporaryFile(copy),
        () => undefined,
      );
      plaintextCopy.current = undefined;
    },
    [fileSystem],
  );

  const file = query.data?.find(({ id }) => id === route.params.id);
  if (!file) {
    return null;
  }

  const saveCopy = async (): Promise<void> => {
    setIsBusy(true);
    try {
      plaintextCopy.current ??= decryptToTemporaryFile(vault, file);
      const copy = await plaintextCopy.current.catch(error => {
        plaintextCopy.current = undefined;
        throw error;
      });
      // The vault may have locked during the decryption.
      if (plaintextCopy.current !== undefined) {
        await sharing.shareFiles([copy]);
      }
    } catch (error) {
      showToast({
        message:
          getErrorDetails(error).code === 'cannot_decrypt'
            ? t('damaged')
            : describeError(error),
      });
    }
    setIsBusy(false);
  };

  return (
    <Screen
      title={file.name || t('unreadable')}
      actions={
        <IconButton
          icon={Trash}
          tone="danger"
          label={tCommon('delete')}
          onPress={() => setIsDeleting(true)}
        />
      }
      footer={
        <>
          <Text
            variant="secondary"
            tone="muted"
            className="text-center"
          >{`${formatBytes(file.sizeBytes)} · ${formatDate(
            toCalendarDate(new Date(file.addedAt)),
            'medium',
          )}`}</Text>
          <Button
            icon={Share}
            label={t('saveCopy')}
            isBusy={isBusy}
            onPress={saveCopy}
          />
        </>
      }
    >
      <FilePreview file={file} />
      <ConfirmSheet
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={tCommon('delete')}
        isOpen={isDeleting}
        onConfirm={() =>
          deleteFile(vault, file)
            .then(navigation.goBack, showError)
            .finally(query.refetch)
        }
        onClose={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
