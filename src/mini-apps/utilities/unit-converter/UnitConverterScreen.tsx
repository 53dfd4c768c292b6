import CopyIcon from 'lucide-react-native/icons/copy';
import DiffIcon from 'lucide-react-native/icons/diff';
import React, { useState } from 'react';
import { View } from 'react-native';
import { Card, RowGroup } from '@/components/Card';
import { ChipGroup } from '@/components/Chips';
import { FieldError } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useCopyText } from '@/features/send-to/use-copy-text';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { getDecimalMark, parseDecimal } from '@/lib/decimal';
import { type Preference, usePreference } from '@/store/preferences';
import { convertToAllUnits } from './convert-units';
import { useTranslate } from './locales';
import { type Quantity, UNITS } from './units';

const SELECTION: Preference<{ quantity: Quantity; unitIndex: number }> = {
  key: 'unit-converter.selection',
  defaultValue: { quantity: 'length', unitIndex: 0 },
};

export function UnitConverterScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { locale } = useFormatters();
  const copyText = useCopyText();
  const [{ quantity, unitIndex }, setSelection] = usePreference(SELECTION);
  const [text, setText] = useState('1');
  const units = UNITS[quantity];
  const isNegative = text.startsWith('-');
  const magnitude = parseDecimal(text.replace(/^-/, '') || '0', locale);
  const values =
    magnitude === null
      ? undefined
      : convertToAllUnits(
          (isNegative ? '-' : '') + magnitude,
          quantity,
          unitIndex,
        );
  const quantityOptions = (Object.keys(UNITS) as Quantity[]).map(value => ({
    value,
    label: t(`quantities.${value}`),
  }));

  return (
    <MiniAppScreen>
      <ChipGroup
        label={t('quantity')}
        options={quantityOptions}
        value={quantity}
        onChange={newQuantity =>
          setSelection({ quantity: newQuantity, unitIndex: 0 })
        }
      />
      <Card className="gap-1">
        <Text variant="secondary" tone="muted">
          {t(`units.${units[unitIndex].name}`)}
        </Text>
        <View className="flex-row items-center gap-2">
          <TextInput
            aria-label={t('value')}
            value={text}
            onChangeText={setText}
            placeholder="0"
            inputMode="decimal"
            maxLength={24}
            selectTextOnFocus
            className="min-h-[52px] flex-1 text-[34px] font-bold"
          />
          {/* The decimal keypad of iOS has no minus key. */}
          {quantity === 'temperature' && (
            <IconButton
              icon={DiffIcon}
              label={t('toggleSign')}
              onPress={() => setText(isNegative ? text.slice(1) : `-${text}`)}
            />
          )}
          <Text variant="subtitle" tone="link">
            {units[unitIndex].symbol}
          </Text>
        </View>
        <FieldError message={values ? undefined : t('invalid')} />
      </Card>
      <Section title={t('allUnits')} trailing={t('hint')}>
        <RowGroup role="radiogroup" aria-label={t('allUnits')}>
          {units.map(({ name, symbol }, index) => {
            const valueText =
              values?.[index].replace('.', getDecimalMark(locale)) ?? '–';
            return (
              <ListRow
                key={name}
                role="radio"
                aria-checked={index === unitIndex}
                title={`${valueText} ${symbol}`}
                titleTone={index === unitIndex ? 'link' : undefined}
                subtitle={t(`units.${name}`)}
                onPress={() => setSelection({ quantity, unitIndex: index })}
                control={
                  <IconButton
                    icon={CopyIcon}
                    tone="muted"
                    label={`${tCommon('copy')}: ${symbol}`}
                    isDisabled={!values}
                    onPress={() => copyText(valueText)}
                  />
                }
              />
            );
          })}
        </RowGroup>
      </Section>
    </MiniAppScreen>
  );
}
