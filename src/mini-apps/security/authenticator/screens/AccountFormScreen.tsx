import React, { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { FormChoice, FormStepperRow } from '@/components/FormChoices';
import { FormTextField } from '@/components/TextField';
import { useDependencies } from '@/features/app-lock/use-unlocked-query';
import { FormScreen } from '@/templates/tracker/FormScreen';
import { getIdentity, useAccounts } from '../accounts-context';
import { describeAccountError } from '../describe-error';
import { useTranslate } from '../locales';
import { HASH_NAMES, type NewAccount, normalizeAccount } from '../otp';
import { isAccountLink, parseLink } from '../parse-accounts';
import { addAccounts } from '../repository';

const DEFAULT_VALUES = {
  secret: '',
  issuer: '',
  label: '',
  type: 'totp',
  algorithm: 'SHA1',
  digits: 6,
  period: 30,
};
type Values = typeof DEFAULT_VALUES;

/** A link states its own settings; a typed name replaces the link's. */
function buildAccounts(values: Values): NewAccount[] {
  if (!isAccountLink(values.secret)) {
    return [normalizeAccount(values)];
  }
  return parseLink(values.secret).accounts.map(account => ({
    ...account,
    issuer: values.issuer.trim() || account.issuer,
    label: values.label.trim() || account.label,
  }));
}

export function AccountFormScreen(): React.JSX.Element {
  const t = useTranslate();
  const dependencies = useDependencies();
  const { query } = useAccounts();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const [showsSettings, setShowsSettings] = useState(false);
  const { control } = form;

  const validateSecret = (_secret: string, values: Values): string | true => {
    try {
      const { accounts, skipped } = isAccountLink(values.secret)
        ? parseLink(values.secret)
        : { accounts: [normalizeAccount(values)], skipped: [] };
      if (accounts.length !== 1 || skipped.length > 0) {
        return t('errors.transfer_link');
      }
      return query.data?.map(getIdentity).includes(getIdentity(accounts[0]))
        ? t('errors.duplicate')
        : true;
    } catch (error) {
      return describeAccountError(error);
    }
  };

  return (
    <FormScreen
      title={t('addAccount')}
      form={form}
      onSave={values =>
        addAccounts(dependencies, buildAccounts(values)).then(query.refetch)
      }
    >
      <FormTextField
        control={control}
        name="secret"
        label={t('secret')}
        placeholder={t('secretPlaceholder')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="visible-password"
        rules={{ required: t('secretRequired'), validate: validateSecret }}
      />
      <FormTextField
        control={control}
        name="issuer"
        label={t('issuer')}
        placeholder={t('issuerPlaceholder')}
        maxLength={200}
        rules={{
          validate: (issuer, { label, secret }) =>
            isAccountLink(secret) ||
            !!(issuer + label).trim() ||
            t('nameRequired'),
        }}
      />
      <FormTextField
        control={control}
        name="label"
        label={t('label')}
        placeholder={t('labelPlaceholder')}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {showsSettings ? (
        <>
          <FormChoice
            control={control}
            name="type"
            label={t('type')}
            values={['totp', 'hotp']}
            getLabel={type => t(type === 'totp' ? 'timeBased' : 'counterBased')}
          />
          <FormChoice
            control={control}
            name="algorithm"
            label={t('algorithm')}
            values={Object.keys(HASH_NAMES)}
            getLabel={name => name.replace('SHA', 'SHA-')}
          />
          <RowGroup>
            <FormStepperRow
              control={control}
              name="digits"
              label={t('digits')}
              min={6}
              max={8}
            />
            <FormStepperRow
              control={control}
              name="period"
              label={t('period')}
              min={10}
              max={120}
              step={5}
              formatValue={seconds => `${seconds} s`}
            />
          </RowGroup>
        </>
      ) : (
        <Button
          variant="plain"
          label={t('moreSettings')}
          onPress={() => setShowsSettings(true)}
        />
      )}
    </FormScreen>
  );
}
