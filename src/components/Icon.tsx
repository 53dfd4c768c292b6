import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { useColors } from '@/theme/ThemeProvider';
import { WHITE } from '@/theme/tokens';
import type { Tone } from './Text';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  isFilled?: boolean;
}

/** Decorative: the control around it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'muted',
  color,
  isFilled,
}: IconProps): React.JSX.Element {
  const colors = useColors();
  const strokeColor = color ?? (tone === 'white' ? WHITE : colors[tone]);
  return (
    <Glyph
      size={size}
      color={strokeColor}
      fill={isFilled ? strokeColor : 'none'}
      aria-hidden
    />
  );
}
