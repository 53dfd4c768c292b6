import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { NewPinPad } from '@/features/app-lock/NewPinPad';
import { useCopySecret } from '@/features/app-lock/use-copy-secret';
import { useSecureScreen } from '@/features/app-lock/use-secure-screen';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS, MONOSPACE_FONT } from '@/theme/tokens';
import { useTranslate } from '../locales';
import { generateRecoveryCode, setUpVault } from '../vault-access';

interface SetupScreenProps {
  onFinish(): void;
}

/** Nothing is saved until the user has seen the recovery code. */
export function SetupScreen({ onFinish }: SetupScreenProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const services = useServices();
  const copySecret = useCopySecret();
  const showError = useShowError();
  const [recoveryCode] = useState(() => generateRecoveryCode(services));
  const [pin, setPin] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  useSecureScreen();

  if (!pin) {
    return (
      <MiniAppScreen>
        <NewPinPad
          message={t('pinHint')}
          onConfirm={async newPin => setPin(newPin)}
        />
      </MiniAppScreen>
    );
  }
  const finishSetup = (): void => {
    setIsBusy(true);
    setUpVault(services, pin, recoveryCode).then(onFinish, error => {
      setIsBusy(false);
      showError(error);
    });
  };
  return (
    <MiniAppScreen
      footer={
        <Button
          label={t('setup.finish')}
          isBusy={isBusy}
          onPress={finishSetup}
        />
      }
    >
      <View className="items-center gap-2 pt-2">
        <IconTile icon={LifeBuoy} color={CATEGORY_COLORS.security} size={52} />
        <Text role="heading" variant="subtitle" className="text-center">
          {t('setup.title')}
        </Text>
        <Text tone="muted" className="text-center">
          {t('setup.message')}
        </Text>
      </View>
      <Card className="items-center">
        <Text
          variant="subtitle"
          className="pt-2 text-center"
          style={styles.code}
        >
          {recoveryCode}
        </Text>
        <Button
          variant="inline"
          label={tCommon('copy')}
          onPress={() => copySecret(recoveryCode)}
        />
      </Card>
      <BulletList
        items={[t('setup.disguise'), t('setup.open'), t('setup.recover')]}
      />
    </MiniAppScreen>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: MONOSPACE_FONT } });
