import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import React, { useContext, useState } from 'react';
import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import { IsUnlockedContext } from '@/features/app-lock/use-unlocked-query';
import { CodeScanner } from '@/features/code-scanner/CodeScanner';
import { type AuthenticatorRoutes, useAccounts } from '../accounts-context';
import { describeAccountError } from '../describe-error';
import { useTranslate } from '../locales';
import { type ParsedAccounts, parseLink } from '../parse-accounts';

export function AccountScanScreen({
  navigation,
}: NativeStackScreenProps<
  AuthenticatorRoutes,
  'AccountScan'
>): React.JSX.Element {
  const t = useTranslate();
  const isUnlocked = useContext(IsUnlockedContext);
  const { setPendingImport } = useAccounts();
  const [parts, setParts] = useState<ParsedAccounts[]>([]);
  const [errorMessage, setErrorMessage] = useState<string>();
  const partCount = parts[0]?.batch?.size ?? 1;

  const openPreview = (scannedParts: ParsedAccounts[]): void => {
    setPendingImport({
      accounts: scannedParts.flatMap(part => part.accounts),
      skipped: scannedParts.flatMap(part => part.skipped),
    });
    navigation.replace('AccountImport');
  };
  const addCode = (text: string): void => {
    try {
      const part = parseLink(text);
      const otherParts = parts.filter(
        ({ batch }) =>
          batch?.id === part.batch?.id && batch?.index !== part.batch?.index,
      );
      const newParts = [...otherParts, part];
      setErrorMessage(undefined);
      setParts(newParts);
      if (newParts.length >= (part.batch?.size ?? 1)) {
        openPreview(newParts);
      }
    } catch (error) {
      setErrorMessage(describeAccountError(error));
    }
  };

  return (
    <Screen title={t('scan')} leading="close">
      {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
      {partCount > 1 && (
        <Banner
          message={t('batchProgress', {
            scanned: parts.length,
            total: partCount,
          })}
          action={{
            label: t('finishEarly'),
            onPress: () => openPreview(parts),
          }}
        />
      )}
      <CodeScanner
        isPaused={!isUnlocked || parts.length >= partCount}
        onScan={code => addCode(code.text)}
      />
    </Screen>
  );
}
