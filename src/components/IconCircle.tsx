import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { View } from 'react-native';
import { withOpacity } from '@/theme/tokens';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  color: string;
  size?: number;
}

/** A colored glyph on a tint of the same color. */
export function IconCircle({
  icon,
  color,
  size = 38,
}: IconCircleProps): React.JSX.Element {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: withOpacity(color, 0.16),
      }}
    >
      <Icon icon={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}
