import Sparkles from 'lucide-react-native/icons/sparkles';
import React from 'react';
import { Banner, OfflineBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useSession } from '@/features/session/session-slice';
import { countCreditsLeft } from '@/features/session/user';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';
import { useIsOnline } from '@/store/connectivity';
import { isAiErrorCode, useTranslate } from './locales';
import type { AiRun } from './runs-slice';

function useCostText(): string {
  const t = useTranslate();
  const { clock } = useServices();
  const { user } = useSession();
  if (!user) {
    return t('costGuest');
  }
  if (user.monthlyAiCredits === null) {
    return t('costUnlimited');
  }
  const left = countCreditsLeft(user, clock.getNow());
  return left === null
    ? t('cost')
    : t('costWithBalance', { left, limit: user.monthlyAiCredits });
}

interface GenerateFooterProps {
  run: AiRun | undefined;
  label?: string;
  isDisabled?: boolean;
  onGenerate(): void;
}

/** The Generate button with its cost, under the cause of the last failure. */
export function GenerateFooter({
  run,
  label,
  isDisabled,
  onGenerate,
}: GenerateFooterProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const isOnline = useIsOnline();
  const costText = useCostText();
  const error = run?.phase === 'failed' ? run.error : undefined;
  const cause =
    error &&
    (isAiErrorCode(error.code)
      ? t(`errors.${error.code}`)
      : describeError(error));
  return (
    <>
      {!isOnline && <OfflineBanner />}
      {isOnline && !!cause && (
        <Banner
          tone="danger"
          message={
            run?.job?.status === 'failed'
              ? `${cause} ${t('notCharged')}`
              : cause
          }
        />
      )}
      <Button
        icon={Sparkles}
        label={error ? tCommon('retry') : label ?? t('generate')}
        isDisabled={isDisabled || !isOnline}
        onPress={onGenerate}
      />
      <Text variant="secondary" tone="muted" className="text-center">
        {costText}
      </Text>
    </>
  );
}
