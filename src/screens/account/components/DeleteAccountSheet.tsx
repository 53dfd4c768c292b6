import React, { useState } from 'react';
import type { User } from '@/api/types';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useManageSubscription } from '@/features/billing/use-manage-subscription';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { useTranslate } from '../locales';

interface DeleteAccountSheetProps {
  user: User;
  ownsFamily: boolean;
  noteCount: number;
  isOpen: boolean;
  /** A rejection is shown in the sheet. */
  onDelete(recordAction: 'keep' | 'erase'): Promise<void>;
  onClose(): void;
}

export function DeleteAccountSheet({
  user,
  ownsFamily,
  noteCount,
  onDelete,
  ...sheetProps
}: DeleteAccountSheetProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const manageAction = useManageSubscription();
  const [keepsNotes, setKeepsNotes] = useState(true);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  const confirmDeletion = (): void => {
    setIsBusy(true);
    setErrorMessage('');
    onDelete(keepsNotes ? 'keep' : 'erase').catch(error => {
      setErrorMessage(describeError(error));
      setIsBusy(false);
    });
  };

  return (
    <Sheet title={t('deleteTitle')} {...sheetProps}>
      <Text tone="muted" className="px-1">
        {t('deleteMessage')}
      </Text>
      {user.planId !== 'free' && (
        <Banner
          tone="warning"
          message={t('deleteSubscription')}
          action={manageAction}
        />
      )}
      {ownsFamily && <Banner tone="warning" message={t('dissolveMessage')} />}
      {noteCount > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('keepNotes')}
            subtitle={t(keepsNotes ? 'notesKept' : 'notesErased', {
              count: noteCount,
            })}
            value={keepsNotes}
            onChange={setKeepsNotes}
          />
        </RowGroup>
      )}
      {!!errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        variant="destructive"
        label={t('deleteConfirm')}
        isBusy={isBusy}
        onPress={confirmDeletion}
      />
      <Button
        variant="secondary"
        label={tCommon('cancel')}
        isDisabled={isBusy}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
