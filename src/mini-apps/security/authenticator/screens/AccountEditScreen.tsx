import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import React, { useState } from 'react';
import { useForm } from 'react-hook-form';
import { RowGroup } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { FormTextField } from '@/components/TextField';
import { useShowError } from '@/components/Toast';
import { useDependencies } from '@/features/app-lock/use-unlocked-query';
import { useCommonTranslate } from '@/i18n/common';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { type AuthenticatorRoutes, useAccounts } from '../accounts-context';
import { useTranslate } from '../locales';
import { getAccountTitle } from '../otp';
import { deleteAccount, updateAccount } from '../repository';

export function AccountEditScreen({
  navigation,
  route,
}: NativeStackScreenProps<
  AuthenticatorRoutes,
  'AccountEdit'
>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const dependencies = useDependencies();
  const showError = useShowError();
  const { query, refetchRows } = useAccounts();
  const { account } = route.params;
  const form = useForm({
    defaultValues: { issuer: account.issuer, label: account.label },
  });
  const [isDeleting, setIsDeleting] = useState(false);

  const confirmDeletion = async (): Promise<void> => {
    // Unsaved edits would otherwise ask to be discarded.
    form.reset();
    await deleteAccount(dependencies, account).finally(query.refetch);
    navigation.goBack();
  };

  return (
    <FormScreen
      title={t('editAccount')}
      form={form}
      onSave={({ issuer, label }) =>
        updateAccount(dependencies, account.id, {
          issuer: issuer.trim(),
          label: label.trim(),
        }).then(refetchRows)
      }
    >
      <FormTextField
        control={form.control}
        name="issuer"
        label={t('issuer')}
        maxLength={200}
        rules={{
          validate: (issuer, { label }) =>
            !!(issuer + label).trim() || t('nameRequired'),
        }}
      />
      <FormTextField
        control={form.control}
        name="label"
        label={t('label')}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RowGroup>
        <ListRow
          title={t('deleteAccount')}
          titleTone="danger"
          onPress={() => setIsDeleting(true)}
        />
      </RowGroup>
      <ConfirmSheet
        title={t('deleteTitle', { name: getAccountTitle(account) })}
        message={t('deleteMessage')}
        confirmLabel={tCommon('delete')}
        isOpen={isDeleting}
        onConfirm={() => confirmDeletion().catch(showError)}
        onClose={() => setIsDeleting(false)}
      />
    </FormScreen>
  );
}
