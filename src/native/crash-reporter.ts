import { captureException, type ErrorEvent, init } from '@sentry/react-native';
import { Config } from 'react-native-config';
import type { CrashReporter } from '@/services/crash-reporter';

/** Keeps error types and stack frames. A message can quote user content, such as SQL parameters. */
export function removeUserContent(event: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map(
    ({ type, stacktrace, mechanism }) => ({ type, stacktrace, mechanism }),
  );
  return {
    ...event,
    exception: { values },
    message: undefined,
    extra: undefined,
    request: undefined,
    user: undefined,
    breadcrumbs: undefined,
  };
}

export function createCrashReporter(): CrashReporter {
  if (!Config.SENTRY_DSN) {
    return { reportError: error => console.warn(error) };
  }
  // Native crash reports bypass beforeSend, so breadcrumbs are never collected in the first place.
  init({
    dsn: Config.SENTRY_DSN,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: removeUserContent,
  });
  return { reportError: error => captureException(error) };
}
