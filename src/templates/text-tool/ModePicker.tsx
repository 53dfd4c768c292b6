import { Picker } from '@react-native-picker/picker';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme/ThemeProvider';
import { useTranslate } from './locales';

export type EncoderMode = 'encode' | 'decode';

interface ModePickerProps {
  value: EncoderMode;
  onChange(mode: EncoderMode): void;
}

export function ModePicker({
  value,
  onChange,
}: ModePickerProps): React.JSX.Element {
  const t = useTranslate();
  const colors = useColors();
  const colorStyle = { color: colors.foreground, backgroundColor: colors.card };
  return (
    <View className="overflow-hidden rounded-control bg-card px-2.5">
      <Picker
        accessibilityLabel={t('mode')}
        prompt={t('mode')}
        selectedValue={value}
        onValueChange={onChange}
        dropdownIconColor={colors.link}
        style={[styles.picker, colorStyle]}
        itemStyle={[styles.wheel, colorStyle]}
      >
        <Picker.Item value="encode" label={t('encode')} />
        <Picker.Item value="decode" label={t('decode')} />
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: 52, borderWidth: 0, fontSize: 16 },
  wheel: { height: 96, fontSize: 17 },
});
