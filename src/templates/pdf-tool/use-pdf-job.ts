import { useState } from 'react';
import { useShowError } from '@/components/Toast';
import { useTask } from '@/features/csv-import/use-task';
import { type TaskControl, yieldControl } from '@/lib/batches';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';

export interface PdfResult {
  /** Empty when there is nothing to save. */
  files: LocalFile[];
  title: string;
  message: string;
  stats?: { value: string; label: string }[];
}

export interface PdfJob {
  progress: number | null;
  result?: PdfResult;
  /** `operation` returns undefined when it has told the user why there is no result. */
  runJob(
    operation: (control: TaskControl) => Promise<PdfResult | undefined>,
  ): void;
  cancelJob(): void;
  clearResult(): void;
  /** Writes a new temporary file, so a source is never changed. */
  writePdf(baseName: string, bytes: Uint8Array): Promise<LocalFile>;
}

export function getBaseName({ name }: LocalFile): string {
  return name.replace(/\.\w{3,4}$/, '');
}

export function usePdfJob(): PdfJob {
  const { fileSystem, haptics } = useServices();
  const showError = useShowError();
  const { progress, runTask, cancelTask } = useTask();
  const [result, setResult] = useState<PdfResult>();
  return {
    progress,
    result,
    runJob: operation =>
      runTask(async control => {
        await yieldControl(control, 0);
        const newResult = await operation(control);
        await yieldControl(control, 1);
        haptics.playFeedback(newResult ? 'success' : 'error');
        setResult(newResult);
      }).catch(showError),
    cancelJob: cancelTask,
    clearResult: () => setResult(undefined),
    writePdf: (baseName, bytes) =>
      fileSystem.writeTemporaryFile(
        `${baseName}.pdf`,
        'application/pdf',
        bytes,
      ),
  };
}
