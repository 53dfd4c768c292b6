import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import { Pressable } from 'react-native';
import { useCommonTranslate } from '@/i18n/common';
import { Icon } from './Icon';

interface AddButtonProps {
  onPress(): void;
}

/** Floats at the bottom right of its parent. A list under it needs 96 points of bottom padding. */
export function AddButton({ onPress }: AddButtonProps): React.JSX.Element {
  const t = useCommonTranslate();
  return (
    <Pressable
      role="button"
      aria-label={t('add')}
      onPress={() => onPress()}
      className="absolute bottom-4 right-5 h-[58px] w-[58px] items-center justify-center rounded-full bg-primary active:opacity-70"
    >
      <Icon icon={Plus} size={28} tone="white" />
    </Pressable>
  );
}
