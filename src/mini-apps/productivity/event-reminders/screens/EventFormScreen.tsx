import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Repeat from 'lucide-react-native/icons/repeat';
import React from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ChipGroup } from '@/components/Chips';
import { DateRow } from '@/components/DateTimeRows';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { FormTextField } from '@/components/TextField';
import { useFormatters } from '@/i18n/translations';
import { addDays, toCalendarDate } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { eventApi } from '../api';
import { useTranslate } from '../locales';
import { getNextReminder } from '../occurrences';
import type { EventScreenProps } from '../routes';
import type { CalendarEvent } from '../schema';
import { useDeleteEvent } from '../use-delete-event';

const REMINDER_PRESETS = [0, 1, 3, 7, 14, 30];
const MAX_DAYS_BEFORE = 90;
const MARK_DIRTY = { shouldDirty: true };

export function EventFormScreen({
  route,
}: EventScreenProps<'EventForm'>): React.JSX.Element {
  const { event } = route.params;
  const t = useTranslate();
  const { formatDate, formatTime } = useFormatters();
  const { clock, cryptography } = useServices();
  const today = useToday();
  const deleteEvent = useDeleteEvent();
  const [saveEvent] = eventApi.useSaveEventMutation();
  const form = useForm<CalendarEvent>({
    defaultValues: event ?? {
      id: '',
      title: '',
      date: addDays(today, 7),
      repeat: 'none',
      remindDaysBefore: 1,
    },
  });
  const { control, setValue } = form;
  const values = useWatch({ control }) as CalendarEvent;
  const reminderAt = getNextReminder(values, today, clock.getNow());
  const setDaysBefore = (dayCount: number): void =>
    setValue('remindDaysBefore', dayCount, MARK_DIRTY);

  return (
    <FormScreen
      title={t(event ? 'editEvent' : 'newEvent')}
      form={form}
      onSave={saved =>
        saveEvent({
          ...saved,
          id: event?.id ?? cryptography.generateUuid(),
          title: saved.title.trim(),
        }).unwrap()
      }
      onDelete={event && (() => deleteEvent(event))}
    >
      <FormTextField
        control={control}
        name="title"
        rules={{ validate: title => title.trim() !== '' || t('titleRequired') }}
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        maxLength={100}
        autoFocus={!event}
      />
      <RowGroup>
        <DateRow
          label={t('date')}
          value={values.date}
          onChange={date => setValue('date', date, MARK_DIRTY)}
        />
        <SwitchRow
          icon={Repeat}
          title={t('yearly')}
          subtitle={t('yearlyHint')}
          value={values.repeat === 'yearly'}
          onChange={isYearly =>
            setValue('repeat', isYearly ? 'yearly' : 'none', MARK_DIRTY)
          }
        />
      </RowGroup>
      <Section title={t('reminder')}>
        <ChipGroup
          label={t('reminder')}
          options={REMINDER_PRESETS.map(count => ({
            value: String(count),
            label: count === 0 ? t('onTheDay') : t('dayCount', { count }),
          }))}
          value={String(values.remindDaysBefore)}
          onChange={value => setDaysBefore(Number(value))}
        />
        <RowGroup>
          <ListRow
            title={t('daysBefore')}
            control={
              <Stepper
                label={t('daysBefore')}
                value={values.remindDaysBefore}
                min={0}
                max={MAX_DAYS_BEFORE}
                onChange={setDaysBefore}
              />
            }
          />
        </RowGroup>
        {reminderAt ? (
          <Banner
            icon={Bell}
            message={t('nextReminder', {
              date: formatDate(toCalendarDate(reminderAt)),
              time: formatTime(reminderAt),
            })}
          />
        ) : (
          <Banner tone="warning" icon={BellOff} message={t('reminderPassed')} />
        )}
      </Section>
    </FormScreen>
  );
}
