import { useCallback, useEffect, useRef, useState } from 'react';
import type { TaskControl } from '@/lib/batches';

export interface Task {
  /** From 0 to 1; null while nothing runs. */
  progress: number | null;
  /** Cancels the previous run. Resolves to undefined when this run was cancelled. */
  runTask<Result>(
    operation: (control: TaskControl) => Promise<Result>,
  ): Promise<Result | undefined>;
  cancelTask(): void;
}

/** One long operation at a time, which is cancelled when the screen closes. */
export function useTask(): Task {
  const [progress, setProgress] = useState<number | null>(null);
  const activeController = useRef<AbortController>(undefined);
  const cancelTask = useCallback(() => activeController.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  const runTask = useCallback<Task['runTask']>(
    async operation => {
      cancelTask();
      const controller = (activeController.current = new AbortController());
      const updateProgress = (fraction: number | null): void => {
        if (activeController.current === controller) {
          setProgress(fraction);
        }
      };
      updateProgress(0);
      try {
        return await operation({
          signal: controller.signal,
          onProgress: updateProgress,
        });
      } catch (error) {
        if (controller.signal.aborted) {
          return undefined;
        }
        throw error;
      } finally {
        updateProgress(null);
      }
    },
    [cancelTask],
  );

  return { progress, runTask, cancelTask };
}
