import Delete from 'lucide-react-native/icons/delete';
import React, { useState } from 'react';
import { Pressable, Text as NativeText, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { PIN_PATTERN, verifyPin } from '@/features/app-lock/pin';
import { useLockout } from '@/features/app-lock/use-lockout';
import { useSecureScreen } from '@/features/app-lock/use-secure-screen';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useFormatters } from '@/i18n/translations';
import { getDecimalMark } from '@/lib/decimal';
import { useServices } from '@/services/services-context';
import {
  formatOperand,
  getBareEntry,
  INITIAL_STATE,
  pressKey,
} from '../calculator';
import { useTranslate } from '../locales';
import { VAULT_PIN } from '../vault-access';

const KEY_ROWS = [
  ['clear', 'negate', '%', '/'],
  ['7', '8', '9', '*'],
  ['4', '5', '6', '-'],
  ['1', '2', '3', '+'],
  ['delete', '0', '.', '='],
];
const KEY_SYMBOLS: Record<string, string> = {
  clear: 'AC',
  negate: '±',
  '/': '÷',
  '*': '×',
  '-': '−',
};
const RECOVERY_PRESS_MS = 1500;
// The display's font size times its character count must not exceed this.
const DISPLAY_CAPACITY = 520;

interface CalculatorScreenProps {
  onUnlock(): Promise<void>;
  onRecover(): void;
}

export function CalculatorScreen({
  onUnlock,
  onRecover,
}: CalculatorScreenProps): React.JSX.Element {
  const t = useTranslate();
  const services = useServices();
  const showError = useShowError();
  const decimalMark = getDecimalMark(useFormatters().locale);
  const [state, setState] = useState(INITIAL_STATE);
  const [lockoutSeconds, startLockout] = useLockout();
  // The display can hold the PIN.
  useSecureScreen();

  const attemptPin = async (pin: string): Promise<void> => {
    const { isCorrect, lockoutMs } = await verifyPin(services, VAULT_PIN, pin);
    return isCorrect ? onUnlock() : startLockout(lockoutMs);
  };
  const handleKey = (key: string): void => {
    services.haptics.playFeedback('selection');
    setState(current => pressKey(current, key));
    if (key === '=' && PIN_PATTERN.test(getBareEntry(state))) {
      attemptPin(getBareEntry(state)).catch(showError);
    }
  };

  const expression = [
    ...(state.evaluated ?? state).terms.flatMap(({ operand, operator }) => [
      formatOperand(operand, decimalMark),
      KEY_SYMBOLS[operator] ?? operator,
    ]),
    ...(state.evaluated?.entry
      ? [formatOperand(state.evaluated.entry, decimalMark)]
      : []),
  ].join(' ');
  const display = state.hasError
    ? t('error')
    : formatOperand(
        state.entry ?? state.terms.at(-1)?.operand ?? { text: '0' },
        decimalMark,
      );
  const fontSize = Math.min(72, DISPLAY_CAPACITY / display.length);

  const renderKey = (
    key: string,
    rowIndex: number,
    isOperator: boolean,
  ): React.JSX.Element => {
    const background = rowIndex === 0 ? 'bg-fill' : 'bg-card';
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={key === 'delete' ? t('deleteDigit') : undefined}
        onPress={() => handleKey(key)}
        onLongPress={key === '=' ? onRecover : undefined}
        delayLongPress={RECOVERY_PRESS_MS}
        className={`flex-1 items-center justify-center rounded-3xl active:opacity-60 ${
          isOperator ? 'bg-primary' : background
        }`}
      >
        {key === 'delete' ? (
          <Icon icon={Delete} tone="foreground" size={26} />
        ) : (
          <Text
            variant="title"
            weight="regular"
            tone={isOperator ? 'white' : 'foreground'}
            maxFontSizeMultiplier={1.3}
          >
            {key === '.' ? decimalMark : KEY_SYMBOLS[key] ?? key}
          </Text>
        )}
      </Pressable>
    );
  };

  return (
    <MiniAppScreen isScrollable={false}>
      <View className="min-h-[140px] flex-1 items-end justify-end px-5 pb-3">
        {lockoutSeconds > 0 && (
          <Text variant="secondary" tone="muted" isNumeric>
            {t('lockout', { seconds: lockoutSeconds })}
          </Text>
        )}
        <Text
          variant="subtitle"
          weight="regular"
          tone="muted"
          numberOfLines={1}
          ellipsizeMode="head"
          isNumeric
        >
          {expression}
        </Text>
        <View role="group" aria-label={t('display')} aria-live="polite">
          <NativeText
            numberOfLines={1}
            allowFontScaling={false}
            className="font-light leading-[84px] text-foreground"
            style={{ fontSize }}
          >
            {display}
          </NativeText>
        </View>
      </View>
      <View className="h-[460px] shrink gap-2.5 px-4 pb-3">
        {KEY_ROWS.map((keys, rowIndex) => (
          <View key={rowIndex} className="flex-1 flex-row gap-2.5">
            {keys.map((key, index) =>
              renderKey(key, rowIndex, index === keys.length - 1),
            )}
          </View>
        ))}
      </View>
    </MiniAppScreen>
  );
}
