import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import React from 'react';
import { View } from 'react-native';
import { CheckButton } from '@/components/CheckButton';
import { Icon } from '@/components/Icon';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { useShowError, useShowToast } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import { toCalendarDate } from '@/lib/dates';
import { taskApi } from '../api';
import { useTranslate } from '../locales';
import { DEFAULT_PRIORITY, type Task } from '../schema';
import { describeTask, isOverdue, splitDueAt } from '../task';
import { useDeleteTask } from '../use-delete-task';

interface TaskRowProps {
  task: Task;
  now: Date;
  onPress(): void;
}

export function TaskRow({
  task,
  now,
  onPress,
}: TaskRowProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const showError = useShowError();
  const showToast = useShowToast();
  const deleteTask = useDeleteTask();
  const [setTaskDone] = taskApi.useSetTaskDoneMutation();
  const today = toCalendarDate(now);
  const { date } = splitDueAt(task.dueAt);
  const sectionDate = !task.done && date && date >= today ? date : undefined;

  const changeDone = (done: boolean): Promise<void> =>
    setTaskDone({ id: task.id, done })
      .unwrap()
      .then(() => {
        if (done) {
          showToast({
            message: t('completed'),
            action: {
              label: tCommon('undo'),
              onPress: () => changeDone(false),
            },
          });
        }
      }, showError);

  return (
    <SwipeToDeleteRow
      title={task.title}
      titleTone={task.done ? 'muted' : undefined}
      subtitle={describeTask(task, today, sectionDate)}
      subtitleTone={isOverdue(task, now) ? 'danger' : 'muted'}
      trailing={
        !task.done && (
          <View className="-mr-3 flex-row gap-2">
            {task.hasReminder && (
              <View role="img" aria-label={t('reminder')}>
                <Icon icon={Bell} size={16} />
              </View>
            )}
            {task.priority !== DEFAULT_PRIORITY && (
              <View
                role="img"
                aria-label={t(`priorityLabels.${task.priority}`)}
              >
                <Icon
                  icon={Flag}
                  size={16}
                  tone={task.priority === 1 ? 'danger' : 'warning'}
                  isFilled={task.priority === 1}
                />
              </View>
            )}
          </View>
        )
      }
      control={
        <CheckButton
          label={task.title}
          isChecked={task.done}
          onChange={changeDone}
        />
      }
      onPress={onPress}
      onDelete={() => deleteTask(task)}
    />
  );
}
