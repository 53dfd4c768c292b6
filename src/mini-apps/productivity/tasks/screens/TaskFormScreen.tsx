import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import React from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { RowGroup } from '@/components/Card';
import { ChipGroup } from '@/components/Chips';
import { DateRow, TimeRow } from '@/components/DateTimeRows';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { FormTextField } from '@/components/TextField';
import { PermissionBanner } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { taskApi } from '../api';
import { useTranslate } from '../locales';
import type { TaskScreenProps } from '../routes';
import type { Priority, Task } from '../schema';
import {
  DEFAULT_DUE_TIME,
  describeDueAt,
  MAX_PROJECT_LENGTH,
  MAX_TITLE_LENGTH,
  splitDueAt,
} from '../task';
import { useDeleteTask } from '../use-delete-task';

const PRIORITIES = ['3', '2', '1'] as const;
const MARK_DIRTY = { shouldDirty: true };

export function TaskFormScreen({
  route,
}: TaskScreenProps<'TaskForm'>): React.JSX.Element {
  const { task, isNew } = route.params;
  const t = useTranslate();
  const { clock } = useServices();
  const today = useToday();
  const { status, requestPermission } = usePermission('notifications');
  const deleteTask = useDeleteTask();
  const [saveTasks] = taskApi.useSaveTasksMutation();
  const { data: projects = [] } = taskApi.useListTaskProjectsQuery();
  const form = useForm<Task>({ defaultValues: task });
  const { control, setValue } = form;
  const [project, priority, dueAt, hasReminder, done] = useWatch({
    control,
    name: ['project', 'priority', 'dueAt', 'hasReminder', 'done'],
  });
  const { date, time } = splitDueAt(dueAt);

  const setDueAt = (newDate?: string, newTime?: string): void =>
    setValue(
      'dueAt',
      newDate ? [newDate, newTime].filter(Boolean).join('T') : null,
      MARK_DIRTY,
    );
  const toggleReminder = (isEnabled: boolean): void => {
    setValue('hasReminder', isEnabled, MARK_DIRTY);
    if (isEnabled) {
      requestPermission();
    }
  };
  const saveValues = (values: Task): Promise<unknown> =>
    saveTasks([
      {
        ...values,
        title: values.title.trim(),
        project: values.project.trim(),
        hasReminder: hasReminder && dueAt !== null,
        doneAt: done ? task.doneAt ?? clock.getNow().getTime() : null,
      },
    ]).unwrap();

  return (
    <FormScreen
      title={t(isNew ? 'newTask' : 'editTask')}
      form={form}
      onSave={saveValues}
      onDelete={isNew ? undefined : () => deleteTask(task)}
    >
      <FormTextField
        control={control}
        name="title"
        rules={{ validate: title => title.trim() !== '' || t('titleRequired') }}
        label={t('title')}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus={isNew}
      />
      <FormTextField
        control={control}
        name="project"
        label={t('project')}
        placeholder={t('noProject')}
        maxLength={MAX_PROJECT_LENGTH}
      />
      {projects.length > 0 && (
        <ChipGroup
          label={t('projects')}
          options={projects.map(name => ({ value: name, label: name }))}
          value={project}
          onChange={name => setValue('project', name, MARK_DIRTY)}
        />
      )}
      <Field label={t('priority')}>
        <SegmentedControl
          label={t('priority')}
          options={PRIORITIES.map(value => ({
            value,
            label: t(`priorities.${value}`),
          }))}
          value={`${priority}`}
          onChange={value =>
            setValue('priority', Number(value) as Priority, MARK_DIRTY)
          }
        />
      </Field>
      <RowGroup>
        <SwitchRow
          icon={CalendarCheck}
          title={t('hasDueDate')}
          value={!!date}
          onChange={isEnabled => setDueAt(isEnabled ? today : undefined)}
        />
        {date && (
          <DateRow
            label={t('date')}
            value={date}
            onChange={newDate => setDueAt(newDate, time)}
          />
        )}
        {date && (
          <SwitchRow
            icon={AlarmClock}
            title={t('hasTime')}
            value={!!time}
            onChange={isEnabled =>
              setDueAt(date, isEnabled ? DEFAULT_DUE_TIME : undefined)
            }
          />
        )}
        {time && (
          <TimeRow
            label={t('time')}
            value={time}
            onChange={newTime => setDueAt(date, newTime)}
          />
        )}
        {date && (
          <SwitchRow
            icon={Bell}
            title={t('reminder')}
            subtitle={
              hasReminder
                ? describeDueAt(`${date}T${time ?? DEFAULT_DUE_TIME}`, today)
                : undefined
            }
            value={hasReminder}
            onChange={toggleReminder}
          />
        )}
      </RowGroup>
      {date && hasReminder && (
        <PermissionBanner name="notifications" status={status} />
      )}
      {!isNew && (
        <RowGroup>
          <SwitchRow
            icon={CircleCheck}
            title={t('views.done')}
            value={done}
            onChange={value => setValue('done', value, MARK_DIRTY)}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}
