import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import Lock from 'lucide-react-native/icons/lock';
import React, { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';
import { MAX_PIN_LENGTH, PIN_PATTERN } from './pin';

const KEY_CLASSES =
  'h-[56px] flex-1 items-center justify-center rounded-card active:opacity-60';

interface PinPadProps {
  title: string;
  message: string;
  error?: string;
  isDisabled?: boolean;
  onSubmit(pin: string): Promise<unknown>;
}

export function PinPad({
  title,
  message,
  error,
  isDisabled,
  onSubmit,
}: PinPadProps): React.JSX.Element {
  const t = useTranslate();
  const showError = useShowError();
  const [pin, setPin] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const canSubmit = PIN_PATTERN.test(pin) && !isBusy && !isDisabled;

  const submitPin = (): void => {
    setIsBusy(true);
    setPin('');
    onSubmit(pin)
      .catch(showError)
      .finally(() => setIsBusy(false));
  };
  const renderDigit = (digit: string): React.JSX.Element => (
    <Pressable
      key={digit}
      role="button"
      onPress={() =>
        setPin(current => (current + digit).slice(0, MAX_PIN_LENGTH))
      }
      className={`${KEY_CLASSES} bg-card`}
    >
      <Text variant="subtitle" weight="medium" maxFontSizeMultiplier={1.4}>
        {digit}
      </Text>
    </Pressable>
  );

  return (
    <View className="w-full max-w-[360px] grow justify-center gap-2 self-center">
      <View className="items-center gap-2">
        <IconTile icon={Lock} color={CATEGORY_COLORS.security} size={52} />
        <Text role="heading" variant="subtitle" className="text-center">
          {title}
        </Text>
        <Text
          role={error ? 'alert' : undefined}
          variant="label"
          weight="regular"
          tone={error ? 'danger' : 'muted'}
          className="min-h-[38px] text-center"
        >
          {error ?? message}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('digitCount', { count: pin.length })}
        className="flex-row justify-center gap-3.5 pb-5"
      >
        {Array.from({ length: Math.max(4, pin.length) }, (_, index) => (
          <View
            key={index}
            className={`h-3.5 w-3.5 rounded-full border-2 ${
              index < pin.length ? 'border-link bg-link' : 'border-muted'
            }`}
          />
        ))}
      </View>
      {['123', '456', '789'].map(row => (
        <View key={row} className="flex-row gap-2">
          {[...row].map(renderDigit)}
        </View>
      ))}
      <View className="flex-row gap-2">
        <Pressable
          role="button"
          aria-label={t('deleteDigit')}
          onPress={() => setPin(pin.slice(0, -1))}
          className={KEY_CLASSES}
        >
          <Icon icon={Delete} tone="foreground" size={24} />
        </Pressable>
        {renderDigit('0')}
        <Pressable
          role="button"
          aria-label={t('continue')}
          disabled={!canSubmit}
          onPress={submitPin}
          className={`${KEY_CLASSES} ${canSubmit ? 'bg-primary' : 'bg-fill'}`}
        >
          <Icon icon={Check} tone={canSubmit ? 'white' : 'muted'} size={24} />
        </Pressable>
      </View>
    </View>
  );
}
