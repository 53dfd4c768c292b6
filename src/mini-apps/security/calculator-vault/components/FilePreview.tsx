import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React, { useCallback } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useUnlockedQuery } from '@/features/app-lock/use-unlocked-query';
import { useCommonTranslate } from '@/i18n/common';
import { decodeUtf8 } from '@/lib/text';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from '../locales';
import { readContent, type Vault, type VaultFile } from '../repository';
import { useVault } from '../vault-context';
import { getFileIcon } from './FileTile';

const MAX_TEXT_BYTES = 100_000;

/** Decrypts into memory only. */
async function loadPreview(
  vault: Vault,
  file: VaultFile,
): Promise<{ imageUri?: string; text?: string | null }> {
  if (file.hasThumbnail) {
    return {
      imageUri: `data:${file.mimeType};base64,${(
        await readContent(vault, file)
      ).toString('base64')}`,
    };
  }
  const isText =
    file.mimeType.startsWith('text/') && file.sizeBytes <= MAX_TEXT_BYTES;
  return isText ? { text: decodeUtf8(await readContent(vault, file)) } : {};
}

interface FilePreviewProps {
  file: VaultFile;
}

export function FilePreview({ file }: FilePreviewProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { vault } = useVault();
  const { data, error } = useUnlockedQuery(
    useCallback(() => loadPreview(vault, file), [vault, file]),
  );
  if (error) {
    return (
      <EmptyState
        icon={TriangleAlert}
        color={CATEGORY_COLORS.security}
        title={t('unreadable')}
        message={t('damaged')}
      />
    );
  }
  if (!data) {
    return (
      <ActivityIndicator aria-label={tCommon('loading')} className="grow" />
    );
  }
  if (data.imageUri) {
    return (
      <View className="min-h-[240px] grow">
        <Image
          source={{ uri: data.imageUri }}
          alt={file.name}
          accessibilityLabel={file.name}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  return data.text ? (
    <Card className="grow">
      <Text>{data.text}</Text>
    </Card>
  ) : (
    <EmptyState
      icon={getFileIcon(file.mimeType)}
      color={CATEGORY_COLORS.security}
      title={t('noPreview')}
      message={t('noPreviewMessage')}
    />
  );
}
