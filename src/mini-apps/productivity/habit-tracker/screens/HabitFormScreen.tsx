import Bell from 'lucide-react-native/icons/bell';
import React from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { RowGroup } from '@/components/Card';
import { TimeRow } from '@/components/DateTimeRows';
import { Field } from '@/components/Field';
import { SwitchRow } from '@/components/SwitchRow';
import { FormTextField } from '@/components/TextField';
import { ALL_WEEKDAYS } from '@/lib/weekdays';
import { PermissionBanner } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { habitApi } from '../api';
import { WeekdayPicker } from '../components/WeekdayPicker';
import { useDeleteHabit } from '../hooks';
import { useTranslate } from '../locales';
import type { HabitScreenProps } from '../routes';

const DEFAULT_REMINDER_TIME = '20:00';

export function HabitFormScreen({
  route,
}: HabitScreenProps<'HabitForm'>): React.JSX.Element {
  const { habit } = route.params;
  const t = useTranslate();
  const { cryptography } = useServices();
  const today = useToday();
  const { status, requestPermission } = usePermission('notifications');
  const deleteHabit = useDeleteHabit();
  const [saveHabit] = habitApi.useSaveHabitMutation();
  const form = useForm({
    defaultValues: {
      name: habit?.name ?? '',
      targetDays: habit?.targetDays ?? ALL_WEEKDAYS,
      reminderTime: habit?.reminderTime ?? null,
    },
  });
  const { field: reminderTime } = useController({
    control: form.control,
    name: 'reminderTime',
  });

  const toggleReminder = (isEnabled: boolean): void => {
    reminderTime.onChange(isEnabled ? DEFAULT_REMINDER_TIME : null);
    if (isEnabled) {
      requestPermission();
    }
  };

  return (
    <FormScreen
      title={t(habit ? 'editHabit' : 'newHabit')}
      form={form}
      onSave={values =>
        saveHabit({
          ...values,
          id: habit?.id ?? cryptography.generateUuid(),
          name: values.name.trim(),
          createdOn: habit?.createdOn ?? today,
          checkins: [],
        }).unwrap()
      }
      onDelete={habit && (() => deleteHabit(habit))}
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={{ validate: name => name.trim() !== '' || t('nameRequired') }}
        label={t('name')}
        placeholder={t('namePlaceholder')}
        maxLength={100}
        autoFocus={!habit}
      />
      <Controller
        control={form.control}
        name="targetDays"
        rules={{ validate: days => days.length > 0 || t('targetDaysRequired') }}
        render={({ field, fieldState }) => (
          <Field label={t('targetDays')} error={fieldState.error?.message}>
            <WeekdayPicker value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('reminder')}
          value={reminderTime.value !== null}
          onChange={toggleReminder}
        />
        {reminderTime.value !== null && (
          <TimeRow
            label={t('time')}
            value={reminderTime.value}
            onChange={reminderTime.onChange}
          />
        )}
      </RowGroup>
      {reminderTime.value !== null && (
        <PermissionBanner name="notifications" status={status} />
      )}
    </FormScreen>
  );
}
