import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import React from 'react';
import { View } from 'react-native';
import { useCommonTranslate } from '@/i18n/common';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TINT_CLASSES = {
  muted: 'bg-fill',
  warning: 'bg-warning/10',
  danger: 'bg-danger/10',
};

interface BannerProps {
  message: string;
  tone?: keyof typeof TINT_CLASSES;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Banner({
  message,
  tone = 'muted',
  icon,
  action,
}: BannerProps): React.JSX.Element {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`overflow-hidden rounded-control bg-card`}
    >
      <View
        className={`flex-row gap-3 px-3.5 pt-3 ${action ? '' : 'pb-3'} ${
          TINT_CLASSES[tone]
        }`}
      >
        <Icon
          icon={icon ?? (tone === 'danger' ? CircleAlert : Info)}
          tone={tone}
          size={19}
        />
        <View className="flex-1">
          <Text variant="label" weight="regular">
            {message}
          </Text>
          {action && (
            <View className="-ml-1 items-start">
              <Button variant="inline" {...action} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

export function OfflineBanner(): React.JSX.Element {
  const t = useCommonTranslate();
  return <Banner icon={WifiOff} message={t('errors.offline')} />;
}
