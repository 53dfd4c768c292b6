import { Sound } from 'react-native-nitro-sound';
import { clipPlayer } from './clip-player';

jest.mock('react-native-nitro-sound', () => ({
  Sound: {
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    removePlaybackEndListener: jest.fn(),
    startPlayer: jest.fn(),
    stopPlayer: jest.fn(),
  },
}));
jest.mock('./file-system', () => ({ toPath: uri => uri }));

it('reports progress in seconds', async () => {
  const onProgress = jest.fn();
  await clipPlayer.play({ uri: '/clip.mp3' }, { onProgress, onEnd: jest.fn() });
  Sound.addPlayBackListener.mock.lastCall[0]({ currentPosition: 1500 });
  expect(onProgress).toHaveBeenCalledWith(1.5);
});
