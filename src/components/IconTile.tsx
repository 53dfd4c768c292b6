import type { LucideIcon } from 'lucide-react-native';
import React, { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { WHITE } from '@/theme/tokens';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  color: string;
  size?: number;
}

/** A white glyph on a rounded square with a soft gradient. */
export function IconTile({
  icon,
  color,
  size = 60,
}: IconTileProps): React.JSX.Element {
  const gradientId = useId();
  return (
    <View
      className="overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: color,
      }}
    >
      <Svg width={size} height={size} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.6" y2="1">
            <Stop offset="0" stopColor={WHITE} stopOpacity={0.24} />
            <Stop offset="0.8" stopColor={WHITE} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={size} height={size} fill={`url(#${gradientId})`} />
      </Svg>
      <View
        className="items-center justify-center"
        style={StyleSheet.absoluteFill}
      >
        <Icon icon={icon} size={Math.round(size * 0.48)} tone="white" />
      </View>
    </View>
  );
}
