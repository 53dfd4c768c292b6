import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useCopySecret } from '@/features/app-lock/use-copy-secret';
import { MONOSPACE_FONT } from '@/theme/tokens';
import { useTranslate } from '../locales';

const MASK = '••••••••••••';

interface ValueRowProps {
  label: string;
  value: string;
  isMasked?: boolean;
}

export function ValueRow({
  label,
  value,
  isMasked = false,
}: ValueRowProps): React.JSX.Element {
  const t = useTranslate();
  const copySecret = useCopySecret();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View className="flex-row items-center py-2.5 pl-4 pr-1.5">
      <View className="flex-1 gap-0.5">
        <Text variant="secondary" tone="muted">
          {label}
        </Text>
        <Text style={isMasked && styles.secret}>
          {isMasked && !isRevealed ? MASK : value}
        </Text>
      </View>
      {isMasked && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'hideNamed' : 'revealNamed', { name: label })}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
      <IconButton
        icon={Copy}
        label={t('copyNamed', { name: label })}
        onPress={() => copySecret(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ secret: { fontFamily: MONOSPACE_FONT } });
