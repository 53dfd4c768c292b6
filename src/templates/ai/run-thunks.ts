import isEqual from 'lodash-es/isEqual';
import { downloadFile } from '@/api/download-file';
import type { AiToolId } from '@/api/types';
import { selectSession } from '@/features/session/session-slice';
import { refreshUser } from '@/features/session/session-thunks';
import { countCreditsLeft } from '@/features/session/user';
import { type ErrorDetails, getErrorDetails } from '@/lib/errors';
import type { AppThunk } from '@/store/store';
import { createJob, deleteJob, uploadFile, watchJob } from './job-requests';
import {
  type AiRequest,
  type AiRun,
  isRunActive,
  selectRun,
  setRun,
} from './runs-slice';

/** True when the server may have finished, and charged, the job of `run` without the app learning of it. */
function isOutcomeUnknown(
  run: AiRun | undefined,
  request: AiRequest,
): run is AiRun & { phase: 'failed' } {
  return (
    run?.phase === 'failed' &&
    run.job?.status !== 'failed' &&
    isEqual(run.request, request)
  );
}

/** Runs a job to its end. Resolves to its error, if it failed. */
export function startRun(
  toolId: AiToolId,
  request: AiRequest,
): AppThunk<Promise<ErrorDetails | undefined>> {
  return async (dispatch, getState, dependencies) => {
    const { clock, cryptography } = dependencies.services;
    const { user } = selectSession(getState());
    const previousRun = selectRun(getState(), toolId);
    if (isRunActive(previousRun)) {
      return undefined;
    }
    // Repeating the key fetches that job instead of paying for another.
    const isRetry = isOutcomeUnknown(previousRun, request);
    if (!isRetry && user && countCreditsLeft(user, clock.getNow()) === 0) {
      return { code: 'quota_exceeded' };
    }

    const id = cryptography.generateUuid();
    let run: AiRun = {
      id,
      idempotencyKey: isRetry ? previousRun.idempotencyKey : id,
      request,
      phase: request.attachment ? 'uploading' : 'working',
    };
    dispatch(setRun({ toolId, run }));
    const isAbandoned = (): boolean => {
      const currentRun = selectRun(getState(), toolId);
      return !isRunActive(currentRun) || currentRun.id !== id;
    };
    const updateRun = (changes: Partial<AiRun>): void => {
      if (!isAbandoned()) {
        run = { ...run, ...changes };
        dispatch(setRun({ toolId, run }));
      }
    };

    try {
      const fileKey = request.attachment
        ? await uploadFile(dependencies, request.attachment)
        : undefined;
      if (isAbandoned()) {
        return undefined;
      }
      updateRun({ phase: 'working' });
      const createdJob = await createJob(
        dependencies,
        { miniAppId: toolId, input: request.input, fileKey },
        run.idempotencyKey,
      );
      if (isAbandoned()) {
        await deleteJob(dependencies, createdJob.id);
        return undefined;
      }
      updateRun({ job: createdJob });
      const job = await watchJob(
        dependencies,
        createdJob,
        progress => updateRun({ job: progress }),
        isAbandoned,
      );
      if (job.status === 'done') {
        const file = job.outputFileKey
          ? await downloadFile(
              dependencies,
              { url: `/files/${job.outputFileKey}` },
              job.output || toolId,
            )
          : undefined;
        updateRun({ phase: 'done', job, file });
      } else {
        updateRun({
          phase: 'failed',
          job,
          error: { code: job.errorCode ?? 'unknown' },
        });
      }
    } catch (error) {
      updateRun({ phase: 'failed', error: getErrorDetails(error) });
    } finally {
      dispatch(refreshUser());
    }
    return run.error;
  };
}

/** Returns to the form, cancelling the job if it is still active. */
export function closeRun(toolId: AiToolId): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const run = selectRun(getState(), toolId);
    if (run) {
      dispatch(setRun({ toolId, run: { ...run, phase: 'editing' } }));
    }
    if (isRunActive(run) && run.job) {
      await deleteJob(dependencies, run.job.id);
      await dispatch(refreshUser());
    }
  };
}
