import Bluetooth from 'lucide-react-native/icons/bluetooth';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Wifi from 'lucide-react-native/icons/wifi';
import React, { useState } from 'react';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { useOnOpen } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { TaskProgress } from '@/features/csv-import/TaskProgress';
import { useTask } from '@/features/csv-import/use-task';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';
import { MAX_BLUETOOTH_BYTES } from './protocols/bluetooth-transfer';
import { createFileHeader, type ReceivedFile } from './protocols/file-header';
import { MAX_QR_FILE_BYTES } from './protocols/qr-frames';
import { FileCard, type OutgoingFile } from './TransferParts';
import { type Method, type Transfer, TransferScreen } from './TransferScreen';

const DIRECTIONS = ['send', 'receive'] as const;
const ICONS = { wifi: Wifi, bluetooth: Bluetooth, qr: QrCode };
const MAX_BYTES = {
  wifi: Infinity,
  bluetooth: MAX_BLUETOOTH_BYTES,
  qr: MAX_QR_FILE_BYTES,
};

export function FileTransferScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatBytes } = useFormatters();
  const services = useServices();
  const showError = useShowError();
  const { progress, runTask, cancelTask } = useTask();
  const [direction, setDirection] =
    useState<(typeof DIRECTIONS)[number]>('send');
  const [outgoing, setOutgoing] = useState<OutgoingFile>();
  const [receivedFiles, setReceivedFiles] = useState<LocalFile[]>([]);
  const [transfer, setTransfer] = useState<Transfer>();

  const prepareFile = (file: LocalFile): Promise<void> =>
    runTask(async control =>
      setOutgoing({
        file,
        header: await createFileHeader(services, file, control),
      }),
    );
  const pickFile = (): Promise<void> =>
    services.filePicker
      .pickFiles()
      .then(([file]) => file && prepareFile(file))
      .catch(showError);
  useOnOpen(
    ({ content }) =>
      content &&
      'file' in content &&
      prepareFile(content.file).catch(showError),
  );

  if (transfer) {
    const closeTransfer = (result?: ReceivedFile): void => {
      setTransfer(undefined);
      if (result && !transfer.outgoing) {
        setReceivedFiles([result.file, ...receivedFiles]);
      }
    };
    return <TransferScreen {...transfer} onClose={closeTransfer} />;
  }

  const renderMethod = (
    method: Method,
    source?: OutgoingFile,
  ): React.JSX.Element => {
    const isTooLarge = !!source && source.file.sizeBytes > MAX_BYTES[method];
    return (
      <ListRow
        leading={
          <IconCircle icon={ICONS[method]} color={CATEGORY_COLORS.utilities} />
        }
        title={t(`methods.${method}`)}
        titleTone={isTooLarge ? 'muted' : undefined}
        subtitle={
          isTooLarge
            ? t('tooLarge', { size: formatBytes(MAX_BYTES[method]) })
            : t(`hints.${method}`)
        }
        hasChevron={!isTooLarge}
        onPress={
          isTooLarge
            ? undefined
            : () => setTransfer({ method, outgoing: source })
        }
      />
    );
  };

  return (
    <MiniAppScreen
      footer={
        progress !== null && (
          <TaskProgress
            label={t('preparing')}
            progress={progress}
            onCancel={cancelTask}
          />
        )
      }
    >
      <SegmentedControl
        label={t('direction')}
        options={DIRECTIONS.map(value => ({ value, label: t(value) }))}
        value={direction}
        onChange={setDirection}
      />
      {direction === 'send' && !outgoing && (
        <EmptyState
          icon={Send}
          color={CATEGORY_COLORS.utilities}
          title={t('introTitle')}
          message={t('introMessage')}
        >
          <Button label={t('choose')} onPress={pickFile} />
        </EmptyState>
      )}
      {direction === 'send' && outgoing && (
        <>
          <FileCard
            file={outgoing.file}
            control={
              <Button variant="inline" label={t('change')} onPress={pickFile} />
            }
          />
          <Section title={t('sendBy')}>
            <RowGroup>
              {renderMethod('wifi', outgoing)}
              {renderMethod('bluetooth', outgoing)}
              {renderMethod('qr', outgoing)}
            </RowGroup>
          </Section>
        </>
      )}
      {direction === 'receive' && (
        <>
          <Section title={t('receiveBy')}>
            <RowGroup>
              {renderMethod('bluetooth')}
              {renderMethod('qr')}
            </RowGroup>
          </Section>
          <Text variant="secondary" tone="muted" className="px-1">
            {t('receiveWifiHint')}
          </Text>
          {receivedFiles.length > 0 && (
            <Section title={t('received.title')}>
              {receivedFiles.map(file => (
                <FileCard
                  key={file.uri}
                  file={file}
                  control={
                    <IconButton
                      icon={Share}
                      label={tCommon('share')}
                      onPress={() =>
                        services.sharing.shareFiles([file]).catch(showError)
                      }
                    />
                  }
                />
              ))}
            </Section>
          )}
        </>
      )}
    </MiniAppScreen>
  );
}
