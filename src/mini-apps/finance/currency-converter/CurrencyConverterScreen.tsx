import WifiOff from 'lucide-react-native/icons/wifi-off';
import React from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/Skeleton';
import {
  getMiniAppColor,
  useCurrentMiniApp,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useRates } from '@/features/rates/use-rates';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { useToday } from '@/services/use-today';
import { useIsOnline } from '@/store/connectivity';
import { Converter } from './Converter';
import { useTranslate } from './locales';

export function CurrencyConverterScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatDate } = useFormatters();
  const miniApp = useCurrentMiniApp();
  const today = useToday();
  const isOnline = useIsOnline();
  const { rates, isLoading, error, refreshRates } = useRates();

  if (!rates) {
    return (
      <MiniAppScreen>
        {isLoading || (isOnline && !error) ? (
          <ListSkeleton />
        ) : (
          <EmptyState
            icon={isOnline ? miniApp.icon : WifiOff}
            color={getMiniAppColor(miniApp)}
            title={t('noRatesTitle')}
            message={isOnline ? describeError(error) : t('noRatesOffline')}
          >
            {isOnline && (
              <Button label={tCommon('retry')} onPress={refreshRates} />
            )}
          </EmptyState>
        )}
      </MiniAppScreen>
    );
  }

  const date = formatDate(
    rates.date,
    rates.date.startsWith(today.slice(0, 4)) ? 'long' : 'medium',
  );
  return (
    <MiniAppScreen>
      {!isOnline && <Banner icon={WifiOff} message={t('offline', { date })} />}
      {isOnline && !!error && (
        <Banner
          tone="warning"
          message={t('refreshFailed', { date })}
          action={{ label: tCommon('retry'), onPress: refreshRates }}
        />
      )}
      <Converter
        rates={rates}
        dateLabel={isOnline && !error ? t('ratesFrom', { date }) : undefined}
      />
    </MiniAppScreen>
  );
}
