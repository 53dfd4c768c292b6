import { useShowError } from '@/components/Toast';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { habitApi } from './api';
import type { CheckinChange } from './repository';
import type { Habit } from './schema';

export function useDeleteHabit(): (habit: Habit) => Promise<boolean> {
  return useDeleteWithUndo(
    habitApi.useDeleteHabitMutation()[0],
    habitApi.useSaveHabitMutation()[0],
  );
}

export function useSetCheckin(): (change: CheckinChange) => void {
  const showError = useShowError();
  const [setCheckin] = habitApi.useSetHabitCheckinMutation();
  return change => setCheckin(change).unwrap().catch(showError);
}
