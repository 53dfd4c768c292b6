import { moveFile } from '@dr.pogodin/react-native-fs';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '@/services/view-capture';
import { createTemporaryPath, describeFile, toPath } from './file-system';

export const viewCapture: ViewCapture = {
  async captureView(view, fileName) {
    const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
    const path = await createTemporaryPath(fileName);
    await moveFile(toPath(uri), path);
    return describeFile(path, fileName, 'image/png');
  },
};
