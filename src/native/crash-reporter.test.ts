import { init } from '@sentry/react-native';
import { Config } from 'react-native-config';
import { createCrashReporter } from './crash-reporter';

jest.mock('react-native-config', () => ({ Config: {} }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

beforeEach(() => init.mockClear());

it('does not start Sentry without a DSN', () => {
  Config.SENTRY_DSN = '';
  createCrashReporter();
  expect(init).not.toHaveBeenCalled();
});

it('sends no user content', () => {
  Config.SENTRY_DSN = 'https://key@sentry.test/1';
  createCrashReporter();
  const event = {
    message: 'private',
    extra: { note: 'private' },
    breadcrumbs: [{ message: 'private' }],
    exception: { values: [{ type: 'Error', value: 'params: private' }] },
  };
  expect(JSON.stringify(init.mock.calls[0][0].beforeSend(event))).toBe(
    '{"exception":{"values":[{"type":"Error"}]}}',
  );
});
