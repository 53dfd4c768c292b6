import React, { useState } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useBackAction } from '@/components/use-back-action';
import { useCommonTranslate } from '@/i18n/common';
import { BluetoothTransfer } from './BluetoothTransfer';
import { useTranslate } from './locales';
import type { ReceivedFile } from './protocols/file-header';
import { QrReceive, QrSend } from './QrTransfer';
import {
  type OutgoingFile,
  TransferDone,
  TransferError,
} from './TransferParts';
import { WifiSend } from './WifiSend';

export type Method = 'wifi' | 'bluetooth' | 'qr';

export interface Transfer {
  method: Method;
  /** Receives when omitted. */
  outgoing?: OutgoingFile;
}

interface TransferScreenProps extends Transfer {
  onClose(result?: ReceivedFile): void;
}

/** One transfer. Unmounting its part, by an error or by leaving, stops it. */
export function TransferScreen({
  method,
  outgoing,
  onClose,
}: TransferScreenProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const [result, setResult] = useState<ReceivedFile>();
  const [error, setError] = useState<unknown>();
  const closeScreen = (): void => onClose(result);
  useBackAction(closeScreen);

  const renderContent = (): React.JSX.Element => {
    if (error) {
      return (
        <TransferError error={error} onRetry={() => setError(undefined)} />
      );
    }
    if (result) {
      return (
        <TransferDone direction={outgoing ? 'sent' : 'received'} {...result} />
      );
    }
    if (method === 'bluetooth') {
      return (
        <BluetoothTransfer
          outgoing={outgoing}
          onDone={setResult}
          onError={setError}
          onCancel={closeScreen}
        />
      );
    }
    if (!outgoing) {
      return <QrReceive onDone={setResult} onError={setError} />;
    }
    return method === 'wifi' ? (
      <WifiSend outgoing={outgoing} onError={setError} onCancel={closeScreen} />
    ) : (
      <QrSend outgoing={outgoing} onError={setError} />
    );
  };

  const isSharing = outgoing && method !== 'bluetooth' && !error;
  return (
    <Screen
      title={t(`methods.${method}`)}
      leading="close"
      onBack={closeScreen}
      footer={
        <Button
          variant="secondary"
          label={isSharing ? t('stop') : tCommon(result ? 'done' : 'cancel')}
          onPress={closeScreen}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
