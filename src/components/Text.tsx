import React from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import { MONOSPACE_FONT } from '@/theme/tokens';

const VARIANTS = {
  figure: { size: 'text-[34px] leading-[41px]', weight: 'bold' },
  title: { size: 'text-[28px] leading-[34px]', weight: 'bold' },
  subtitle: { size: 'text-[22px] leading-[28px]', weight: 'bold' },
  header: { size: 'text-[18px] leading-[24px]', weight: 'bold' },
  body: { size: 'text-[16px] leading-[22px]', weight: 'regular' },
  label: { size: 'text-[14px] leading-[19px]', weight: 'medium' },
  secondary: { size: 'text-[13px] leading-[18px]', weight: 'regular' },
  caption: { size: 'text-[12px] leading-[15px]', weight: 'medium' },
  code: { size: 'text-[13px] leading-[20px]', weight: 'regular' },
} as const;

const WEIGHT_CLASSES = {
  regular: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  link: 'text-link',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  background: 'text-background',
  white: 'text-white',
};

export type Tone = keyof typeof TONE_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: keyof typeof WEIGHT_CLASSES;
  /** Uses tabular numerals. */
  isNumeric?: boolean;
}

/** `className` is for layout only; size, color and weight come from the props. */
export function Text({
  variant = 'body',
  tone = 'foreground',
  weight = VARIANTS[variant].weight,
  isNumeric = variant === 'figure',
  className = '',
  style,
  ...props
}: TextProps): React.JSX.Element {
  return (
    <NativeText
      className={`${VARIANTS[variant].size} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      style={[
        isNumeric && styles.numeric,
        variant === 'code' && styles.code,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ['tabular-nums'] },
  code: { fontFamily: MONOSPACE_FONT },
});
