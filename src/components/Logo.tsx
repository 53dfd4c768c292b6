import React from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { CATEGORY_COLORS } from '@/theme/tokens';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 30 }: LogoProps): React.JSX.Element {
  return (
    <Svg width={size} height={size} viewBox="0 0 30 30" aria-hidden>
      <Rect width={14} height={14} rx={4} fill={CATEGORY_COLORS.ai} />
      <Circle cx={23} cy={7} r={7} fill={CATEGORY_COLORS.fitness} />
      <Circle cx={7} cy={23} r={7} fill={CATEGORY_COLORS.finance} />
      <Rect
        x={16}
        y={16}
        width={14}
        height={14}
        rx={4}
        fill={CATEGORY_COLORS.productivity}
      />
    </Svg>
  );
}
