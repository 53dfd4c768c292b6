/** Build settings. */
export interface AppConfig {
  /** Without a trailing slash. */
  apiUrl: string;
  version: string;
  termsUrl?: string;
  privacyUrl?: string;
}
