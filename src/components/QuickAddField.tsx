import ArrowUp from 'lucide-react-native/icons/arrow-up';
import React from 'react';
import { Pressable, View } from 'react-native';
import { useCommonTranslate } from '@/i18n/common';
import { Icon } from './Icon';
import { TextInput, type TextInputProps } from './TextInput';

interface QuickAddFieldProps extends TextInputProps {
  label: string;
  value: string;
  onSubmit(): void;
}

/** A one-line input with an Add button. It keeps the keyboard open for the next entry. */
export function QuickAddField({
  label,
  onSubmit,
  ...props
}: QuickAddFieldProps): React.JSX.Element {
  const t = useCommonTranslate();
  const isBlank = props.value.trim() === '';
  return (
    <View className="flex-row items-center rounded-[26px] bg-card pr-1">
      <TextInput
        aria-label={label}
        placeholder={label}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => !isBlank && onSubmit()}
        className="min-h-[52px] flex-1 rounded-[26px] pl-5 pr-2 text-[16px]"
        {...props}
      />
      <Pressable
        role="button"
        aria-label={t('add')}
        disabled={isBlank}
        onPress={() => onSubmit()}
        className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${
          isBlank ? 'bg-fill' : 'bg-primary'
        }`}
      >
        <Icon icon={ArrowUp} size={22} tone={isBlank ? 'muted' : 'white'} />
      </Pressable>
    </View>
  );
}
