import React, { useState } from 'react';
import { useTranslate } from './locales';
import { PinPad } from './PinPad';

interface NewPinPadProps {
  message: string;
  onConfirm(pin: string): Promise<unknown>;
}

/** Asks for a new PIN twice. */
export function NewPinPad({
  message,
  onConfirm,
}: NewPinPadProps): React.JSX.Element {
  const t = useTranslate();
  const [firstPin, setFirstPin] = useState<string>();
  const [hasMismatch, setHasMismatch] = useState(false);

  const submitPin = async (pin: string): Promise<void> => {
    if (pin === firstPin) {
      await onConfirm(pin);
      return;
    }
    setHasMismatch(!!firstPin);
    setFirstPin(firstPin ? undefined : pin);
  };
  return (
    <PinPad
      title={t(firstPin ? 'confirmPin' : 'choosePin')}
      message={firstPin ? t('confirmPinHint') : message}
      error={hasMismatch ? t('mismatch') : undefined}
      onSubmit={submitPin}
    />
  );
}
