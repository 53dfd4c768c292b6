import { useEffect } from 'react';
import { usePermission } from '@/permissions/use-permission';
import { useIsForeground } from '@/services/use-is-foreground';
import { api } from './api';

/** The system keeps only a week of steps, so they are copied whenever the app is opened. */
export function StepSync(): null {
  const { status } = usePermission('motion');
  const isForeground = useIsForeground();
  const [copySteps] = api.useSyncStepsMutation();
  useEffect(() => {
    if (status === 'granted' && isForeground) {
      copySteps();
    }
  }, [status, isForeground, copySteps]);
  return null;
}
