import Smartphone from 'lucide-react-native/icons/smartphone';
import React from 'react';
import { Banner } from '@/components/Banner';
import { type Preference, usePreference } from '@/store/preferences';
import { useTranslate } from './locales';

interface DeviceOnlyNoticeProps {
  message: string;
  isDismissed: Preference<boolean>;
}

/** Says that secrets exist only on this phone, until the user acknowledges it. */
export function DeviceOnlyNotice({
  message,
  isDismissed: preference,
}: DeviceOnlyNoticeProps): React.JSX.Element | null {
  const t = useTranslate();
  const [isDismissed, setIsDismissed] = usePreference(preference);
  return isDismissed ? null : (
    <Banner
      tone="warning"
      icon={Smartphone}
      message={message}
      action={{ label: t('acknowledge'), onPress: () => setIsDismissed(true) }}
    />
  );
}
