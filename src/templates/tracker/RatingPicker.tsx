import AngryIcon from 'lucide-react-native/icons/angry';
import FrownIcon from 'lucide-react-native/icons/frown';
import LaughIcon from 'lucide-react-native/icons/laugh';
import MehIcon from 'lucide-react-native/icons/meh';
import SmileIcon from 'lucide-react-native/icons/smile';
import React from 'react';
import { Pressable, View } from 'react-native';
import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { translateCommon } from '@/i18n/common';

/** For ratings 1 to 5. Each color is dark enough for white text. */
export const RATING_STYLES = [
  { icon: AngryIcon, color: '#B3261E' },
  { icon: FrownIcon, color: '#B0540A' },
  { icon: MehIcon, color: '#6B6B72' },
  { icon: SmileIcon, color: '#0B7C93' },
  { icon: LaughIcon, color: '#18804A' },
];

export function getRatingName(rating: number): string {
  return translateCommon(
    `ratings.${
      (['awful', 'poor', 'okay', 'good', 'great'] as const)[rating - 1]
    }`,
  );
}

interface RatingPickerProps {
  label: string;
  value: number;
  onChange(rating: number): void;
}

export function RatingPicker({
  label,
  value,
  onChange,
}: RatingPickerProps): React.JSX.Element {
  return (
    <Field label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row rounded-card bg-card py-3"
      >
        {RATING_STYLES.map(({ icon, color }, index) => (
          <Pressable
            key={color}
            role="radio"
            aria-checked={value === index + 1}
            onPress={() => onChange(index + 1)}
            className="flex-1 items-center gap-1 active:opacity-60"
          >
            <View
              className="h-11 w-11 items-center justify-center rounded-full"
              style={value === index + 1 && { backgroundColor: color }}
            >
              <Icon
                icon={icon}
                size={28}
                tone={value === index + 1 ? 'white' : 'muted'}
              />
            </View>
            <Text
              variant="caption"
              tone={value === index + 1 ? 'foreground' : 'muted'}
              numberOfLines={1}
            >
              {getRatingName(index + 1)}
            </Text>
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
