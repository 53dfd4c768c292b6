import React from 'react';
import { useCommonTranslate } from '@/i18n/common';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isOpen: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): React.JSX.Element {
  const t = useCommonTranslate();
  const confirmAction = (): void => {
    sheetProps.onClose();
    onConfirm();
  };
  return (
    <Sheet {...sheetProps}>
      <Text tone="muted" className="px-1 pb-2">
        {message}
      </Text>
      <Button
        variant="destructive"
        label={confirmLabel}
        onPress={confirmAction}
      />
      <Button
        variant="secondary"
        label={t('cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
