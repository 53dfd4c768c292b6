import Trash from 'lucide-react-native/icons/trash';
import React, { useRef, useState } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useShowError } from '@/components/Toast';
import { useBackAction } from '@/components/use-back-action';
import {
  useCurrentMiniApp,
  useOnOpen,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { CodeScanner } from '@/features/code-scanner/CodeScanner';
import { useExportAction } from '@/features/export/use-export-action';
import type { ScannedCode } from '@/services/code-reader';
import { useServices } from '@/services/services-context';
import {
  useDeleteAllScansMutation,
  useLazyGetScanQuery,
  useSaveScanMutation,
} from './api';
import { useTranslate } from './locales';
import { redactScan } from './scan-content';
import { ScanHistory } from './ScanHistory';
import { ScanResult } from './ScanResult';

const TABS = ['scan', 'history'] as const;
/** The camera usually still points at the code whose result was just closed. */
const RESCAN_DELAY_MS = 2000;

export function QrScannerScreen(): React.JSX.Element {
  const t = useTranslate();
  const { clock, cryptography, haptics } = useServices();
  const showError = useShowError();
  const exportAction = useExportAction(useCurrentMiniApp());
  const [saveScan] = useSaveScanMutation();
  const [getScan] = useLazyGetScanQuery();
  const [deleteAllScans] = useDeleteAllScansMutation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('scan');
  const [code, setCode] = useState<ScannedCode | null>(null);
  const [isClearing, setIsClearing] = useState(false);
  const lastScan = useRef({ text: '', ignoredUntil: 0 });

  useOnOpen(({ recordId }) => {
    if (recordId) {
      setTab('history');
      getScan(recordId).unwrap().then(setCode, showError);
    }
  });

  const handleScan = (scannedCode: ScannedCode): void => {
    const scannedAt = clock.getNow().getTime();
    if (
      scannedCode.text === lastScan.current.text &&
      scannedAt < lastScan.current.ignoredUntil
    ) {
      return;
    }
    lastScan.current = { text: scannedCode.text, ignoredUntil: Infinity };
    haptics.playFeedback('success');
    setCode(scannedCode);
    // Redacted here too, because a mutation's argument passes through the Redux store.
    const text = redactScan(scannedCode);
    if (text !== null) {
      saveScan({
        id: cryptography.generateUuid(),
        format: scannedCode.format,
        text,
        scannedAt,
      })
        .unwrap()
        .catch(showError);
    }
  };
  const closeResult = (): void => {
    lastScan.current.ignoredUntil = clock.getNow().getTime() + RESCAN_DELAY_MS;
    setCode(null);
  };
  useBackAction(code && closeResult);

  if (code) {
    return <ScanResult code={code} onClose={closeResult} />;
  }
  return (
    <MiniAppScreen
      isScrollable={tab === 'scan'}
      menu={[
        exportAction,
        {
          label: t('clear'),
          icon: Trash,
          isDestructive: true,
          onPress: () => setIsClearing(true),
        },
      ]}
    >
      <View className={tab === 'scan' ? '' : 'px-4 pb-2'}>
        <SegmentedControl
          label={t('view')}
          options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'scan' ? (
        <CodeScanner onScan={handleScan} />
      ) : (
        <ScanHistory onOpen={setCode} />
      )}
      <ConfirmSheet
        title={t('clear')}
        message={t('clearMessage')}
        confirmLabel={t('clear')}
        isOpen={isClearing}
        onConfirm={() => deleteAllScans().unwrap().catch(showError)}
        onClose={() => setIsClearing(false)}
      />
    </MiniAppScreen>
  );
}
