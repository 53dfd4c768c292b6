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
import { bluetooth } from './bluetooth';
import { clipPlayer } from './clip-player';
import { codeReader } from './code-reader';
import { createCrashReporter } from './crash-reporter';
import { cryptography } from './cryptography';
import { deviceAuthentication } from './device-authentication';
import { filePicker } from './file-picker';
import { fileSystem, removeTemporaryFiles } from './file-system';
import { imageEncoder } from './image-encoder';
import { network } from './network';
import { notifications } from './notifications';
import { permissions } from './permissions';
import { screenPrivacy } from './screen-privacy';
import { secretStore } from './secret-store';
import { sharing } from './sharing';
import { speechRecognizer } from './speech-recognizer';
import { speechSynthesizer } from './speech-synthesizer';
import { sqlDriver } from './sql-driver';
import { stepCounter } from './step-counter';
import { tcpServer } from './tcp-server';
import { thumbnails } from './thumbnails';
import { viewCapture } from './view-capture';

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
    // Getters, so that these native libraries load at first use instead of at start.
    get bluetooth() {
      return bluetooth;
    },
    get clipPlayer() {
      return clipPlayer;
    },
    get codeReader() {
      return codeReader;
    },
    get deviceAuthentication() {
      return deviceAuthentication;
    },
    get screenPrivacy() {
      return screenPrivacy;
    },
    get thumbnails() {
      return thumbnails;
    },
    get imageEncoder() {
      return imageEncoder;
    },
    get speechRecognizer() {
      return speechRecognizer;
    },
    get speechSynthesizer() {
      return speechSynthesizer;
    },
    get tcpServer() {
      return tcpServer;
    },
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
    stepCounter,
    get viewCapture() {
      return viewCapture;
    },
    views: {
      PdfViewer: lazy(() => import('./PdfViewer')),
      CodeCamera: lazy(() => import('./CodeCamera')),
      DateTimePicker: lazy(() => import('./DateTimePicker')),
      WebPage: lazy(() => import('./WebPage')),
    },
  };
}
