import React from 'react';
import { View } from 'react-native';
import { Banner, OfflineBanner } from '@/components/Banner';
import { useCommonTranslate } from '@/i18n/common';
import { useIsOnline } from '@/store/connectivity';
import type { NoticeStatus } from '../hooks/use-purchase';
import { useTranslate } from '../locales';

const TONES = {
  scheduled: 'muted',
  cancelled: 'muted',
  nothingToRestore: 'muted',
  pending: 'warning',
  unconfirmed: 'warning',
  storeUnavailable: 'warning',
  failed: 'danger',
  otherAccount: 'danger',
  refused: 'danger',
} as const;

interface PurchaseNoticeProps {
  status: NoticeStatus | null;
  onRetry?(): void;
}

export function PurchaseNotice({
  status,
  onRetry,
}: PurchaseNoticeProps): React.JSX.Element | null {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const isOnline = useIsOnline();
  // Someone who has paid must read that, even if the connection has just dropped.
  if (!isOnline && status !== 'unconfirmed') {
    return <OfflineBanner />;
  }
  return (
    status && (
      <View aria-live="polite">
        <Banner
          tone={TONES[status]}
          message={t(`status.${status}`)}
          action={
            onRetry && isOnline
              ? { label: tCommon('retry'), onPress: onRetry }
              : undefined
          }
        />
      </View>
    )
  );
}
