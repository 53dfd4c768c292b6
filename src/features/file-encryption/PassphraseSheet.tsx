import React from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { FormTextField } from '@/components/TextField';
import { describeEncryptionError } from './describe-error';
import { useTranslate } from './locales';

const MIN_PASSPHRASE_LENGTH = 8;

interface PassphraseSheetProps {
  mode: 'export' | 'import';
  /** The sheet closes when it resolves, and shows the cause when it rejects. */
  onSubmit(passphrase: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for the passphrase of an archive. It is open while it is mounted. */
export function PassphraseSheet({
  mode,
  onSubmit,
  onClose,
}: PassphraseSheetProps): React.JSX.Element {
  const t = useTranslate();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const submitForm = handleSubmit(({ passphrase }) =>
    onSubmit(passphrase).then(onClose, error =>
      setError('root', { message: describeEncryptionError(error) }),
    ),
  );
  const fieldProps = {
    control,
    secureTextEntry: true,
    autoCapitalize: 'none',
    autoCorrect: false,
  } as const;
  return (
    <Sheet
      title={t(`${mode}.title`)}
      isOpen
      onClose={() => !formState.isSubmitting && onClose()}
    >
      <Text tone="muted" className="px-1">
        {t(`${mode}.message`)}
      </Text>
      <FormTextField
        {...fieldProps}
        name="passphrase"
        label={t('passphrase')}
        rules={{
          validate: value =>
            mode === 'import' ||
            value.length >= MIN_PASSPHRASE_LENGTH ||
            t('tooShort', { length: MIN_PASSPHRASE_LENGTH }),
        }}
      />
      {mode === 'export' && (
        <FormTextField
          {...fieldProps}
          name="confirmation"
          label={t('confirmation')}
          rules={{
            validate: (value, { passphrase }) =>
              value === passphrase || t('mismatch'),
          }}
        />
      )}
      {!!formState.errors.root?.message && (
        <Banner tone="danger" message={formState.errors.root.message} />
      )}
      <Button
        label={t(`${mode}.submit`)}
        isBusy={formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
