import CopyIcon from 'lucide-react-native/icons/copy';
import React from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useCopyText } from '@/features/send-to/use-copy-text';
import { useCommonTranslate } from '@/i18n/common';

interface CopyRowProps {
  label: string;
  value: string;
  badge?: React.ReactNode;
}

/** A labelled value in a RowGroup, which a tap copies. */
export function CopyRow({
  label,
  value,
  badge,
}: CopyRowProps): React.JSX.Element {
  const t = useCommonTranslate();
  const copyText = useCopyText();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('copy')}
      onPress={() => copyText(value)}
      className="gap-1 px-4 py-3 active:bg-fill"
    >
      <View className="flex-row items-center gap-2">
        <Text
          variant="secondary"
          weight="medium"
          tone="muted"
          className="flex-1"
        >
          {label}
        </Text>
        {badge}
        <Icon icon={CopyIcon} size={16} tone="link" />
      </View>
      <Text variant="code">{value}</Text>
    </Pressable>
  );
}
