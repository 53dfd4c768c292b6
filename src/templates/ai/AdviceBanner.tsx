import React from 'react';
import { Banner } from '@/components/Banner';
import { translate } from './locales';

/** For copied and shared text. `detail` says whom to ask instead. */
export function formatAdviceNotice(detail: string): string {
  return `${translate('notAdvice')} ${detail}`;
}

interface AdviceBannerProps {
  detail: string;
}

export function AdviceBanner({ detail }: AdviceBannerProps): React.JSX.Element {
  return <Banner tone="warning" message={formatAdviceNotice(detail)} />;
}
