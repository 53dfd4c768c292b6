import SendIcon from 'lucide-react-native/icons/send';
import React from 'react';
import { View } from 'react-native';
import type { AiResult } from '@/api/types';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/Toast';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { useServices } from '@/services/services-context';
import { useTranslate } from './locales';

function EmailResultView({
  result: { subject, body },
}: ResultViewProps<AiResult<'email-composer'>>): React.JSX.Element {
  const t = useTranslate();
  const { sharing } = useServices();
  const showToast = useShowToast();
  const openMailApp = (): Promise<void> =>
    sharing
      .openUrl(
        `mailto:?subject=${encodeURIComponent(
          subject,
        )}&body=${encodeURIComponent(body)}`,
      )
      .catch(() => showToast({ message: t('noMailApp') }));
  return (
    <>
      <RowGroup>
        {subject !== '' && (
          <View className="gap-0.5 p-4">
            <Text variant="secondary" tone="muted">
              {t('subject')}
            </Text>
            <Text variant="header" selectable>
              {subject}
            </Text>
          </View>
        )}
        <Text selectable className="p-4">
          {body}
        </Text>
      </RowGroup>
      <Button
        variant="secondary"
        icon={SendIcon}
        label={t('openInMail')}
        onPress={openMailApp}
      />
    </>
  );
}

export const presenter: ResultPresenter<AiResult<'email-composer'>> = {
  View: EmailResultView,
  summarize: ({ subject, body }) => ({
    title: subject || body.slice(0, 60),
    text: `${subject}\n\n${body}`.trim(),
  }),
};
