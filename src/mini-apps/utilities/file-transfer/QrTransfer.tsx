import shuffle from 'lodash-es/shuffle';
import React, { useEffect, useState } from 'react';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { QrCodeCard } from '@/components/QrCodeCard';
import { Text } from '@/components/Text';
import { CodeScanner } from '@/features/code-scanner/CodeScanner';
import { useFormatters } from '@/i18n/translations';
import type { ScannedCode } from '@/services/code-reader';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';
import type { ReceivedFile } from './protocols/file-header';
import { encodeFrames, FrameCollector } from './protocols/qr-frames';
import { FileCard, type OutgoingFile } from './TransferParts';

const FRAME_DURATION_MS = 250;

interface QrSendProps {
  outgoing: OutgoingFile;
  onError(error: unknown): void;
}

export function QrSend({
  outgoing: { file, header },
  onError,
}: QrSendProps): React.JSX.Element {
  const t = useTranslate();
  const { fileSystem } = useServices();
  const [{ frames, index }, setLoop] = useState({
    frames: [] as string[],
    index: 0,
  });

  useEffect(() => {
    fileSystem
      .readBytes(file)
      .then(
        bytes => setLoop({ frames: encodeFrames(header, bytes), index: 0 }),
        onError,
      );
  }, [fileSystem, file, header, onError]);

  useEffect(() => {
    // Each pass has a new order, so that a slow camera does not miss the same frames every time.
    const timeout = setTimeout(
      () =>
        setLoop(
          index + 1 < frames.length
            ? { frames, index: index + 1 }
            : { frames: shuffle(frames), index: 0 },
        ),
      FRAME_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [frames, index]);

  return (
    <>
      {frames.length > 0 && (
        <QrCodeCard text={frames[index]} label={t('qr.code')} maxSize={320} />
      )}
      <Text variant="label" isNumeric className="text-center">
        {t('qr.frame', { index: index + 1, total: frames.length })}
      </Text>
      <Text tone="muted" className="text-center">
        {t('qr.sendHint')}
      </Text>
      <FileCard file={file} sha256={header.sha256} />
    </>
  );
}

interface QrReceiveProps {
  onDone(result: ReceivedFile): void;
  onError(error: unknown): void;
}

export function QrReceive({
  onDone,
  onError,
}: QrReceiveProps): React.JSX.Element {
  const t = useTranslate();
  const { formatPercent } = useFormatters();
  const services = useServices();
  const [collector] = useState(() => new FrameCollector());
  const [progress, setProgress] = useState(0);

  const handleScan = ({ text }: ScannedCode): void => {
    if (collector.addFrame(text)) {
      setProgress(collector.progress);
      if (collector.progress === 1) {
        collector.writeFile(services).then(onDone, onError);
      }
    }
  };

  return (
    <>
      <Text tone="muted" isNumeric className="text-center">
        {progress > 0
          ? `${t('receiving')} ${formatPercent(progress * 100)}`
          : t('qr.receiveHint')}
      </Text>
      <ProgressBar
        percent={progress * 100}
        color={CATEGORY_COLORS.utilities}
        label={t('receiving')}
      />
      <CodeScanner isPaused={progress === 1} onScan={handleScan} />
    </>
  );
}
