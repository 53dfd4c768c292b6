import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import React from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Icon } from '@/components/Icon';
import { Text, type Tone } from '@/components/Text';
import { useRootNavigation } from '@/features/catalog/routes';
import { useSession } from '@/features/session/session-slice';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { useIsOnline } from '@/store/connectivity';
import { useAppDispatch, useAppSelector } from '@/store/store';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from '../locales';
import type { NoteCounts } from '../repository';
import { selectSyncState, syncNotes } from '../sync/sync-slice';

interface SyncStatusProps {
  counts: NoteCounts;
}

export function SyncStatus({ counts }: SyncStatusProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatNumber } = useFormatters();
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { status } = useSession();
  const isOnline = useIsOnline();
  const { isRunning, progress, error } = useAppSelector(selectSyncState);
  const isLongSync = !!progress && progress.doneCount < progress.totalCount;

  const describeState = (): [LucideIcon, Tone, string] => {
    if (status !== 'active') {
      return [
        CloudOff,
        'muted',
        status === 'guest' ? t('sync.guest') : tCommon('errors.unauthorized'),
      ];
    }
    if (!isOnline) {
      return [
        CloudOff,
        'muted',
        counts.unsent > 0
          ? t('sync.offline', { count: counts.unsent })
          : tCommon('errors.offline'),
      ];
    }
    if (isRunning) {
      return [
        RefreshCw,
        'muted',
        isLongSync
          ? t('sync.progress', {
              done: formatNumber(progress.doneCount),
              total: formatNumber(progress.totalCount),
            })
          : t('sync.running'),
      ];
    }
    if (error) {
      return [CloudAlert, 'warning', describeError(error)];
    }
    if (counts.rejected > 0) {
      return [
        CloudAlert,
        'warning',
        t('sync.rejected', { count: counts.rejected }),
      ];
    }
    return counts.unsent > 0
      ? [CloudUpload, 'muted', t('sync.waiting', { count: counts.unsent })]
      : [CloudCheck, 'success', t('sync.done')];
  };
  const [icon, tone, message] = describeState();

  return (
    <View className="px-1">
      <View className="min-h-[44px] flex-row items-center gap-2">
        <Icon icon={icon} size={18} tone={tone} />
        <Text
          variant="secondary"
          tone={tone === 'warning' ? tone : 'muted'}
          isNumeric
          className="flex-1"
        >
          {message}
        </Text>
        {status !== 'active' && (
          <Button
            variant="inline"
            label={tCommon('signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {status === 'active' && isOnline && (
          <Button
            variant="inline"
            label={t('sync.now')}
            isDisabled={isRunning}
            onPress={() => dispatch(syncNotes())}
          />
        )}
      </View>
      {isLongSync && (
        <ProgressBar
          percent={(progress.doneCount / progress.totalCount) * 100}
          color={CATEGORY_COLORS.productivity}
          label={t('sync.running')}
        />
      )}
    </View>
  );
}
