import Coins from 'lucide-react-native/icons/coins';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import React, { useEffect, useState } from 'react';
import { AddButton } from '@/components/AddButton';
import { Banner } from '@/components/Banner';
import {
  useCurrentMiniApp,
  useOnOpen,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { CurrencySheet } from '@/features/rates/CurrencyPicker';
import { useRates } from '@/features/rates/use-rates';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';
import { useNow } from '@/services/use-now';
import { useToday } from '@/services/use-today';
import { useIsOnline } from '@/store/connectivity';
import { type Preference, usePreference } from '@/store/preferences';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { investmentApi } from '../api';
import { AllocationCard } from '../components/AllocationCard';
import { PositionRow } from '../components/PositionRow';
import { ValueCard } from '../components/ValueCard';
import { useDeleteHolding } from '../hooks/use-delete-holding';
import { usePriceRefresh } from '../hooks/use-price-refresh';
import { useTranslate } from '../locales';
import type { InvestmentScreenProps } from '../routes';
import type { Holding } from '../schema';
import { computePortfolio } from '../valuation';

const TOTAL_CURRENCY: Preference<string | null> = {
  key: 'investment-tracker.currency',
  defaultValue: null,
};
const CLOCK_INTERVAL_MS = 30_000;

export function PortfolioScreen({
  navigation,
}: InvestmentScreenProps<'Portfolio'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { localization } = useServices();
  const now = useNow(CLOCK_INTERVAL_MS).getTime();
  const today = useToday();
  const isOnline = useIsOnline();
  const deleteHolding = useDeleteHolding();
  const exportAction = useExportAction(useCurrentMiniApp());
  const [chosenCurrency, setCurrency] = usePreference(TOTAL_CURRENCY);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const [listHoldings] = investmentApi.useLazyListHoldingsQuery();
  const [saveSnapshot] = investmentApi.useSavePortfolioSnapshotMutation();
  const query = investmentApi.useListHoldingsQuery();
  const holdings = query.data ?? [];
  const currency = chosenCurrency ?? localization.getCurrency();
  const { rates } = useRates(
    holdings.some(
      holding =>
        holding.currency !== currency ||
        (holding.priceCurrency ?? currency) !== currency,
    ),
  );
  const { isRefreshing, error, refreshAll } = usePriceRefresh(holdings, now);
  const portfolio = computePortfolio(holdings, currency, rates);

  // A total that lacks a priced holding, for want of a rate, would draw a false dip.
  const isComplete = portfolio.positions.every(
    position => position.converted || !position.lastPrice,
  );
  const { valueMinor } = portfolio;
  useEffect(() => {
    if (isComplete && valueMinor > 0) {
      saveSnapshot({ date: today, valueMinor, currency });
    }
  }, [isComplete, valueMinor, currency, today, saveSnapshot]);

  const openForm = (holding?: Holding): void =>
    navigation.navigate('HoldingForm', { holding });

  useOnOpen(async ({ recordId }) => {
    const holding =
      recordId &&
      (await listHoldings()).data?.find(({ id }) => id === recordId);
    if (holding) {
      openForm(holding);
    }
  });

  if (query.data?.length === 0) {
    return (
      <MiniAppScreen>
        <TrackerEmptyState message={t('emptyMessage')} onAdd={openForm} />
      </MiniAppScreen>
    );
  }

  const menu = [
    { label: t('refreshPrices'), icon: RefreshCw, onPress: refreshAll },
    {
      label: t('totalCurrency'),
      icon: Coins,
      onPress: () => setIsChoosingCurrency(true),
    },
    exportAction,
  ];
  return (
    <MiniAppScreen isScrollable={false} menu={menu}>
      <TrackerList
        query={{ ...query, data: query.data && portfolio.positions }}
        header={
          query.data && (
            <>
              {!isOnline && <Banner icon={WifiOff} message={t('offline')} />}
              {isOnline && !!error && (
                <Banner
                  tone="warning"
                  message={t('refreshFailed', { cause: describeError(error) })}
                  action={{ label: tCommon('retry'), onPress: refreshAll }}
                />
              )}
              <ValueCard portfolio={portfolio} rates={rates} />
              <AllocationCard portfolio={portfolio} />
            </>
          )
        }
        getSection={() => ({
          title: t('holdings'),
          trailing: isRefreshing ? t('updating') : undefined,
        })}
        renderRow={position => (
          <PositionRow
            position={position}
            now={now}
            onPress={() => openForm(position)}
            onDelete={() => deleteHolding(position)}
          />
        )}
        emptyState={
          <TrackerEmptyState message={t('emptyMessage')} onAdd={openForm} />
        }
      />
      <AddButton onPress={openForm} />
      {isChoosingCurrency && (
        <CurrencySheet
          title={t('totalCurrency')}
          value={currency}
          onSelect={setCurrency}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </MiniAppScreen>
  );
}
