import X from 'lucide-react-native/icons/x';
import React, { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { QuickAddField } from '@/components/QuickAddField';
import { useShowError } from '@/components/Toast';
import { useFormatters } from '@/i18n/translations';
import { PermissionBanner } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { taskApi } from '../api';
import { useTranslate } from '../locales';
import { parseQuickAdd, type QuickAdd } from '../parse-quick-add';
import { DEFAULT_PRIORITY, type Task } from '../schema';
import {
  createTask,
  describeDueAt,
  MAX_TITLE_LENGTH,
  splitDueAt,
} from '../task';

interface QuickAddBarProps {
  /** For what the typed text does not state. */
  defaults: Pick<Task, 'project' | 'dueAt'>;
  onAdded(task: Task): void;
}

export function QuickAddBar({
  defaults,
  onAdded,
}: QuickAddBarProps): React.JSX.Element {
  const t = useTranslate();
  const { locale } = useFormatters();
  const services = useServices();
  const today = useToday();
  const showError = useShowError();
  const { status, requestPermission } = usePermission('notifications');
  const [saveTasks] = taskApi.useSaveTasksMutation();
  const [text, setText] = useState('');
  const [readsDate, setReadsDate] = useState(true);
  const parsed = useMemo(
    (): QuickAdd =>
      parseQuickAdd(text, services.clock.getNow(), locale, readsDate),
    [text, services, locale, readsDate],
  );
  const hasReminder = !!splitDueAt(parsed.dueAt ?? null).time;

  const addTask = async (): Promise<void> => {
    const task = createTask(services, {
      title: parsed.title,
      project: parsed.project ?? defaults.project,
      dueAt: parsed.dueAt ?? defaults.dueAt,
      priority: parsed.priority ?? DEFAULT_PRIORITY,
      hasReminder,
    });
    setText('');
    setReadsDate(true);
    const { error } = await saveTasks([task]);
    if (error) {
      setText(text);
      showError(error);
      return;
    }
    services.haptics.playFeedback('success');
    onAdded(task);
    if (hasReminder) {
      await requestPermission();
    }
  };

  return (
    <>
      {hasReminder && <PermissionBanner name="notifications" status={status} />}
      {!!(parsed.dueAt || parsed.project || parsed.priority) && (
        <View
          aria-live="polite"
          className="flex-row flex-wrap items-center gap-1.5 px-1"
        >
          {!!parsed.project && <Badge label={parsed.project} />}
          {!!parsed.priority && (
            <Badge
              tone="warning"
              label={t(`priorityLabels.${parsed.priority}`)}
            />
          )}
          {!!parsed.dueAt && (
            <View className="-my-2 flex-row items-center">
              <Badge tone="link" label={describeDueAt(parsed.dueAt, today)} />
              <IconButton
                icon={X}
                tone="muted"
                label={t('ignoreDate')}
                onPress={() => setReadsDate(false)}
              />
            </View>
          )}
        </View>
      )}
      <QuickAddField
        label={t('newTask')}
        placeholder={t('quickAddPlaceholder')}
        value={text}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={setText}
        onSubmit={addTask}
      />
    </>
  );
}
