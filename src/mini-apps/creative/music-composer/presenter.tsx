import { Buffer } from 'buffer';
import DownloadIcon from 'lucide-react-native/icons/download';
import PauseIcon from 'lucide-react-native/icons/pause';
import PianoIcon from 'lucide-react-native/icons/piano';
import PlayIcon from 'lucide-react-native/icons/play';
import React, { useEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import type { AiResult } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { formatClockDuration } from '@/lib/duration';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS, withOpacity } from '@/theme/tokens';
import { useTranslate } from './locales';

type Result = AiResult<'music-composer'>;

function CompositionView({
  result,
  file,
}: ResultViewProps<Result>): React.JSX.Element {
  const t = useTranslate();
  const { clipPlayer, fileSystem, sharing, crashReporter } = useServices();
  const showError = useShowError();
  const [state, setState] = useState<'stopped' | 'playing' | 'paused'>(
    'stopped',
  );
  const [positionSec, setPositionSec] = useState(0);
  const playedPeakCount =
    state === 'stopped'
      ? 0
      : (positionSec / result.durationSec) * result.peaks.length;
  const isPlaying = state === 'playing';

  useEffect(
    () => () => void clipPlayer.stop().catch(crashReporter.reportError),
    [clipPlayer, crashReporter],
  );

  const togglePlayback = async (): Promise<void> => {
    if (state === 'stopped') {
      setPositionSec(0);
      await clipPlayer.play(file!, {
        onProgress: setPositionSec,
        onEnd: () => setState('stopped'),
      });
    } else {
      await (isPlaying ? clipPlayer.pause() : clipPlayer.resume());
    }
    setState(isPlaying ? 'paused' : 'playing');
  };

  const shareMidi = async (): Promise<void> =>
    sharing.shareFiles([
      await fileSystem.writeTemporaryFile(
        `${result.title}.mid`,
        'audio/midi',
        Buffer.from(result.midiBase64, 'base64'),
      ),
    ]);

  return (
    <>
      <Card className="items-center gap-5 py-8">
        <IconTile
          icon={PianoIcon}
          color={CATEGORY_COLORS.creative}
          size={120}
        />
        <View className="items-center">
          <Text variant="subtitle" className="text-center">
            {result.title}
          </Text>
          <Text tone="muted" isNumeric>
            {t('bpm', { tempo: result.tempoBpm })} ·{' '}
            {formatClockDuration(
              state === 'stopped' ? result.durationSec : positionSec,
            )}
          </Text>
        </View>
        <View
          aria-hidden
          className="h-16 w-full flex-row items-center gap-[3px]"
        >
          {result.peaks.map((peak, index) => (
            <View
              key={index}
              className="flex-1 rounded-full"
              style={{
                height: `${Math.max(6, peak)}%`,
                backgroundColor: withOpacity(
                  CATEGORY_COLORS.creative,
                  index < playedPeakCount ? 1 : 0.3,
                ),
              }}
            />
          ))}
        </View>
        <Pressable
          role="button"
          aria-label={t(isPlaying ? 'pause' : 'play')}
          onPress={() => togglePlayback().catch(showError)}
          className="h-[72px] w-[72px] items-center justify-center rounded-full bg-primary active:opacity-70"
        >
          <Icon
            icon={isPlaying ? PauseIcon : PlayIcon}
            size={30}
            tone="white"
            isFilled
          />
        </Pressable>
      </Card>
      <Button
        variant="secondary"
        icon={DownloadIcon}
        label={t('shareMidi')}
        onPress={() => shareMidi().catch(showError)}
      />
    </>
  );
}

export const presenter: ResultPresenter<Result> = {
  View: CompositionView,
  summarize: ({ title }) => ({ title, text: title }),
};
