/** The phone's services. Adapters only translate calls; logic belongs above `services/`. */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { lazy } from 'react';
import { trigger } from 'react-native-haptic-feedback';
import { getCurrencies, getLocales } from 'react-native-localize';
import type { AppConfig } from '@/services/app-config';
import type { Services } from '@/services/services';
import { readAppConfig } from './app-config';
import { billing } from './billing';
import { createCrashReporter } from './crash-reporter';
import { cryptography } from './cryptography';
import { filePicker } from './file-picker';
import { fileSystem, removeTemporaryFiles } from './file-system';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { secretStore } from './secret-store';
import { sharing } from './sharing';
import { sqlDriver } from './sql-driver';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createNativeServices(
  config: AppConfig = readAppConfig(),
): Services {
  const crashReporter = createCrashReporter();
  removeTemporaryFiles().catch(crashReporter.reportError);
  return {
    config,
    billing,
    clipboard: {
      readText: () => Clipboard.getString(),
      writeText: async text => Clipboard.setString(text),
    },
    clock: { getNow: () => new Date() },
    crashReporter,
    cryptography,
    filePicker,
    fileSystem,
    haptics: { playFeedback: feedback => trigger(HAPTIC_TYPES[feedback]) },
    keyValueStore: createAsyncStorage('sundry'),
    localization: {
      getLocale: () => getLocales()[0].languageTag,
      getCurrency: () => getCurrencies()[0] ?? 'USD',
    },
    network,
    notifications,
    permissions,
    secretStore,
    sharing,
    sqlDriver,
    views: { DateTimePicker: lazy(() => import('./DateTimePicker')) },
  };
}
