import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import React, { useState } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { TextInput } from '@/components/TextInput';
import { useTranslate } from './locales';

interface SecretFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange(value: string): void;
}

/** A masked text field with a button that reveals it. */
export function SecretField({
  label,
  value,
  error,
  onChange,
}: SecretFieldProps): React.JSX.Element {
  const t = useTranslate();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} error={error}>
      <View
        className={`flex-row items-center rounded-control border bg-card pr-1 ${
          error ? 'border-danger' : 'border-card'
        }`}
      >
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={onChange}
          secureTextEntry={!isRevealed}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          className="min-h-[48px] min-w-0 flex-1 px-3.5 text-[16px]"
        />
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'hide' : 'reveal')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      </View>
    </Field>
  );
}
