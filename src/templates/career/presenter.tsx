import DownloadIcon from 'lucide-react-native/icons/download';
import React, { useState } from 'react';
import { Pressable, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useShowToast } from '@/components/Toast';
import type {
  ResultPresenter,
  ResultViewProps,
} from '@/features/catalog/contributions';
import { useRequireSignIn } from '@/features/session/use-require-sign-in';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { getErrorDetails } from '@/lib/errors';
import { careerApi } from './api';
import { useTranslate } from './locales';

type CareerDocument = Schemas['CareerDocument'];
type Block = Schemas['DocumentBlock'];

const LETTER_SIZE_REGION_PATTERN = /-(US|CA|MX|PH)$/;
const BLOCK_STYLES = {
  title: { variant: 'subtitle' },
  heading: { weight: 'bold', tone: 'link', className: 'mt-4' },
  subheading: { weight: 'semibold', className: 'mt-2' },
  detail: { variant: 'secondary', tone: 'muted' },
  paragraph: { variant: 'label', weight: 'regular', className: 'mt-2' },
  bullet: { variant: 'label', weight: 'regular' },
} as const;

function formatBlock({ type, text }: Block): string {
  return type === 'bullet' ? `• ${text}` : text;
}

function CareerDocumentView({
  result,
  onChange,
}: ResultViewProps<CareerDocument>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { locale } = useFormatters();
  const showToast = useShowToast();
  const requireSignIn = useRequireSignIn();
  const [shareDocument, { isLoading, originalArgs }] =
    careerApi.useShareCareerDocumentMutation();
  const [editedIndex, setEditedIndex] = useState<number>();

  const exportDocument = async (format: 'pdf' | 'docx'): Promise<void> => {
    const pageSize = LETTER_SIZE_REGION_PATTERN.test(locale) ? 'letter' : 'a4';
    const { error } = await shareDocument({
      fileName: result.title,
      body: { format, pageSize, blocks: result.blocks },
    });
    if (error) {
      showToast({
        message:
          getErrorDetails(error).code === 'character_unsupported'
            ? t('characterUnsupported')
            : describeError(error),
      });
    }
  };

  const changeText = (text: string): void =>
    onChange({
      ...result,
      blocks: result.blocks.map((block, index) =>
        index === editedIndex ? { ...block, text } : block,
      ),
    });

  return (
    <>
      <View className="flex-row gap-3">
        {(['pdf', 'docx'] as const).map(format => (
          <View key={format} className="flex-1">
            <Button
              variant="secondary"
              icon={DownloadIcon}
              label={format.toUpperCase()}
              isBusy={isLoading && originalArgs?.body.format === format}
              onPress={() => requireSignIn(() => exportDocument(format))}
            />
          </View>
        ))}
      </View>
      <Card>
        {result.blocks.map(
          (block, index) =>
            block.text !== '' && (
              <Pressable
                key={index}
                role="button"
                accessibilityHint={tCommon('edit')}
                onPress={() => setEditedIndex(index)}
                className="py-1 active:opacity-50"
              >
                <Text {...BLOCK_STYLES[block.type]}>{formatBlock(block)}</Text>
              </Pressable>
            ),
        )}
      </Card>
      <Text variant="secondary" tone="muted" className="text-center">
        {t('editHint')}
      </Text>
      {editedIndex !== undefined && (
        <Sheet
          title={tCommon('edit')}
          isOpen
          onClose={() => setEditedIndex(undefined)}
        >
          <TextField
            label={t('text')}
            value={result.blocks[editedIndex].text}
            onChangeText={changeText}
            maxLength={3000}
            multiline
            autoFocus
          />
          <Button
            label={tCommon('done')}
            onPress={() => setEditedIndex(undefined)}
          />
        </Sheet>
      )}
    </>
  );
}

export const presenter: ResultPresenter<CareerDocument> = {
  View: CareerDocumentView,
  summarize: ({ title, blocks }) => ({
    title,
    text: blocks
      .filter(block => block.text !== '')
      .map(
        block =>
          (/heading|paragraph/.test(block.type) ? '\n' : '') +
          formatBlock(block),
      )
      .join('\n'),
  }),
};
