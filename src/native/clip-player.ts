import { Sound } from 'react-native-nitro-sound';
import type { ClipPlayer } from '@/services/clip-player';
import { toPath } from './file-system';

async function stopClip(): Promise<void> {
  Sound.removePlayBackListener();
  Sound.removePlaybackEndListener();
  await Sound.stopPlayer();
}

export const clipPlayer: ClipPlayer = {
  async play(file, { onProgress, onEnd }) {
    await stopClip();
    Sound.addPlayBackListener(({ currentPosition }) =>
      onProgress(currentPosition / 1000),
    );
    Sound.addPlaybackEndListener(onEnd);
    await Sound.startPlayer(toPath(file.uri));
  },
  pause: async () => void (await Sound.pausePlayer()),
  resume: async () => void (await Sound.resumePlayer()),
  stop: stopClip,
};
