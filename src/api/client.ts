import axios, {
  type AxiosAdapter,
  type AxiosError,
  type AxiosInstance,
} from 'axios';
import { getLanguage } from '@/i18n/instance';
import { AppError } from '@/lib/errors';
import { decodeUtf8 } from '@/lib/text';
import type { Schemas } from './types';

export const REQUEST_TIMEOUT_MS = 60_000;

interface ApiClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getToken(): string | null;
  isOnline(): boolean;
  onUnauthorized(): void;
}

type ErrorBody = Partial<Schemas['ApiError']> | undefined;

/** A download's error body arrives as bytes. */
function readErrorBody(body: unknown): ErrorBody {
  try {
    return body instanceof ArrayBuffer
      ? JSON.parse(decodeUtf8(new Uint8Array(body)) ?? '')
      : (body as ErrorBody);
  } catch {
    return undefined;
  }
}

function convertError(
  error: AxiosError<Partial<Schemas['ApiError']>>,
  isOnline: boolean,
): AppError {
  if (!error.response) {
    const isTimeout =
      error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new AppError(
      !isOnline ? 'offline' : isTimeout ? 'timeout' : 'unreachable',
    );
  }
  const { status } = error.response;
  const data = readErrorBody(error.response.data);
  // A reverse proxy answers 413 and 5xx without the API's error body.
  const fallbackCode = status === 413 ? 'file_too_large' : 'unreachable';
  return new AppError(
    status === 401 ? 'unauthorized' : data?.code ?? fallbackCode,
    {
      status,
      attemptsLeft: data?.attemptsLeft,
      retryAfterSeconds: data?.retryAfterSeconds,
    },
  );
}

/** Every request of the returned client rejects with an AppError. */
export function createApiClient({
  baseUrl,
  adapter,
  getToken,
  isOnline,
  onUnauthorized,
}: ApiClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
    adapter,
  });
  client.interceptors.request.use(config => {
    const token = getToken();
    if (token) {
      config.headers.set('Authorization', `Bearer ${token}`, false);
    }
    config.headers.set('Accept-Language', getLanguage());
    return config;
  });
  client.interceptors.response.use(
    undefined,
    (error: AxiosError<Schemas['ApiError']>) => {
      // A late 401 for an earlier token must not end the session that replaced it.
      if (
        error.response?.status === 401 &&
        error.config?.headers.Authorization === `Bearer ${getToken()}`
      ) {
        onUnauthorized();
      }
      throw convertError(error, isOnline());
    },
  );
  return client;
}
