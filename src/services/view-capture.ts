import type { View } from 'react-native';
import type { LocalFile } from './files';

export interface ViewCapture {
  /** Returns a temporary PNG of the whole `view`, which must have `collapsable={false}`. */
  captureView(view: View, fileName: string): Promise<LocalFile>;
}
