import Check from 'lucide-react-native/icons/check';
import FileIcon from 'lucide-react-native/icons/file';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { FileActionBar } from '@/features/send-to/FileActionBar';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { getErrorDetails } from '@/lib/errors';
import type { LocalFile } from '@/services/files';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';
import { en } from './locales/en';
import type { FileHeader, ReceivedFile } from './protocols/file-header';

export interface OutgoingFile {
  file: LocalFile;
  header: FileHeader;
}

interface FileCardProps {
  file: LocalFile;
  sha256?: string;
  control?: React.ReactNode;
}

export function FileCard({
  file,
  sha256,
  control,
}: FileCardProps): React.JSX.Element {
  const t = useTranslate();
  const { formatBytes } = useFormatters();
  return (
    <RowGroup>
      <ListRow
        leading={
          <IconCircle icon={FileIcon} color={CATEGORY_COLORS.utilities} />
        }
        title={file.name}
        subtitle={formatBytes(file.sizeBytes)}
        control={control}
      />
      {sha256 && (
        <Card className="gap-1">
          <Text variant="secondary" tone="muted">
            {t('checksum')}
          </Text>
          <Text variant="code" selectable>
            {sha256}
          </Text>
        </Card>
      )}
    </RowGroup>
  );
}

interface TransferErrorProps {
  error: unknown;
  onRetry(): void;
}

export function TransferError({
  error,
  onRetry,
}: TransferErrorProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { code } = getErrorDetails(error);
  const key = code in en.errors ? (code as keyof typeof en.errors) : undefined;
  return (
    <EmptyState
      icon={TriangleAlert}
      color={CATEGORY_COLORS.utilities}
      title={key ? t(`errors.${key}.title`) : tCommon('somethingWentWrong')}
      message={key ? t(`errors.${key}.message`) : describeError(error)}
    >
      <Button label={tCommon('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface TransferDoneProps extends ReceivedFile {
  direction: 'sent' | 'received';
}

export function TransferDone({
  direction,
  file,
  sha256,
}: TransferDoneProps): React.JSX.Element {
  const t = useTranslate();
  return (
    <>
      <EmptyState
        icon={Check}
        color={CATEGORY_COLORS.utilities}
        title={t(`${direction}.title`)}
        message={t(`${direction}.message`)}
      />
      <FileCard file={file} sha256={sha256} />
      {direction === 'received' && <FileActionBar file={file} />}
    </>
  );
}
