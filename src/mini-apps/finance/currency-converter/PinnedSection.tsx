import xor from 'lodash-es/xor';
import React, { useState } from 'react';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { getCurrencyName } from '@/features/rates/currencies';
import { CurrencyFlag, CurrencySheet } from '@/features/rates/CurrencyPicker';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters, useLanguage } from '@/i18n/translations';
import { type Preference, usePreference } from '@/store/preferences';
import { useTranslate } from './locales';

const PINNED_CURRENCIES: Preference<string[]> = {
  key: 'currency-converter.pinned',
  defaultValue: ['GBP', 'JPY', 'INR'],
};

interface PinnedSectionProps {
  currencies: string[];
  convertTo(currency: string): number | null;
  onSelect(currency: string): void;
}

export function PinnedSection({
  currencies,
  convertTo,
  onSelect,
}: PinnedSectionProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const language = useLanguage();
  const { formatMoney } = useFormatters();
  const [pinned, setPinned] = usePreference(PINNED_CURRENCIES);
  const [isEditing, setIsEditing] = useState(false);
  const availablePinned = pinned.filter(currency =>
    currencies.includes(currency),
  );
  return (
    <Section
      title={t('pinned')}
      trailing={
        <Button
          variant="inline"
          label={tCommon('edit')}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      {availablePinned.length === 0 ? (
        <Card>
          <Text tone="muted">{t('noPinned')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {availablePinned.map(currency => {
            const minorUnits = convertTo(currency);
            return (
              <ListRow
                key={currency}
                leading={<CurrencyFlag currency={currency} />}
                title={currency}
                subtitle={getCurrencyName(currency, language)}
                trailing={
                  <Text weight="semibold" isNumeric>
                    {minorUnits === null
                      ? '–'
                      : formatMoney(minorUnits, currency)}
                  </Text>
                }
                onPress={() => onSelect(currency)}
              />
            );
          })}
        </RowGroup>
      )}
      {isEditing && (
        <CurrencySheet
          title={t('pinnedCurrencies')}
          currencies={currencies}
          value={pinned}
          onSelect={currency => setPinned(xor(pinned, [currency]))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
