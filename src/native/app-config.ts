import { Config } from 'react-native-config';
import type { AppConfig } from '@/services/app-config';
import { version } from '../../package.json';

/** Reads the build settings. `debugApiUrl` is the debug entry's default and lifts the HTTPS rule. */
export function readAppConfig(debugApiUrl?: string): AppConfig {
  const apiUrl = Config.API_URL || debugApiUrl || '';
  if (!debugApiUrl && !apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, but is "${apiUrl}".`,
    );
  }
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    version,
    termsUrl: Config.TERMS_URL,
    privacyUrl: Config.PRIVACY_URL,
  };
}
