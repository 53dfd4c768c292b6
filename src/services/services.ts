/** Everything that the app needs from a device. Each entry point hands in its own set. */
import type { AppConfig } from './app-config';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { ClipPlayer } from './clip-player';
import type { Clock } from './clock';
import type { CodeReader } from './code-reader';
import type { CrashReporter } from './crash-reporter';
import type { Cryptography } from './cryptography';
import type { FilePicker, FileSystem } from './files';
import type { Haptics } from './haptics';
import type { Localization } from './localization';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Sharing } from './sharing';
import type { SpeechRecognizer, SpeechSynthesizer } from './speech';
import type { SqlDriver } from './sql-driver';
import type { KeyValueStore, SecretStore } from './storage';
import type { ViewCapture } from './view-capture';
import type { NativeViews } from './views';

export interface Services {
  config: AppConfig;
  billing: Billing;
  clipboard: Clipboard;
  clipPlayer: ClipPlayer;
  clock: Clock;
  codeReader: CodeReader;
  crashReporter: CrashReporter;
  cryptography: Cryptography;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  localization: Localization;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  secretStore: SecretStore;
  sharing: Sharing;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  sqlDriver: SqlDriver;
  viewCapture: ViewCapture;
  views: NativeViews;
}
