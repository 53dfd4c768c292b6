import CircleAlert from 'lucide-react-native/icons/circle-alert';
import React from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  message?: string;
}

export function FieldError({
  message,
}: FieldErrorProps): React.JSX.Element | null {
  return message ? (
    <View role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon icon={CircleAlert} size={16} tone="danger" />
      <Text variant="label" weight="regular" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  ) : null;
}

interface FieldProps {
  label: string;
  error?: string;
  children: React.ReactNode;
}

/** A label above any input, and its error below. */
export function Field({
  label,
  error,
  children,
}: FieldProps): React.JSX.Element {
  return (
    <View className="gap-1.5">
      <Text variant="secondary" weight="medium" tone="muted" className="px-1">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}
