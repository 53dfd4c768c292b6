import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Footprints from 'lucide-react-native/icons/footprints';
import MicOff from 'lucide-react-native/icons/mic-off';
import React from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useCommonTranslate } from '@/i18n/common';
import type { PermissionName, PermissionStatus } from '@/services/permissions';
import { useServices } from '@/services/services-context';
import { useTranslate } from './locales';

const ICONS: Record<PermissionName, LucideIcon> = {
  bluetooth: BluetoothOff,
  camera: CameraOff,
  microphone: MicOff,
  speech: MicOff,
  motion: Footprints,
  notifications: BellOff,
};

interface PermissionBannerProps {
  name: PermissionName;
  status: PermissionStatus | undefined;
}

/** Explains a refused permission on a screen that works without it. Otherwise renders nothing. */
export function PermissionBanner({
  name,
  status,
}: PermissionBannerProps): React.JSX.Element | null {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { permissions } = useServices();
  if (status === 'unavailable') {
    return <Banner icon={ICONS[name]} message={t('unavailable')} />;
  }
  return status === 'denied' ? (
    <Banner
      tone="warning"
      icon={ICONS[name]}
      message={t(`${name}.message`)}
      action={{ label: tCommon('settings'), onPress: permissions.openSettings }}
    />
  ) : null;
}

interface PermissionDeniedStateProps extends PermissionBannerProps {
  color: string;
  /** Says why this screen needs the permission. */
  message?: string;
  /** Buttons for what works without it. */
  children?: React.ReactNode;
}

/** Replaces the content of a screen that cannot work without the permission. */
export function PermissionDeniedState({
  name,
  status,
  color,
  message,
  children,
}: PermissionDeniedStateProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { permissions } = useServices();
  const isUnavailable = status === 'unavailable';
  return (
    <EmptyState
      icon={ICONS[name]}
      color={color}
      title={t(isUnavailable ? 'unavailable' : `${name}.title`)}
      message={isUnavailable ? undefined : message ?? t(`${name}.message`)}
    >
      {!isUnavailable && (
        <Button
          label={tCommon('settings')}
          onPress={permissions.openSettings}
        />
      )}
      {children}
    </EmptyState>
  );
}
