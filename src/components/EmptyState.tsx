import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import React from 'react';
import { View } from 'react-native';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { getErrorDetails } from '@/lib/errors';
import { CATEGORY_COLORS, withOpacity } from '@/theme/tokens';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  color: string;
  title: string;
  message?: string;
  /** Buttons. */
  children?: React.ReactNode;
}

export function EmptyState({
  icon,
  color,
  title,
  message,
  children,
}: EmptyStateProps): React.JSX.Element {
  const haloStyle = { backgroundColor: withOpacity(color, 0.09) };
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View className="mb-3 rounded-full p-[18px]" style={haloStyle}>
        <View className="rounded-full p-[22px]" style={haloStyle}>
          <IconTile icon={icon} color={color} size={66} />
        </View>
      </View>
      <Text role="heading" variant="subtitle" className="text-center">
        {title}
      </Text>
      {!!message && (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      )}
      {children && <View className="mt-4 min-w-[200px] gap-1">{children}</View>}
    </View>
  );
}

export function NoMatchesState(): React.JSX.Element {
  const t = useCommonTranslate();
  return (
    <EmptyState
      icon={SearchX}
      color={CATEGORY_COLORS.developer}
      title={t('noMatches')}
      message={t('noMatchesHint')}
    />
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({
  error,
  onRetry,
}: ErrorStateProps): React.JSX.Element {
  const t = useCommonTranslate();
  const { code } = getErrorDetails(error);
  const isOffline = code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : TriangleAlert}
      color={isOffline ? CATEGORY_COLORS.developer : CATEGORY_COLORS.media}
      title={isOffline ? t('errors.offline') : t('somethingWentWrong')}
      message={
        isOffline || code === 'unknown' ? undefined : describeError(error)
      }
    >
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
