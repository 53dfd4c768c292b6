/** The empty RTK Query API. Each feature injects its endpoints. */
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { AppError, type ErrorDetails, getErrorDetails } from '@/lib/errors';
import type { Dependencies } from './dependencies';

/** `state` is the root state, whose type depends on this module. */
type Operation = (
  dependencies: Dependencies,
  state: unknown,
) => Promise<unknown>;

const runOperation: BaseQueryFn<Operation, unknown, ErrorDetails> = async (
  operation,
  { extra, getState },
) => {
  const dependencies = extra as Dependencies;
  try {
    return { data: (await operation(dependencies, getState())) ?? null };
  } catch (error) {
    if (!(error instanceof AppError)) {
      dependencies.services.crashReporter.reportError(error);
    }
    return { error: getErrorDetails(error) };
  }
};

/** An endpoint's `query` returns an Operation. Every mutation invalidates the `AnyRecord` tag. */
export const baseApi = createApi({
  baseQuery: runOperation,
  tagTypes: ['AnyRecord'],
  endpoints: () => ({}),
});
