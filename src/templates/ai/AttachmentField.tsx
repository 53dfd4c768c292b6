import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import X from 'lucide-react-native/icons/x';
import React, { useState } from 'react';
import { ActionSheet } from '@/components/ActionSheet';
import { RowGroup } from '@/components/Card';
import { FieldError } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { AppError, getErrorDetails } from '@/lib/errors';
import { PermissionBanner } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { MAX_UPLOAD_BYTES } from './job-requests';
import { useTranslate } from './locales';

const MIME_TYPES = {
  document: [
    'application/pdf',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'text/plain',
    'image/jpeg',
    'image/png',
  ],
  photo: ['image/jpeg', 'image/png', 'image/webp'],
  scan: ['application/pdf', 'image/jpeg', 'image/png'],
  audio: ['audio/*'],
};

interface AttachmentFieldProps {
  kind?: keyof typeof MIME_TYPES;
  value: LocalFile | null;
  onChange(file: LocalFile | null): void;
}

export function AttachmentField({
  kind = 'document',
  value,
  onChange,
}: AttachmentFieldProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatBytes } = useFormatters();
  const { filePicker } = useServices();
  const camera = usePermission('camera');
  const [isChoosing, setIsChoosing] = useState(false);
  const [isCameraRefused, setIsCameraRefused] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  const attachFile = async (
    pickFile: () => Promise<LocalFile | null | undefined>,
  ): Promise<void> => {
    setErrorMessage(undefined);
    setIsCameraRefused(false);
    try {
      const file = await pickFile();
      if (file && file.sizeBytes > MAX_UPLOAD_BYTES) {
        throw new AppError('file_too_large');
      }
      onChange(file ?? value);
    } catch (error) {
      setErrorMessage(
        getErrorDetails(error).code === 'file_too_large'
          ? t('errors.file_too_large')
          : describeError(error),
      );
    }
  };

  const pickDocument = async (): Promise<LocalFile | undefined> =>
    (
      await filePicker.pickFiles({
        mimeTypes: MIME_TYPES[kind],
        maxBytes: MAX_UPLOAD_BYTES,
      })
    )[0];

  const takePhoto = async (): Promise<LocalFile | null> => {
    const isGranted = await camera.requestPermission();
    setIsCameraRefused(!isGranted);
    return isGranted ? filePicker.takePhoto() : null;
  };

  return (
    <>
      <RowGroup>
        {value ? (
          <ListRow
            leading={
              <IconCircle
                icon={
                  value.mimeType.startsWith('image/') ? ImageIcon : FileText
                }
                color={CATEGORY_COLORS.ai}
              />
            }
            title={value.name}
            subtitle={formatBytes(value.sizeBytes)}
            control={
              <IconButton
                icon={X}
                tone="muted"
                label={tCommon('remove')}
                onPress={() => onChange(null)}
              />
            }
          />
        ) : (
          <ListRow
            icon={Paperclip}
            title={t(`attach.${kind}`)}
            titleTone="link"
            trailing={
              <Text variant="secondary" tone="muted">
                {t('attachLimit')}
              </Text>
            }
            onPress={() =>
              kind === 'audio' ? attachFile(pickDocument) : setIsChoosing(true)
            }
          />
        )}
      </RowGroup>
      <FieldError message={errorMessage} />
      {isCameraRefused && (
        <PermissionBanner name="camera" status={camera.status} />
      )}
      <ActionSheet
        title={t(`attach.${kind}`)}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        actions={[
          {
            label: t('chooseFile'),
            icon: FileText,
            onPress: () => attachFile(pickDocument),
          },
          {
            label: t('choosePhoto'),
            icon: ImageIcon,
            onPress: () => attachFile(filePicker.pickPhoto),
          },
          {
            label: t('takePhoto'),
            icon: Camera,
            onPress: () => attachFile(takePhoto),
          },
        ]}
      />
    </>
  );
}
