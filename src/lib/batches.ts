/** Long work in slices, so that the screen can draw progress and take a Cancel in between. */
import { AppError } from './errors';

export interface TaskControl {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

const BATCH_SIZE = 500;
const MAX_BLOCKING_MS = 30;

/** Reports `fraction`, lets other work run, and rejects with `cancelled` after an abort. */
export async function yieldControl(
  { signal, onProgress }: TaskControl,
  fraction: number,
): Promise<void> {
  onProgress?.(fraction);
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  if (signal?.aborted) {
    throw new AppError('cancelled');
  }
}

export async function forEachBatch<Item>(
  items: Item[],
  control: TaskControl,
  processBatch: (batch: Item[], startIndex: number) => unknown,
): Promise<void> {
  let yieldedAt = -Infinity;
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    if (control.signal?.aborted || Date.now() - yieldedAt > MAX_BLOCKING_MS) {
      await yieldControl(control, index / items.length);
      yieldedAt = Date.now();
    }
    await processBatch(items.slice(index, index + BATCH_SIZE), index);
  }
}

/** Work that can pause. It yields its progress, from 0 to 1. */
export type Steps<Result> = Generator<number, Result, void>;

export async function runSteps<Result>(
  steps: Steps<Result>,
  control: TaskControl = {},
): Promise<Result> {
  let yieldedAt = Date.now();
  let step = steps.next();
  while (!step.done) {
    if (Date.now() - yieldedAt > MAX_BLOCKING_MS) {
      await yieldControl(control, step.value);
      yieldedAt = Date.now();
    }
    step = steps.next();
  }
  return step.value;
}

/** Runs `steps` without a pause, for input that is known to be small. */
export function finishSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
