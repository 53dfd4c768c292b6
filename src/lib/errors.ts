/** A serializable error. `code` is an API error code or one that the app raises itself. */
export interface ErrorDetails {
  code: string;
  status?: number;
  attemptsLeft?: number;
  retryAfterSeconds?: number;
}

/** An expected failure, which the user is told about and which is not a crash. */
export class AppError extends Error {
  readonly details: ErrorDetails;

  constructor(code: string, extra: Omit<ErrorDetails, 'code'> = {}) {
    super(code);
    this.details = { code, ...extra };
  }
}

/** Accepts a thrown value, or the `error` of an RTK Query result. */
export function getErrorDetails(error: unknown): ErrorDetails {
  if (error instanceof AppError) {
    return error.details;
  }
  const isDetails =
    !(error instanceof Error) &&
    typeof (error as ErrorDetails)?.code === 'string';
  return isDetails ? (error as ErrorDetails) : { code: 'unknown' };
}
