import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import React, { Suspense, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import { getHttpsHost } from '@/lib/web-address';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';
import type { DealScreenProps } from './routes';

export function BrowserScreen({
  route,
}: DealScreenProps<'Browser'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const {
    sharing,
    views: { WebPage },
  } = useServices();
  const showError = useShowError();
  const [request, setRequest] = useState({ url: route.params.url, id: 0 });
  const [currentUrl, setCurrentUrl] = useState(request.url);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const host = getHttpsHost(currentUrl);

  const loadUrl = (url: string): void => {
    if (getHttpsHost(url)) {
      setRequest({ url, id: request.id + 1 });
      setCurrentUrl(url);
      setProgress(0);
      setHasFailed(false);
    }
  };

  if (!host) {
    return (
      <Screen leading="close">
        <EmptyState
          icon={Lock}
          color={CATEGORY_COLORS.media}
          title={t('insecure')}
          message={t('insecureMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('offer')}
      leading="close"
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={RotateCw}
            label={t('reload')}
            onPress={() => loadUrl(currentUrl)}
          />
          <IconButton
            icon={ExternalLink}
            label={t('openExternally')}
            onPress={() => sharing.openUrl(currentUrl).catch(showError)}
          />
        </>
      }
    >
      <View className="mx-4 mb-2 flex-row items-center justify-center gap-2 rounded-control bg-card px-3 py-2">
        <Icon icon={Lock} size={14} />
        {/* A long host wraps: its end is the part that identifies the site. */}
        <Text variant="label" className="shrink">
          {host}
        </Text>
      </View>
      <View
        className="h-0.5 bg-primary"
        style={{ width: `${progress < 1 && !hasFailed ? progress * 100 : 0}%` }}
      />
      {hasFailed ? (
        <EmptyState
          icon={Unplug}
          color={CATEGORY_COLORS.developer}
          title={t('pageFailed')}
          message={t('pageFailedMessage')}
        >
          <Button
            label={tCommon('retry')}
            onPress={() => loadUrl(currentUrl)}
          />
        </EmptyState>
      ) : (
        <Suspense>
          <WebPage
            key={request.id}
            url={request.url}
            onNavigate={url => url !== 'about:blank' && setCurrentUrl(url)}
            onOpenWindow={loadUrl}
            onProgress={setProgress}
            onError={() => setHasFailed(true)}
          />
        </Suspense>
      )}
    </Screen>
  );
}
