import type { LocalFile } from './files';

/** Hands content to other apps. Dismissing the share sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFiles(files: LocalFile[]): Promise<void>;
  openUrl(url: string): Promise<void>;
}
