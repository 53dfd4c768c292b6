import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { taskApi } from './api';
import type { Task } from './schema';

export function useDeleteTask(): (task: Task) => Promise<boolean> {
  const [saveTasks] = taskApi.useSaveTasksMutation();
  return useDeleteWithUndo<Task>(taskApi.useDeleteTaskMutation()[0], task =>
    saveTasks([task]),
  );
}
