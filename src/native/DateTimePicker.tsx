import NativePicker from '@react-native-community/datetimepicker';
import React, { useState } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import type { DateTimePickerProps } from '@/services/views';
import { useThemeScheme } from '@/theme/ThemeProvider';

/** Android's picker is a dialog by itself; iOS's is an inline view, shown here in a sheet. */
export default function DateTimePicker({
  mode,
  value,
  label,
  onConfirm,
  onCancel,
}: DateTimePickerProps): React.JSX.Element {
  const t = useCommonTranslate();
  const scheme = useThemeScheme();
  const { locale } = useFormatters();
  const [selectedValue, setSelectedValue] = useState(value);
  if (Platform.OS === 'android') {
    return (
      <NativePicker
        mode={mode}
        value={selectedValue}
        onValueChange={(_event, date) => onConfirm(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet title={label} isOpen onClose={onCancel}>
      <View className="items-center">
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={locale}
          themeVariant={scheme}
          value={selectedValue}
          onValueChange={(_event, date) => setSelectedValue(date)}
        />
      </View>
      <Button label={t('done')} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}
