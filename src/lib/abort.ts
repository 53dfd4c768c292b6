import { AppError } from './errors';

/** Settles as `promise` does, or rejects with `cancelled` as soon as `signal` aborts. */
export function waitUnlessAborted<Value>(
  promise: Promise<Value>,
  signal: AbortSignal,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new AppError('cancelled'));
    signal.addEventListener('abort', handleAbort);
    promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
    if (signal.aborted) {
      handleAbort();
    }
  });
}
