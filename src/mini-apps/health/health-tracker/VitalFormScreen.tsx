import moment from 'moment';
import React from 'react';
import { Controller, useForm } from 'react-hook-form';
import { RowGroup } from '@/components/Card';
import { DateRow, TimeRow } from '@/components/DateTimeRows';
import { FormTextField } from '@/components/TextField';
import { useFormatters } from '@/i18n/translations';
import { toCalendarDate, toLocalInstant } from '@/lib/dates';
import { getDecimalMark, parseDecimal } from '@/lib/decimal';
import { useServices } from '@/services/services-context';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { api } from './api';
import { useTranslate } from './locales';
import type { VitalScreenProps } from './routes';
import { getPlausibleRange, VITAL_KINDS } from './vitals';

const PART_NAMES = ['first', 'second'] as const;

export function VitalFormScreen({
  route,
}: VitalScreenProps<'VitalForm'>): React.JSX.Element {
  const { type, unit, vital } = route.params;
  const t = useTranslate();
  const { locale, formatNumber } = useFormatters();
  const { clock, cryptography } = useServices();
  const [saveVital] = api.useSaveVitalMutation();
  const deleteVital = useDeleteWithUndo(
    api.useDeleteVitalMutation()[0],
    saveVital,
  );
  const partNames = PART_NAMES.slice(0, VITAL_KINDS[type].ranges.length);
  const [first = '', second = ''] =
    vital?.value.replace(/\./g, getDecimalMark(locale)).split('/') ?? [];
  const instant = moment(vital?.at ?? clock.getNow());
  const defaultValues = {
    first,
    second,
    date: toCalendarDate(instant.toDate()),
    time: instant.format('HH:mm'),
  };
  const form = useForm({ defaultValues });
  const { control } = form;

  const validatePart = (text: string, partIndex: number): string | true => {
    const [min, max] = getPlausibleRange(type, unit, partIndex);
    const value = Number(parseDecimal(text, locale) ?? NaN);
    if (!(value >= min && value <= max)) {
      return t('implausible', {
        min: formatNumber(min, 1),
        max: formatNumber(max, 1),
        unit,
      });
    }
    return (
      partIndex === 0 ||
      value < Number(parseDecimal(form.getValues('first'), locale)) ||
      t('diastolicTooHigh')
    );
  };

  const saveValues = (values: typeof defaultValues): Promise<unknown> => {
    const value = partNames
      .map(name => parseDecimal(values[name], locale))
      .join('/');
    // The current seconds keep two readings of one minute in order.
    const at =
      toLocalInstant(values.date, values.time).getTime() +
      (instant.valueOf() % 60_000);
    return saveVital({
      id: vital?.id ?? cryptography.generateUuid(),
      type,
      unit,
      value,
      at,
    }).unwrap();
  };

  return (
    <FormScreen
      title={t(`types.${type}`)}
      form={form}
      onSave={saveValues}
      onDelete={vital && (() => deleteVital(vital))}
    >
      {partNames.map((name, index) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          rules={{ validate: text => validatePart(text, index) }}
          label={`${t(
            type === 'bp' ? `pressure.${name}` : `types.${type}`,
          )} (${unit})`}
          inputMode="decimal"
          maxLength={8}
          autoFocus={index === 0 && !vital}
        />
      ))}
      <RowGroup>
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateRow
              label={t('date')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="time"
          render={({ field }) => (
            <TimeRow
              label={t('time')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </FormScreen>
  );
}
