import Plus from 'lucide-react-native/icons/plus';
import React, { useState } from 'react';
import { ChipGroup } from '@/components/Chips';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useShowError } from '@/components/Toast';
import {
  getMiniAppColor,
  useCurrentMiniApp,
  useOnOpen,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { formatRelativeDate, useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { useNow } from '@/services/use-now';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { taskApi } from '../api';
import { QuickAddBar } from '../components/QuickAddBar';
import { TaskRow } from '../components/TaskRow';
import { useTranslate } from '../locales';
import type { TaskView } from '../repository';
import type { TaskScreenProps } from '../routes';
import type { Task } from '../schema';
import { createTask, MAX_PROJECT_LENGTH, splitDueAt } from '../task';

const VIEWS = ['today', 'upcoming', 'done'] as const;
const CLOCK_INTERVAL_MS = 30_000;

export function TaskListScreen({
  navigation,
}: TaskScreenProps<'TaskList'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatDate } = useFormatters();
  const services = useServices();
  const miniApp = useCurrentMiniApp();
  const exportAction = useExportAction(miniApp);
  const showError = useShowError();
  const now = useNow(CLOCK_INTERVAL_MS);
  const today = toCalendarDate(now);
  const [view, setView] = useState<TaskView>('today');
  const [selectedProject, setSelectedProject] = useState('');
  const { data: projects = [] } = taskApi.useListTaskProjectsQuery();
  const project = projects.includes(selectedProject) ? selectedProject : '';
  const tasks = taskApi.useListTasksInfiniteQuery({ today, view, project });
  const { data: counts } = taskApi.useCountTasksQuery({ today, project });
  const [getTask] = taskApi.useLazyGetTaskQuery();
  const [saveTasks] = taskApi.useSaveTasksMutation();
  const defaults = { project, dueAt: view === 'today' ? today : null };
  const isUnused = counts?.total === 0;

  const revealTask = (task: Task): void => {
    const { date } = splitDueAt(task.dueAt);
    setView(date && date <= today ? 'today' : 'upcoming');
    if (task.project !== project) {
      setSelectedProject('');
    }
  };

  useOnOpen(async ({ recordId, content }) => {
    if (recordId) {
      const { data: task } = await getTask(recordId);
      if (task) {
        navigation.navigate('TaskForm', { task });
      }
    } else if (content?.type === 'list') {
      const listProject = content.title.trim().slice(0, MAX_PROJECT_LENGTH);
      const titles = content.items.map(item => item.trim()).filter(Boolean);
      await saveTasks(
        titles.map(title =>
          createTask(services, { title, project: listProject }),
        ),
      )
        .unwrap()
        .catch(showError);
      setView('upcoming');
      setSelectedProject(listProject);
    }
  });

  const getSectionTitle = (task: Task): string => {
    const { date } = splitDueAt(task.dueAt);
    if (task.doneAt !== null) {
      return formatRelativeDate(toCalendarDate(new Date(task.doneAt)), today);
    }
    if (!date) {
      return t('noDate');
    }
    return date < today
      ? t('overdue')
      : `${formatRelativeDate(date, today)} · ${formatDate(date, 'weekday')}`;
  };
  const viewOptions = VIEWS.map(value => ({
    value,
    label: [t(`views.${value}`), value !== 'done' && counts?.[value]]
      .filter(Boolean)
      .join(' · '),
  }));

  return (
    <MiniAppScreen
      isScrollable={false}
      menu={[exportAction]}
      actions={
        <IconButton
          icon={Plus}
          label={t('addWithDetails')}
          onPress={() =>
            navigation.navigate('TaskForm', {
              task: createTask(services, defaults),
              isNew: true,
            })
          }
        />
      }
      footer={<QuickAddBar defaults={defaults} onAdded={revealTask} />}
    >
      <TrackerList
        query={tasks}
        header={
          <>
            <SegmentedControl
              label={t('view')}
              options={viewOptions}
              value={view}
              onChange={setView}
            />
            {projects.length > 0 && (
              <ChipGroup
                label={t('project')}
                options={[
                  { value: '', label: tCommon('all') },
                  ...projects.map(name => ({ value: name, label: name })),
                ]}
                value={project}
                onChange={setSelectedProject}
              />
            )}
          </>
        }
        getSection={task => ({ title: getSectionTitle(task) })}
        renderRow={task => (
          <TaskRow
            task={task}
            now={now}
            onPress={() => navigation.navigate('TaskForm', { task })}
          />
        )}
        emptyState={
          <EmptyState
            icon={miniApp.icon}
            color={getMiniAppColor(miniApp)}
            title={isUnused ? tCommon('noEntries') : t(`emptyTitles.${view}`)}
            message={
              view === 'done' && !isUnused ? undefined : t('emptyMessage')
            }
          />
        }
      />
    </MiniAppScreen>
  );
}
