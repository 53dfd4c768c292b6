import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import React from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { DateRow } from '@/components/DateTimeRows';
import { FieldError } from '@/components/Field';
import { FormTextField } from '@/components/TextField';
import type { LocalFile } from '@/services/files';
import { useToday } from '@/services/use-today';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { api } from './api';
import { useTranslate } from './locales';
import type { RecordScreenProps } from './routes';

export function RecordFormScreen({
  route,
}: RecordScreenProps<'RecordForm'>): React.JSX.Element {
  const { record } = route.params;
  const t = useTranslate();
  const today = useToday();
  const [saveRecord] = api.useSaveMedicalRecordMutation();
  const form = useForm({
    defaultValues: {
      title: record?.title ?? '',
      date: record?.date ?? today,
      file: null as LocalFile | null,
    },
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(record ? 'edit' : 'new')}
      form={form}
      onSave={({ title, date, file }) =>
        saveRecord({
          details: { title: title.trim(), date },
          source: record?.id ?? file!,
        }).unwrap()
      }
    >
      {!record && (
        <Controller
          control={control}
          name="file"
          rules={{ required: t('fileRequired') }}
          render={({ field, fieldState }) => (
            <>
              <AttachmentField
                kind="scan"
                value={field.value}
                onChange={field.onChange}
              />
              <FieldError message={fieldState.error?.message} />
            </>
          )}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        rules={{ validate: text => text.trim() !== '' || t('titleRequired') }}
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        maxLength={200}
      />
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
      </RowGroup>
      <Banner icon={ShieldCheckIcon} message={t('encrypted')} />
    </FormScreen>
  );
}
