import Copy from 'lucide-react-native/icons/copy';
import React, { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { QrCodeCard } from '@/components/QrCodeCard';
import { Text } from '@/components/Text';
import { TaskProgress } from '@/features/csv-import/TaskProgress';
import { useCopyText } from '@/features/send-to/use-copy-text';
import { AppError } from '@/lib/errors';
import { useServices } from '@/services/services-context';
import { useNow } from '@/services/use-now';
import { useTranslate } from './locales';
import { openWifiLink, type WifiLink } from './protocols/wifi-link';
import { FileCard, type OutgoingFile } from './TransferParts';

interface WifiSendProps {
  outgoing: OutgoingFile;
  onError(error: unknown): void;
  onCancel(): void;
}

/** Serves the file while it is mounted. */
export function WifiSend({
  outgoing: { file, header },
  onError,
  onCancel,
}: WifiSendProps): React.JSX.Element {
  const t = useTranslate();
  const services = useServices();
  const copyText = useCopyText();
  const now = useNow();
  const [link, setLink] = useState<WifiLink>();
  const [progress, setProgress] = useState<number | null>(null);
  const [downloadCount, setDownloadCount] = useState(0);

  useEffect(() => {
    const opening = openWifiLink(services, file, header, {
      onProgress: setProgress,
      onComplete: () => setDownloadCount(count => count + 1),
    });
    opening.then(setLink, onError);
    return () => {
      opening.then(
        ({ close }) => close(),
        () => undefined,
      );
    };
  }, [services, file, header, onError]);

  const remainingMs = (link?.expiresAt ?? Infinity) - now.getTime();
  const hasExpired = remainingMs <= 0 && progress === null;
  useEffect(() => {
    if (hasExpired) {
      onError(new AppError('link_expired'));
    }
  }, [hasExpired, onError]);

  if (!link) {
    return <ActivityIndicator aria-label={t('preparing')} />;
  }
  return (
    <>
      <QrCodeCard text={link.url} label={t('wifi.code')} />
      <Text tone="muted" className="text-center">
        {t('wifi.instructions')}
      </Text>
      {progress !== null && (
        <TaskProgress
          label={t('sending')}
          progress={progress}
          onCancel={onCancel}
        />
      )}
      {downloadCount > 0 && (
        <Banner message={t('wifi.downloads', { count: downloadCount })} />
      )}
      <RowGroup>
        <ListRow
          title={link.url}
          subtitle={t('wifi.expiry', {
            count: Math.max(1, Math.ceil(remainingMs / 60_000)),
          })}
          trailing={<Icon icon={Copy} tone="link" />}
          onPress={() => copyText(link.url)}
        />
      </RowGroup>
      <FileCard file={file} sha256={header.sha256} />
      <Text variant="secondary" tone="muted" className="px-1">
        {t('wifi.unencrypted')}
      </Text>
    </>
  );
}
