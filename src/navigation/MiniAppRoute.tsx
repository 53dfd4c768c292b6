/** The access check and the error boundary around each mini-app. */
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React, { useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useLoaded } from '@/components/use-loaded';
import { AppLock } from '@/features/app-lock/AppLock';
import { useIsProtected } from '@/features/app-lock/optional-lock';
import {
  getMiniAppColor,
  OpenMiniAppContext,
  useMiniApp,
} from '@/features/catalog/catalog-context';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import type { RootScreenProps } from '@/features/catalog/routes';
import { useCanOpenMiniApp } from '@/features/catalog/use-access';
import { useCommonTranslate } from '@/i18n/common';
import { useLanguage } from '@/i18n/translations';
import { Paywall } from '@/screens/paywall/PaywallScreen';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';

interface MiniAppProps {
  manifest: MiniAppManifest;
}

function LoadedMiniApp({ manifest }: MiniAppProps): React.ReactNode {
  const MiniApp = useLoaded(manifest.loadScreen);
  return MiniApp && <MiniApp />;
}

function GuardedMiniApp({ manifest }: MiniAppProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const language = useLanguage();
  const { crashReporter } = useServices();
  const canOpen = useCanOpenMiniApp(manifest.id);
  // Once open, a mini-app stays open: a plan that ends must not discard typed text.
  const [wasOpened, setWasOpened] = useState(canOpen);
  if (canOpen && !wasOpened) {
    setWasOpened(true);
  }
  if (!wasOpened) {
    return <Paywall miniApp={manifest} />;
  }
  return (
    <ErrorBoundary
      onError={error => crashReporter.reportError(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen title={manifest.name[language]}>
          <EmptyState
            icon={TriangleAlert}
            color={getMiniAppColor(manifest)}
            title={t('crashTitle')}
            message={t('crashMessage')}
          >
            <Button label={tCommon('retry')} onPress={resetErrorBoundary} />
          </EmptyState>
        </Screen>
      )}
    >
      <LoadedMiniApp manifest={manifest} />
    </ErrorBoundary>
  );
}

export function MiniAppRoute({
  route,
}: RootScreenProps<'MiniApp'>): React.JSX.Element {
  const t = useTranslate();
  const manifest = useMiniApp(route.params.id);
  const { recordId } = route.params;
  const openMiniApp = useMemo(
    () => manifest && { manifest, recordId },
    [manifest, recordId],
  );
  const isProtected = useIsProtected(route.params.id);
  if (!openMiniApp) {
    return (
      <Screen>
        <EmptyState
          icon={SearchX}
          color={CATEGORY_COLORS.developer}
          title={t('unknownTitle')}
          message={t('unknownMessage')}
        />
      </Screen>
    );
  }
  const content = <GuardedMiniApp manifest={openMiniApp.manifest} />;
  // The lock also covers the Paywall, which offers an export.
  return (
    <OpenMiniAppContext.Provider value={openMiniApp}>
      {isProtected ? <AppLock>{content}</AppLock> : content}
    </OpenMiniAppContext.Provider>
  );
}
