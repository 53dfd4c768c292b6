import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import React from 'react';
import { Pressable } from 'react-native';
import { useServices } from '@/services/services-context';
import { Icon } from './Icon';

interface CheckButtonProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckButton({
  label,
  isChecked,
  onChange,
}: CheckButtonProps): React.JSX.Element {
  const { haptics } = useServices();
  const toggleChecked = (): void => {
    haptics.playFeedback(isChecked ? 'selection' : 'success');
    onChange(!isChecked);
  };
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggleChecked}
      className="h-11 w-11 items-center justify-center active:opacity-50"
    >
      <Icon
        icon={isChecked ? CircleCheck : Circle}
        size={26}
        tone={isChecked ? 'success' : 'muted'}
      />
    </Pressable>
  );
}
