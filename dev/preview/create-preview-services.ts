import axios from 'axios';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import type { Services } from '@/services/services';
import { version } from '../../package.json';
import { FakeBilling } from '../stand-ins/fake-billing';
import { FakeBluetooth } from '../stand-ins/fake-bluetooth';
import { FakeCamera } from '../stand-ins/fake-camera';
import { FakeClock } from '../stand-ins/fake-clock';
import {
  FakeDeviceAuthentication,
  FakeScreenPrivacy,
} from '../stand-ins/fake-device-security';
import { FakeNetwork } from '../stand-ins/fake-network';
import { FakeNotifications } from '../stand-ins/fake-notifications';
import { FakePermissions } from '../stand-ins/fake-permissions';
import { FakeSpeechRecognizer } from '../stand-ins/fake-speech';
import { FakeStepCounter } from '../stand-ins/fake-step-counter';
import { FakeKeyValueStore, FakeSecretStore } from '../stand-ins/fake-storage';
import { FakeTcpServer } from '../stand-ins/fake-tcp-server';
import { FakeWebPage } from '../stand-ins/FakeWebPage';
import { SqlJsDriver } from '../stand-ins/sql-js-driver';
import { webCryptography } from '../stand-ins/web-cryptography';
import {
  browserFilePicker,
  browserFileSystem,
  browserSharing,
} from './browser-files';
import { browserImageEncoder } from './browser-image-encoder';
import {
  browserClipPlayer,
  browserCodeReader,
  browserSpeechSynthesizer,
} from './browser-media';
import { browserThumbnails } from './browser-thumbnails';
import { browserViewCapture } from './browser-view-capture';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import type { PreviewParameters } from './parameters';

export interface PreviewServices extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  deviceAuthentication: FakeDeviceAuthentication;
  network: FakeNetwork;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  camera: FakeCamera;
  speechRecognizer: FakeSpeechRecognizer;
}

function createNetwork(isOffline: boolean): FakeNetwork {
  // A browser cannot set WebSocket headers. The preview's proxy turns the parameter into one.
  const network = new FakeNetwork(
    axios.getAdapter('xhr'),
    (url, token, onMessage) => {
      const socket = new WebSocket(`${url}?token=${token}`);
      socket.onmessage = event => onMessage(event.data);
      return () => socket.close();
    },
  );
  network.setOnline(!isOffline && navigator.onLine);
  window.ononline = window.onoffline = () =>
    network.setOnline(navigator.onLine);
  return network;
}

export function createPreviewServices(
  parameters: PreviewParameters,
): PreviewServices {
  const isGerman = parameters.locale === 'de';
  const camera = new FakeCamera();
  const clock = new FakeClock();
  clock.setNow(parameters.now ?? new Date());
  const permissions = new FakePermissions();
  permissions.answer =
    parameters.permissions === 'denied' ? 'denied' : 'granted';
  return {
    config: {
      apiUrl: `${location.origin}/api`,
      version,
      termsUrl: `${location.origin}/terms`,
      privacyUrl: `${location.origin}/privacy`,
    },
    billing: new FakeBilling(new FakeKeyValueStore(localStorage)),
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    clock,
    crashReporter: { reportError: error => console.error(error) },
    cryptography: webCryptography,
    deviceAuthentication: new FakeDeviceAuthentication(),
    screenPrivacy: new FakeScreenPrivacy(navigator.clipboard),
    thumbnails: browserThumbnails,
    filePicker: browserFilePicker,
    fileSystem: browserFileSystem,
    haptics: { playFeedback: () => undefined },
    imageEncoder: browserImageEncoder,
    keyValueStore: new FakeKeyValueStore(localStorage),
    localization: {
      getLocale: () => (isGerman ? 'de-DE' : 'en-US'),
      getCurrency: () => (isGerman ? 'EUR' : 'USD'),
    },
    network: createNetwork(parameters.network === 'offline'),
    notifications: new FakeNotifications(),
    permissions,
    secretStore: new FakeSecretStore(localStorage),
    sharing: browserSharing,
    sqlDriver: new SqlJsDriver(
      initSqlJs({ locateFile: () => '/static/sql.wasm' }),
      { read: () => get('database'), write: bytes => set('database', bytes) },
    ),
    camera,
    clipPlayer: browserClipPlayer,
    codeReader: browserCodeReader,
    speechRecognizer: new FakeSpeechRecognizer(),
    speechSynthesizer: browserSpeechSynthesizer,
    stepCounter: new FakeStepCounter(),
    viewCapture: browserViewCapture,
    bluetooth: new FakeBluetooth(),
    tcpServer: new FakeTcpServer(),
    views: {
      PdfViewer: BrowserPdfViewer,
      CodeCamera: camera.CodeCamera,
      DateTimePicker: BrowserDateTimePicker,
      WebPage: FakeWebPage,
    },
  };
}
