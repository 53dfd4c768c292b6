import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import React, { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';

interface FormScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** The screen closes when it resolves. When it rejects, the form stays and shows the cause. */
  onSave(values: Values): Promise<unknown>;
  /** Resolves to whether the record was deleted. */
  onDelete?(): Promise<boolean>;
  children: React.ReactNode;
}

/** An add or edit form, which asks before it discards changes. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  onSave,
  onDelete,
  children,
}: FormScreenProps<Values>): React.JSX.Element {
  const t = useCommonTranslate();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { isDirty, isSubmitting } = form.formState;
  const [saveError, setSaveError] = useState<unknown>();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(isDirty && !isClosing, () => setIsConfirming(true));
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  const submitForm = form.handleSubmit(async values => {
    try {
      await onSave(values);
      haptics.playFeedback('success');
      setIsClosing(true);
    } catch (error) {
      haptics.playFeedback('error');
      setSaveError(error);
    }
  });

  return (
    <Screen
      title={title}
      leading="close"
      actions={
        onDelete && (
          <IconButton
            icon={Trash}
            tone="danger"
            label={t('delete')}
            onPress={() => onDelete().then(setIsClosing)}
          />
        )
      }
      footer={
        <>
          {!!saveError && (
            <Banner tone="danger" message={describeError(saveError)} />
          )}
          <Button
            label={t('save')}
            isBusy={isSubmitting || isClosing}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
      <ConfirmSheet
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('discard')}
        isOpen={isConfirming}
        onConfirm={() => setIsClosing(true)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
