/** The screens that ask for the vault PIN once more. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import React, { useState } from 'react';
import { Screen } from '@/components/Screen';
import { useShowToast } from '@/components/Toast';
import { NewPinPad } from '@/features/app-lock/NewPinPad';
import { savePin } from '@/features/app-lock/pin';
import { PinPrompt } from '@/features/app-lock/PinPrompt';
import { ArchiveExport } from '@/features/file-encryption/ArchiveExport';
import { useTranslate } from '../locales';
import { exportVault } from '../repository';
import { VAULT_PIN } from '../vault-access';
import { useVault, type VaultRoutes } from '../vault-context';

interface PinGateProps {
  title: string;
  children: React.JSX.Element;
}

function PinGate({ title, children }: PinGateProps): React.JSX.Element {
  const t = useTranslate();
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  return isAuthenticated ? (
    children
  ) : (
    <Screen title={title}>
      <PinPrompt
        pinName={VAULT_PIN}
        message={t('currentPinHint')}
        onSuccess={() => setIsAuthenticated(true)}
      />
    </Screen>
  );
}

export function ChangePinScreen({
  navigation,
}: NativeStackScreenProps<VaultRoutes, 'VaultChangePin'>): React.JSX.Element {
  const t = useTranslate();
  const { vault } = useVault();
  const showToast = useShowToast();
  const changePin = async (pin: string): Promise<void> => {
    await savePin(vault.services, VAULT_PIN, pin);
    showToast({ message: t('pinChanged') });
    navigation.goBack();
  };
  return (
    <PinGate title={t('changePin')}>
      <Screen title={t('changePin')}>
        <NewPinPad message={t('pinHint')} onConfirm={changePin} />
      </Screen>
    </PinGate>
  );
}

export function VaultExportScreen(): React.JSX.Element {
  const t = useTranslate();
  const { vault } = useVault();
  return (
    <PinGate title={t('export')}>
      <ArchiveExport
        createArchive={passphrase => exportVault(vault, passphrase)}
      />
    </PinGate>
  );
}
