import FileText from 'lucide-react-native/icons/file-text';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { FieldError } from '@/components/Field';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { TextInput } from '@/components/TextInput';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { countUtf8Bytes } from '@/lib/text';
import { MONOSPACE_FONT } from '@/theme/tokens';
import { useTranslate } from './locales';
import type { TextToolInput } from './use-text-input';

// A native text input lays out all of its text on every change.
const MAX_EDITABLE_LENGTH = 50_000;

interface InputSectionProps {
  input: TextToolInput;
  /** For a screen with more than one input. */
  title?: string;
  placeholder: string;
  /** Uses the body font instead of a monospaced one. */
  isProse?: boolean;
}

export function InputSection({
  input,
  title,
  placeholder,
  isProse,
}: InputSectionProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatBytes } = useFormatters();
  const actions = (
    <View className="flex-row gap-2">
      {(input.text !== '' || input.file) && (
        <Button
          variant="inline"
          label={tCommon('clear')}
          onPress={() => input.setText('')}
        />
      )}
      <Button variant="inline" label={t('paste')} onPress={input.pasteText} />
      <Button variant="inline" label={t('openFile')} onPress={input.openFile} />
    </View>
  );
  return (
    <Section title={title ?? t('input')} trailing={actions}>
      {input.file || input.text.length > MAX_EDITABLE_LENGTH ? (
        <RowGroup>
          <ListRow
            icon={FileText}
            title={
              input.file?.name ??
              t('largeInput', {
                size: formatBytes(countUtf8Bytes(input.text)),
              })
            }
            subtitle={
              input.file
                ? formatBytes(input.file.sizeBytes)
                : t('largeInputHint')
            }
          />
        </RowGroup>
      ) : (
        <TextInput
          aria-label={title ?? t('input')}
          placeholder={placeholder}
          value={input.text}
          onChangeText={input.setText}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          className={`h-[150px] rounded-card bg-card p-3.5 ${
            isProse ? 'text-[16px]' : 'text-[13px]'
          }`}
          style={!isProse && styles.code}
        />
      )}
      <FieldError message={input.errorMessage} />
    </Section>
  );
}

const styles = StyleSheet.create({ code: { fontFamily: MONOSPACE_FONT } });
