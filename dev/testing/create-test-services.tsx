import moment from 'moment';
import React from 'react';
import { TextInput } from 'react-native';
import initSqlJs from 'sql.js';
import { openDatabase } from '@/db/open-database';
import { toCalendarDate } from '@/lib/dates';
import { AppError } from '@/lib/errors';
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
import {
  FakeSpeechRecognizer,
  FakeSpeechSynthesizer,
} from '../stand-ins/fake-speech';
import { FakeStepCounter } from '../stand-ins/fake-step-counter';
import {
  FakeKeyValueStore,
  FakeSecretStore,
  MemoryStorage,
} from '../stand-ins/fake-storage';
import { FakeTcpServer } from '../stand-ins/fake-tcp-server';
import { FakeWebPage } from '../stand-ins/FakeWebPage';
import { jsImageEncoder } from '../stand-ins/js-image-encoder';
import { SqlJsDriver } from '../stand-ins/sql-js-driver';
import { webCryptography } from '../stand-ins/web-cryptography';
import { FakeServer } from './fake-server';

export const TEST_NOW = '2027-03-15T12:00:00';

const sqlJs = initSqlJs();

/** Confirms as soon as `YYYY-MM-DD` or `HH:mm` is typed into the field labelled "Picker". */
function TestDateTimePicker({ mode, onConfirm }) {
  const format = mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';
  return (
    <TextInput
      aria-label="Picker"
      onChangeText={text => onConfirm(moment(text, format).toDate())}
    />
  );
}

/** A file for `filePicker.nextFiles`. Files in tests carry their bytes. */
export function createTestFile(name, content, mimeType = 'text/plain') {
  const bytes = Buffer.from(content);
  return {
    uri: `memory://${name}`,
    name,
    mimeType,
    sizeBytes: bytes.length,
    bytes,
  };
}

function createFilePicker() {
  const picker = {
    nextFiles: [],
    async pickFiles({ maxBytes = Infinity } = {}) {
      if (picker.nextFiles.some(file => file.sizeBytes > maxBytes)) {
        throw new AppError('file_too_large');
      }
      return picker.nextFiles;
    },
    pickPhoto: async () => picker.nextFiles[0] ?? null,
    takePhoto: async () => picker.nextFiles[0] ?? null,
  };
  return picker;
}

/** `storedFiles` maps each path to its bytes. */
function createFileSystem() {
  const storedFiles = new Map();
  return {
    storedFiles,
    readBytes: async (file, range) =>
      range
        ? file.bytes.subarray(range.offset, range.offset + range.length)
        : file.bytes,
    writeTemporaryFile: async (name, mimeType, bytes) =>
      createTestFile(name, bytes, mimeType),
    async createFileWriter(name, mimeType) {
      const chunks = [];
      return {
        write: async bytes => void chunks.push(Buffer.from(bytes)),
        close: async () =>
          createTestFile(name, Buffer.concat(chunks), mimeType),
      };
    },
    deleteTemporaryFile: jest.fn(async () => {}),
    storeFile: async (file, path) => void storedFiles.set(path, file.bytes),
    openStoredFile: async (path, name, mimeType) =>
      createTestFile(name, storedFiles.get(path), mimeType),
    deleteStoredFile: async path => void storedFiles.delete(path),
    createFormPart: async file => new Blob([file.bytes]),
  };
}

/** In-memory stand-ins with real SQLite. `server` and `storage` are for the test itself. */
export function createTestServices() {
  const server = new FakeServer();
  const camera = new FakeCamera();
  const storage = new MemoryStorage();
  const clock = new FakeClock();
  clock.setNow(TEST_NOW);
  const clipboard = {
    text: '',
    readText: async () => clipboard.text,
    writeText: async text => void (clipboard.text = text),
  };
  return {
    server,
    storage,
    config: {
      apiUrl: 'https://api.sundry.test',
      version: '1.0.0',
      termsUrl: 'https://sundry.test/terms',
      privacyUrl: 'https://sundry.test/privacy',
    },
    billing: new FakeBilling(new FakeKeyValueStore(storage)),
    clipboard,
    clock,
    crashReporter: { reportError: jest.fn(error => console.error(error)) },
    cryptography: webCryptography,
    deviceAuthentication: new FakeDeviceAuthentication(),
    screenPrivacy: new FakeScreenPrivacy(clipboard),
    thumbnails: { createThumbnail: async file => file.bytes.subarray(0, 64) },
    filePicker: createFilePicker(),
    fileSystem: createFileSystem(),
    camera,
    clipPlayer: {
      play: jest.fn(async () => {}),
      pause: jest.fn(async () => {}),
      resume: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
    },
    codeReader: { readCodes: jest.fn(async () => []) },
    speechRecognizer: new FakeSpeechRecognizer(),
    speechSynthesizer: new FakeSpeechSynthesizer(),
    haptics: { playFeedback: jest.fn() },
    imageEncoder: jsImageEncoder,
    keyValueStore: new FakeKeyValueStore(storage),
    localization: { getLocale: () => 'en-US', getCurrency: () => 'USD' },
    network: new FakeNetwork(server.httpAdapter, server.openSocket),
    notifications: new FakeNotifications(),
    permissions: new FakePermissions(),
    secretStore: new FakeSecretStore(storage),
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFiles: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
    },
    sqlDriver: new SqlJsDriver(sqlJs),
    stepCounter: new FakeStepCounter(),
    viewCapture: {
      captureView: async (_view, name) => createTestFile(name, '', 'image/png'),
    },
    bluetooth: new FakeBluetooth(),
    tcpServer: new FakeTcpServer(),
    views: {
      PdfViewer: () => null,
      CodeCamera: camera.CodeCamera,
      DateTimePicker: TestDateTimePicker,
      WebPage: FakeWebPage,
    },
  };
}

/** A ContributionContext over a migrated, empty database. */
export async function createTestContext(services = createTestServices()) {
  const now = services.clock.getNow();
  return {
    services,
    database: await openDatabase(services),
    now,
    today: toCalendarDate(now),
    userId: null,
  };
}
