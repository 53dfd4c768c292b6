import type { LucideIcon } from 'lucide-react-native';
import FileIcon from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import React, { useCallback } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { useUnlockedQuery } from '@/features/app-lock/use-unlocked-query';
import { useFormatters } from '@/i18n/translations';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from '../locales';
import { readThumbnail, type VaultFile } from '../repository';
import { useVault } from '../vault-context';

const ICONS: [string, LucideIcon][] = [
  ['image/', ImageIcon],
  ['video/', Film],
  ['audio/', Music],
  ['text/', FileText],
  ['application/pdf', FileText],
];

export function getFileIcon(mimeType: string): LucideIcon {
  return ICONS.find(([prefix]) => mimeType.startsWith(prefix))?.[1] ?? FileIcon;
}

interface FileTileProps {
  file: VaultFile;
  onPress(): void;
}

export function FileTile({ file, onPress }: FileTileProps): React.JSX.Element {
  const t = useTranslate();
  const { formatBytes } = useFormatters();
  const { vault } = useVault();
  const { hasThumbnail, localPath } = file;
  // A data URI keeps the picture out of the image cache on disk.
  const loadThumbnail = useCallback(
    async () =>
      hasThumbnail
        ? `data:image/jpeg;base64,${(
            await readThumbnail(vault, localPath)
          ).toString('base64')}`
        : undefined,
    [vault, hasThumbnail, localPath],
  );
  const { data: uri } = useUnlockedQuery(loadThumbnail);
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="px-1 pb-3 active:opacity-60"
    >
      <View
        aria-hidden
        className="aspect-square items-center justify-center overflow-hidden rounded-card bg-card"
      >
        {uri ? (
          <Image source={{ uri }} style={StyleSheet.absoluteFill} />
        ) : (
          <IconCircle
            icon={getFileIcon(file.mimeType)}
            color={CATEGORY_COLORS.security}
            size={52}
          />
        )}
      </View>
      <Text
        variant="secondary"
        weight="medium"
        numberOfLines={1}
        ellipsizeMode="middle"
        className="px-1 pt-1.5"
      >
        {file.name || t('unreadable')}
      </Text>
      <Text variant="caption" weight="regular" tone="muted" className="px-1">
        {formatBytes(file.sizeBytes)}
      </Text>
    </Pressable>
  );
}
