import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { Icon } from './Icon';
import { Text, type Tone } from './Text';

export interface ListRowProps
  extends Pick<
    PressableProps,
    'role' | 'aria-checked' | 'accessibilityActions' | 'onAccessibilityAction'
  > {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  subtitleTone?: Tone;
  icon?: LucideIcon;
  /** Replaces `icon`. */
  leading?: React.ReactNode;
  /** Muted text, or any content that is not itself pressable. */
  trailing?: React.ReactNode;
  /** A control at the end of the row, outside the row's own press area. */
  control?: React.ReactNode;
  hasChevron?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  subtitleTone = 'muted',
  icon,
  leading,
  trailing,
  control,
  hasChevron,
  onPress,
  ...accessibilityProps
}: ListRowProps): React.JSX.Element {
  const className =
    'min-h-[52px] flex-1 flex-row items-center gap-3 px-4 py-2.5';
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} tone={titleTone} />)}
      <View className="flex-1">
        <Text weight="medium" tone={titleTone} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" tone={subtitleTone} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {typeof trailing === 'string' ? (
        <Text tone="muted" isNumeric className="max-w-[55%] text-right">
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {hasChevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${className} active:bg-fill`}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View className={className}>{content}</View>
      )}
      {control && <View className="flex-row items-center pr-2">{control}</View>}
    </View>
  );
}
