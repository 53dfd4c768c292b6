import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import React, { useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { useDependencies } from '@/features/app-lock/use-unlocked-query';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { ValueRow } from '../components/ValueRow';
import { type PasswordRoutes, useCredentials } from '../credentials-context';
import { describeCredentialError } from '../describe-error';
import { useCredential } from '../hooks/use-credential';
import { useTranslate } from '../locales';
import { deleteCredential, getDisplayName } from '../repository';

export function CredentialScreen({
  navigation,
  route,
}: NativeStackScreenProps<PasswordRoutes, 'Credential'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatDate } = useFormatters();
  const dependencies = useDependencies();
  const showError = useShowError();
  const { query } = useCredentials();
  const { credential, secret } = useCredential(route.params.id);
  const [isDeleting, setIsDeleting] = useState(false);
  if (!credential) {
    return <Screen>{null}</Screen>;
  }

  const name = getDisplayName(credential);
  return (
    <Screen
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={tCommon('edit')}
            isDisabled={!secret.data}
            onPress={() =>
              navigation.navigate('CredentialForm', { id: credential.id })
            }
          />
          <IconButton
            icon={Trash}
            tone="danger"
            label={tCommon('delete')}
            onPress={() => setIsDeleting(true)}
          />
        </>
      }
    >
      <View className="items-center gap-1 pb-2">
        <Avatar name={name} size={64} />
        <Text role="heading" variant="subtitle" className="pt-1 text-center">
          {name}
        </Text>
        <Text variant="secondary" tone="muted">
          {t('updated', {
            date: formatDate(
              toCalendarDate(new Date(credential.updatedAt)),
              'medium',
            ),
          })}
        </Text>
      </View>
      {!!secret.error && (
        <Banner
          tone="danger"
          message={describeCredentialError(secret.error)}
          action={{ label: tCommon('retry'), onPress: secret.refetch }}
        />
      )}
      {credential.isWeak && <Banner tone="danger" message={t('weakWarning')} />}
      {credential.isReused && (
        <Banner tone="warning" message={t('reusedWarning')} />
      )}
      <RowGroup>
        {credential.username !== '' && (
          <ValueRow label={t('username')} value={credential.username} />
        )}
        {secret.data && (
          <ValueRow
            label={t('password')}
            value={secret.data.password}
            isMasked
          />
        )}
        {credential.site !== '' && (
          <ValueRow label={t('site')} value={credential.site} />
        )}
        {!!secret.data?.notes && (
          <ValueRow label={t('notes')} value={secret.data.notes} />
        )}
      </RowGroup>
      {!!secret.data?.previousPassword && (
        <RowGroup>
          <ValueRow
            label={t('previousPassword')}
            value={secret.data.previousPassword}
            isMasked
          />
        </RowGroup>
      )}
      <ConfirmSheet
        title={t('deleteTitle', { name })}
        message={t('deleteMessage')}
        confirmLabel={tCommon('delete')}
        isOpen={isDeleting}
        onConfirm={() =>
          deleteCredential(dependencies, credential)
            .then(navigation.goBack, showError)
            .finally(query.refetch)
        }
        onClose={() => setIsDeleting(false)}
      />
    </Screen>
  );
}
