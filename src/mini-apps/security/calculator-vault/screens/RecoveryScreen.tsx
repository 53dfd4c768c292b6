import React, { useState } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useShowError } from '@/components/Toast';
import { NewPinPad } from '@/features/app-lock/NewPinPad';
import { savePin } from '@/features/app-lock/pin';
import { useServices } from '@/services/services-context';
import { useTranslate } from '../locales';
import { VAULT_PIN, verifyRecoveryCode } from '../vault-access';

interface RecoveryScreenProps {
  onRecover(): Promise<void>;
  onCancel(): void;
}

export function RecoveryScreen({
  onRecover,
  onCancel,
}: RecoveryScreenProps): React.JSX.Element {
  const t = useTranslate();
  const services = useServices();
  const showError = useShowError();
  const [code, setCode] = useState('');
  const [isCorrect, setIsCorrect] = useState<boolean>();
  return (
    <Screen title={t('recovery.title')} leading="close" onBack={onCancel}>
      {isCorrect ? (
        <NewPinPad
          message={t('pinHint')}
          onConfirm={pin => savePin(services, VAULT_PIN, pin).then(onRecover)}
        />
      ) : (
        <>
          <TextField
            label={t('recovery.code')}
            placeholder="XXXX-XXXX-XXXX-XXXX"
            value={code}
            onChangeText={setCode}
            error={isCorrect === false ? t('recovery.wrong') : undefined}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            maxLength={40}
          />
          <Button
            label={t('recovery.submit')}
            isDisabled={code === ''}
            onPress={() =>
              verifyRecoveryCode(services, code).then(setIsCorrect, showError)
            }
          />
        </>
      )}
    </Screen>
  );
}
