import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { eventApi } from './api';
import type { CalendarEvent } from './schema';

export function useDeleteEvent(): (event: CalendarEvent) => Promise<boolean> {
  return useDeleteWithUndo(
    eventApi.useDeleteEventMutation()[0],
    eventApi.useSaveEventMutation()[0],
  );
}
