/** @jsxImportSource react */
import moment from 'moment';
import React, { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useCommonTranslate } from '@/i18n/common';
import type { DateTimePickerProps } from '@/services/views';

export function BrowserDateTimePicker({
  mode,
  value,
  label,
  onConfirm,
  onCancel,
}: DateTimePickerProps): React.JSX.Element {
  const t = useCommonTranslate();
  const format = mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';
  const [text, setText] = useState(moment(value).format(format));
  return (
    <Sheet title={label} isOpen onClose={onCancel}>
      <input
        id="date-time-picker"
        type={mode}
        aria-label={label}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <Button
        label={t('done')}
        isDisabled={text === ''}
        onPress={() => onConfirm(moment(text, format).toDate())}
      />
    </Sheet>
  );
}
