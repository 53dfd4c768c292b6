/* eslint-env jest */
import { configure } from '@testing-library/react-native';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

require('@shopify/flash-list/jestSetup');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 10_000 });

// RTK Query's cache timers outlive a test by a minute, and must not keep Node running.
const setReferencedTimeout = setTimeout;
global.setTimeout = (callback, delay, ...parameters) => {
  const timeout = setReferencedTimeout(callback, delay, ...parameters);
  return delay > 30_000 ? timeout.unref() : timeout;
};
