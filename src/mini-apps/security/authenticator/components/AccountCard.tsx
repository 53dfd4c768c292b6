import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import React from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useCopySecret } from '@/features/app-lock/use-copy-secret';
import { useServices } from '@/services/services-context';
import { useColors } from '@/theme/ThemeProvider';
import { useTranslate } from '../locales';
import { generateCode, getAccountTitle, getSecondsRemaining } from '../otp';
import type { TotpAccount } from '../schema';

const EXPIRY_WARNING_SECONDS = 5;

interface AccountCardProps {
  account: TotpAccount;
  secret?: string;
  now: Date;
  isEditing: boolean;
  onEdit(): void;
  onNextCode(): void;
}

function groupDigits(code: string): string {
  const index = Math.floor(code.length / 2);
  return `${code.slice(0, index)} ${code.slice(index)}`;
}

export function AccountCard({
  account,
  secret,
  now,
  isEditing,
  onEdit,
  onNextCode,
}: AccountCardProps): React.JSX.Element {
  const t = useTranslate();
  const colors = useColors();
  const { cryptography } = useServices();
  const copySecret = useCopySecret();
  const title = getAccountTitle(account);
  const code =
    secret && generateCode(cryptography, { ...account, secret }, now);
  const seconds = getSecondsRemaining(account.period, now);
  const tone =
    account.counter === null && seconds <= EXPIRY_WARNING_SECONDS
      ? 'danger'
      : 'link';

  const renderControl = (): React.JSX.Element => {
    if (isEditing || !code) {
      return (
        <IconButton
          icon={Pencil}
          label={t('editNamed', { name: title })}
          onPress={onEdit}
        />
      );
    }
    if (account.counter !== null) {
      return (
        <IconButton
          icon={RefreshCw}
          label={t('nextCode', { name: title })}
          onPress={onNextCode}
        />
      );
    }
    return (
      <View className="w-11 items-center">
        <ProgressRing
          progress={seconds / account.period}
          color={colors[tone]}
          size={36}
          strokeWidth={3.5}
          label={t('secondsLeft', { seconds })}
        >
          <Text
            variant="caption"
            weight="bold"
            isNumeric
            allowFontScaling={false}
          >
            {seconds}
          </Text>
        </ProgressRing>
      </View>
    );
  };

  return (
    <View className="mb-2.5 flex-row items-center rounded-card bg-card pr-3">
      <Pressable
        role="button"
        accessibilityHint={isEditing ? undefined : t('copyHint')}
        onPress={() => (code && !isEditing ? copySecret(code) : onEdit())}
        onLongPress={onEdit}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-60"
      >
        <Avatar name={title} size={42} />
        <View className="flex-1">
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {title}
            {!!account.issuer && !!account.label && (
              <Text
                variant="label"
                weight="regular"
                tone="muted"
              >{` · ${account.label}`}</Text>
            )}
          </Text>
          {code ? (
            <Text
              variant="title"
              weight="semibold"
              tone={tone}
              isNumeric
              className="tracking-wider"
            >
              {groupDigits(code)}
            </Text>
          ) : (
            <Text variant="secondary" tone="danger">
              {t('missingSecret')}
            </Text>
          )}
        </View>
      </Pressable>
      {renderControl()}
    </View>
  );
}
