import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import React from 'react';
import { View } from 'react-native';
import { useCommonTranslate } from '@/i18n/common';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps): React.JSX.Element {
  const t = useCommonTranslate();
  return (
    <View className="flex-row items-center gap-2.5 rounded-full bg-card pl-4">
      <Icon icon={Search} size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        className="min-h-[44px] flex-1 text-[16px]"
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          tone="muted"
          label={t('clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
