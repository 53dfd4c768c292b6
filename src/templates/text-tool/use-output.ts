import { useEffect, useState } from 'react';
import { describeError } from '@/i18n/common';
import type { TaskControl } from '@/lib/batches';
import { CsvQuoteError } from '@/lib/csv';
import { DataError } from '@/lib/data/data-value';
import { translate } from './locales';
import type { TextToolError } from './OutputSection';

const PROGRESS_DELAY_MS = 100;

export interface ComputedOutput<Output> {
  /** Undefined until the first result, and while slow work runs. */
  output: Output | undefined;
  /** From 0 to 1 while slow work runs, otherwise null. */
  progress: number | null;
}

function describeFailure(error: unknown): TextToolError {
  if (error instanceof DataError) {
    return {
      message: translate(`errors.${error.details.code as 'notATable'}`, {
        detail: error.detail,
      }),
      position: error.position,
    };
  }
  if (error instanceof CsvQuoteError) {
    return {
      message: translate('errors.csvQuote', { detail: error.rowNumber }),
    };
  }
  // The call stack overflows on input that is nested thousands of levels deep.
  return {
    message:
      error instanceof RangeError
        ? translate('errors.tooDeep')
        : describeError(error),
  };
}

/** Runs `computeOutput`, which the caller memoizes, and cancels it when the input changes. */
export function useOutput<Output>(
  computeOutput: (control: TaskControl) => Promise<Output>,
): ComputedOutput<Output | { error: TextToolError; text?: undefined }> {
  const [state, setState] = useState<
    ComputedOutput<Output | { error: TextToolError }>
  >({ output: undefined, progress: null });
  useEffect(() => {
    const controller = new AbortController();
    const updateState = (newState: typeof state): void =>
      void (controller.signal.aborted || setState(newState));
    const startedAt = Date.now();
    // Quick work shows no progress, so that the output does not flicker while the user types.
    const onProgress = (progress: number): void =>
      void (
        Date.now() - startedAt > PROGRESS_DELAY_MS &&
        updateState({ output: undefined, progress })
      );
    computeOutput({ signal: controller.signal, onProgress }).then(
      output => updateState({ output, progress: null }),
      error =>
        updateState({
          output: { error: describeFailure(error) },
          progress: null,
        }),
    );
    return () => controller.abort();
  }, [computeOutput]);
  return state;
}
