import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React, { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { PermissionDeniedState } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';
import {
  receiveOverLink,
  sendOverLink,
  type TransferControl,
} from './protocols/bluetooth-transfer';
import type { ReceivedFile } from './protocols/file-header';
import type { OutgoingFile } from './TransferParts';

const COLOR = CATEGORY_COLORS.utilities;

type Step =
  | { type: 'searching' | 'waiting' }
  | { type: 'confirming'; code: string; confirm(): void }
  | { type: 'transferring'; progress: number };

interface BluetoothTransferProps {
  /** Receives when omitted. */
  outgoing?: OutgoingFile;
  onDone(result: ReceivedFile): void;
  onError(error: unknown): void;
  onCancel(): void;
}

/** Runs one transfer while it is mounted. */
export function BluetoothTransfer({
  outgoing,
  onDone,
  onError,
  onCancel,
}: BluetoothTransferProps): React.JSX.Element {
  const t = useTranslate();
  const { formatPercent } = useFormatters();
  const services = useServices();
  const { status, requestPermission } = usePermission('bluetooth');
  const [step, setStep] = useState<Step>({ type: 'searching' });

  useEffect(() => {
    if (status === 'undetermined') {
      requestPermission();
    }
    if (status !== 'granted') {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const control: TransferControl = {
      signal,
      onProgress: progress => setStep({ type: 'transferring', progress }),
      async confirmCode(code) {
        await new Promise<void>(confirm =>
          setStep({ type: 'confirming', code, confirm }),
        );
        setStep({ type: 'waiting' });
      },
    };
    const transferFile = async (): Promise<ReceivedFile> => {
      if (!outgoing) {
        return receiveOverLink(
          services,
          await services.bluetooth.acceptLink(signal),
          control,
        );
      }
      const { file, header } = outgoing;
      await sendOverLink(
        services,
        await services.bluetooth.openLink(signal),
        file,
        header,
        control,
      );
      return { file, sha256: header.sha256 };
    };
    transferFile().then(onDone, error => !signal.aborted && onError(error));
    return () => controller.abort();
  }, [status, requestPermission, services, outgoing, onDone, onError]);

  if (status === 'denied' || status === 'unavailable') {
    return (
      <PermissionDeniedState name="bluetooth" status={status} color={COLOR} />
    );
  }
  if (step.type === 'confirming') {
    return (
      <EmptyState
        icon={ShieldCheck}
        color={COLOR}
        title={t('bluetooth.compareTitle')}
        message={t('bluetooth.compareMessage')}
      >
        <Text variant="figure" className="pb-3 text-center">{`${step.code.slice(
          0,
          3,
        )} ${step.code.slice(3)}`}</Text>
        <Button label={t('bluetooth.match')} onPress={() => step.confirm()} />
        <Button
          variant="plain"
          label={t('bluetooth.mismatch')}
          onPress={onCancel}
        />
      </EmptyState>
    );
  }
  if (step.type === 'transferring') {
    const label = t(outgoing ? 'sending' : 'receiving');
    return (
      <View className="grow items-center justify-center gap-4">
        <ProgressRing
          progress={step.progress}
          color={COLOR}
          size={180}
          label={`${label} ${formatPercent(step.progress * 100)}`}
        >
          <Text variant="figure">{formatPercent(step.progress * 100)}</Text>
        </ProgressRing>
        <Text variant="header">{label}</Text>
        <Text tone="muted" className="text-center">
          {t('bluetooth.stayClose')}
        </Text>
      </View>
    );
  }
  const title = t(`bluetooth.${step.type}`);
  return (
    <EmptyState
      icon={BluetoothSearching}
      color={COLOR}
      title={title}
      message={t(
        step.type === 'waiting'
          ? 'bluetooth.stayClose'
          : outgoing
          ? 'bluetooth.sendHint'
          : 'bluetooth.receiveHint',
      )}
    >
      <ActivityIndicator aria-label={title} color={COLOR} />
    </EmptyState>
  );
}
