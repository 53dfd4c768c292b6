import UserIcon from 'lucide-react-native/icons/user';
import React from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

// Dark enough for a white initial.
const AVATAR_COLORS = [
  '#0B7C93',
  '#BA4E0A',
  '#6A48F0',
  '#18804A',
  '#C92A58',
  '#4A48D4',
];
const GUEST_COLOR = '#76767C';

interface AvatarProps {
  /** A guest has none. */
  name?: string;
  size?: number;
}

export function Avatar({ name, size = 36 }: AvatarProps): React.JSX.Element {
  const initial = name && [...name][0].toUpperCase();
  const backgroundColor = initial
    ? AVATAR_COLORS[initial.charCodeAt(0) % AVATAR_COLORS.length]
    : GUEST_COLOR;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      {initial ? (
        <Text
          variant={size > 44 ? 'subtitle' : 'label'}
          weight="bold"
          tone="white"
          allowFontScaling={false}
        >
          {initial}
        </Text>
      ) : (
        <Icon icon={UserIcon} tone="white" size={size * 0.55} />
      )}
    </View>
  );
}
