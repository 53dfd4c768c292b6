/** The questions and choices of the import preview. */
import React from 'react';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { type SelectOption, SelectRow } from '@/components/SelectSheet';
import { SwitchRow } from '@/components/SwitchRow';
import { useCurrencyOptions } from '@/features/rates/CurrencyPicker';
import { useFormatters } from '@/i18n/translations';
import { isBlankRow } from '@/lib/csv';
import { useTranslate } from './locales';
import type { FormatDetection, StatementFormat } from './read-statement';
import { parseStatementDate } from './statement-dates';
import {
  COLUMN_ROLES,
  type ColumnRole,
  hasRequiredColumns,
} from './statement-layout';
import type { ImportOptions } from './use-statement-preview';

type FormatKey = keyof StatementFormat;

const FORMAT_KEYS: FormatKey[] = ['dateOrder', 'decimalMark', 'spendingSign'];
const MAX_COLUMN_COUNT = 200;

interface SettingsProps {
  detection: FormatDetection;
  options: ImportOptions;
  onChange(options: ImportOptions): void;
}

function useFormatChoices({
  examples,
}: FormatDetection): Record<FormatKey, SelectOption<string>[]> {
  const t = useTranslate();
  const { formatDate } = useFormatters();
  return {
    dateOrder: (['dayFirst', 'monthFirst'] as const).map(order => {
      const date = parseStatementDate(examples.dateOrder ?? '', order);
      return {
        value: order,
        label: t(order),
        subtitle: date ? formatDate(date) : undefined,
      };
    }),
    decimalMark: [
      { value: '.', label: t('point') },
      { value: ',', label: t('comma') },
    ],
    spendingSign: (['negative', 'positive'] as const).map(sign => ({
      value: sign,
      label: t(sign),
    })),
  };
}

function setFormat(
  options: ImportOptions,
  key: FormatKey,
  value: string,
): ImportOptions {
  return { ...options, format: { ...options.format, [key]: value } };
}

/** The first thing that the file leaves open, with its answers. */
export function ImportQuestion({
  detection,
  options,
  onChange,
}: SettingsProps): React.JSX.Element | null {
  const t = useTranslate();
  const choices = useFormatChoices(detection);
  if (!hasRequiredColumns(options.layout.columns)) {
    return <Banner tone="warning" message={t('chooseColumns')} />;
  }
  const openKey = FORMAT_KEYS.find(key => !detection.format[key]);
  return openKey ? (
    <>
      <Banner
        tone="warning"
        message={t(`questions.${openKey}`, {
          example: detection.examples[openKey] ?? '',
        })}
      />
      <RowGroup>
        {choices[openKey].map(({ value, label, subtitle }) => (
          <ListRow
            key={value}
            title={label}
            trailing={subtitle}
            hasChevron
            onPress={() => onChange(setFormat(options, openKey, value))}
          />
        ))}
      </RowGroup>
    </>
  ) : null;
}

export function FormatSection({
  detection,
  options,
  onChange,
}: SettingsProps): React.JSX.Element {
  const t = useTranslate();
  const choices = useFormatChoices(detection);
  const currencyOptions = useCurrencyOptions();
  return (
    <Section title={t('format')}>
      <RowGroup>
        {FORMAT_KEYS.filter(
          key => detection.examples[key] && detection.format[key],
        ).map(key => (
          <SelectRow
            key={key}
            label={t(`formats.${key}`)}
            options={choices[key]}
            value={detection.format[key]!}
            onChange={value => onChange(setFormat(options, key, value))}
          />
        ))}
        {options.layout.columns.currency === undefined && (
          <SelectRow
            label={t('defaultCurrency')}
            options={currencyOptions}
            value={options.currency}
            onChange={currency => onChange({ ...options, currency })}
          />
        )}
        <SwitchRow
          title={t('includeCredits')}
          subtitle={t('includeCreditsHint')}
          value={options.includesCredits}
          onChange={includesCredits =>
            onChange({ ...options, includesCredits })
          }
        />
      </RowGroup>
    </Section>
  );
}

export function ColumnSection({
  rows,
  options,
  onChange,
}: Omit<SettingsProps, 'detection'> & { rows: string[][] }): React.JSX.Element {
  const t = useTranslate();
  const { layout } = options;
  const sampleRows = rows
    .slice(layout.firstDataIndex, layout.firstDataIndex + 50)
    .filter(cells => !isBlankRow(cells));
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(layout.header.length, ...sampleRows.map(cells => cells.length)),
  );
  const columnOptions = [
    { value: '', label: t('noColumn') },
    ...Array.from({ length: columnCount }, (_, index) => ({
      value: String(index),
      label:
        layout.header[index]?.trim() ||
        t('columnNumber', { number: index + 1 }),
      subtitle: sampleRows.find(cells => cells[index])?.[index],
    })),
  ];

  const setColumn = (role: ColumnRole, value: string): void => {
    const columns = {
      ...layout.columns,
      [role]: value === '' ? undefined : Number(value),
    };
    // A statement has either one amount column or a debit and a credit column.
    if (value !== '' && role === 'amount') {
      columns.debit = columns.credit = undefined;
    } else if (value !== '' && (role === 'debit' || role === 'credit')) {
      columns.amount = undefined;
    }
    onChange({ ...options, layout: { ...layout, columns } });
  };

  return (
    <Section title={t('columns')}>
      <RowGroup>
        {COLUMN_ROLES.map(role => (
          <SelectRow
            key={role}
            label={t(`roles.${role}`)}
            options={columnOptions}
            value={String(layout.columns[role] ?? '')}
            onChange={value => setColumn(role, value)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
