import moment from 'moment';
import React from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { RowGroup } from '@/components/Card';
import { DateRow, TimeRow } from '@/components/DateTimeRows';
import { FieldError } from '@/components/Field';
import { Text } from '@/components/Text';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { RatingPicker } from '@/templates/tracker/RatingPicker';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { api } from './api';
import { useTranslate } from './locales';
import type { SleepScreenProps } from './routes';
import { buildNight, countMinutes, formatMinutes } from './sleep';

export function SleepFormScreen({
  route,
}: SleepScreenProps<'SleepForm'>): React.JSX.Element {
  const { log, previousLog } = route.params;
  const t = useTranslate();
  const { cryptography } = useServices();
  const today = useToday();
  const [saveLog] = api.useSaveSleepLogMutation();
  const deleteLog = useDeleteWithUndo(
    api.useDeleteSleepLogMutation()[0],
    saveLog,
  );
  const timesSource = log ?? previousLog;
  const form = useForm({
    defaultValues: {
      date: log?.date ?? today,
      bedTime: timesSource
        ? moment(timesSource.bedAt).format('HH:mm')
        : '23:00',
      wakeTime: timesSource
        ? moment(timesSource.wakeAt).format('HH:mm')
        : '07:00',
      quality: log?.quality ?? 3,
    },
  });
  const { control } = form;
  const [date, bedTime, wakeTime] = useWatch({
    control,
    name: ['date', 'bedTime', 'wakeTime'],
  });
  const night = buildNight(date, bedTime, wakeTime);

  return (
    <FormScreen
      title={t(log ? 'edit' : 'new')}
      form={form}
      onSave={({ quality }) =>
        saveLog({
          id: log?.id ?? cryptography.generateUuid(),
          ...night,
          quality,
        }).unwrap()
      }
      onDelete={log && (() => deleteLog(log))}
    >
      <Text variant="figure" className="py-4 text-center">
        {formatMinutes(countMinutes(night))}
      </Text>
      <RowGroup>
        <Controller
          control={control}
          name="bedTime"
          render={({ field }) => (
            <TimeRow
              label={t('bedTime')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="wakeTime"
          rules={{
            validate: (time, values) =>
              time !== values.bedTime || t('sameTimes'),
          }}
          render={({ field }) => (
            <TimeRow
              label={t('wakeTime')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateRow
              label={t('wakeDate')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <FieldError message={form.formState.errors.wakeTime?.message} />
      <Controller
        control={control}
        name="quality"
        render={({ field }) => (
          <RatingPicker
            label={t('quality')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormScreen>
  );
}
