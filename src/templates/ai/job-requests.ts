/** The HTTP and WebSocket side of an AI job. */
import type { AiJob, AiToolId, Schemas } from '@/api/types';
import { AppError, getErrorDetails } from '@/lib/errors';
import type { LocalFile } from '@/services/files';
import type { Dependencies } from '@/store/dependencies';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
// The server fails a job after 60 s. The margin lets that answer arrive first.
const JOB_TIMEOUT_MS = 62_000;
const POLL_INTERVAL_MS = 1500;
const POLL_TIMEOUT_MS = 5000;

export async function uploadFile(
  { http, services }: Dependencies,
  file: LocalFile,
): Promise<string> {
  const body = new FormData();
  body.append('file', await services.fileSystem.createFormPart(file));
  // Without the header, axios would send a phone's FormData as URL-encoded.
  const response = await http.post<Schemas['UploadedFile']>('/files', body, {
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  return response.data.fileKey;
}

export async function createJob(
  { http }: Dependencies,
  body: { miniAppId: AiToolId; input: unknown; fileKey?: string },
  idempotencyKey: string,
): Promise<AiJob> {
  return (
    await http.post<AiJob>('/ai/jobs', body, {
      headers: { 'Idempotency-Key': idempotencyKey },
    })
  ).data;
}

/** A job that this request does not reach ends by itself and is erased with the others. */
export async function deleteJob(
  { http }: Dependencies,
  jobId: string,
): Promise<void> {
  await http.delete(`/ai/jobs/${jobId}`).catch(() => null);
}

function hasEnded(job: AiJob): boolean {
  return job.status === 'done' || job.status === 'failed';
}

/** Resolves with the ended job. The socket delivers text as it streams; polling covers a lost socket. */
export async function watchJob(
  { http, services, credentials }: Dependencies,
  createdJob: AiJob,
  onProgress: (job: AiJob) => void,
  isAbandoned: () => boolean,
): Promise<AiJob> {
  const { clock, config, network } = services;
  const deadline = clock.getNow().getTime() + JOB_TIMEOUT_MS;
  let latestJob = createdJob;
  let stopWaiting = (): void => undefined;

  const receiveJob = (job: AiJob): void => {
    if (job.id !== createdJob.id || hasEnded(latestJob)) {
      return;
    }
    if (hasEnded(job)) {
      latestJob = job;
      stopWaiting();
    } else if ((job.output ?? '').length >= (latestJob.output ?? '').length) {
      // The length check drops a poll's answer that the socket has overtaken.
      latestJob = job;
      onProgress(job);
    }
  };

  const pollJob = async (): Promise<void> => {
    try {
      receiveJob(
        (
          await http.get<AiJob>(`/ai/jobs/${createdJob.id}`, {
            timeout: POLL_TIMEOUT_MS,
          })
        ).data,
      );
    } catch (error) {
      const { status = 500 } = getErrorDetails(error);
      if (status < 500) {
        throw error;
      }
    }
  };

  const socketUrl = `${config.apiUrl.replace(/^http/, 'ws')}/ws/jobs`;
  const closeSocket = network.openSocket(
    socketUrl,
    credentials.token ?? '',
    data => receiveJob(JSON.parse(data)),
  );
  try {
    while (!hasEnded(latestJob) && !isAbandoned()) {
      if (clock.getNow().getTime() > deadline) {
        throw new AppError('timeout');
      }
      await new Promise<void>(resolve => {
        stopWaiting = resolve;
        setTimeout(resolve, POLL_INTERVAL_MS);
      });
      if (!hasEnded(latestJob) && !isAbandoned()) {
        await pollJob();
      }
    }
    return latestJob;
  } finally {
    closeSocket();
  }
}
