import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { Sharing } from '@/services/sharing';
import { getShareableUri } from './file-system';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareFiles(files) {
    const isSingleType = files.every(
      file => file.mimeType === files[0].mimeType,
    );
    await Share.open({
      urls: await Promise.all(files.map(getShareableUri)),
      type: isSingleType ? files[0].mimeType : '*/*',
      failOnCancel: false,
    });
  },
  openUrl: url => Linking.openURL(url),
};
