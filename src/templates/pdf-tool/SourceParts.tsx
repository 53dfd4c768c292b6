/** The parts of a PDF tool's form that deal with its input files. */
import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import React, { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconCircle } from '@/components/IconCircle';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useCurrentMiniApp } from '@/features/catalog/catalog-context';
import { getCurrentFormatters } from '@/i18n/translations';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { translate, useTranslate } from './locales';
import type { PasswordRequest, PdfSource, PdfSources } from './use-pdf-sources';

export function getSourceRowProps({ file, pdf }: PdfSource): ListRowProps {
  return {
    leading: <IconCircle icon={FileText} color={CATEGORY_COLORS.utilities} />,
    title: file.name,
    subtitle: `${translate('pageCount', {
      count: pdf.getPageCount(),
    })} · ${getCurrentFormatters().formatBytes(file.sizeBytes)}`,
  };
}

function PasswordSheet({
  fileName,
  isRetry,
  submitPassword,
}: PasswordRequest): React.JSX.Element {
  const t = useTranslate();
  const [password, setPassword] = useState('');
  return (
    <Sheet
      title={t('passwordTitle')}
      isOpen
      onClose={() => submitPassword(null)}
    >
      <Text tone="muted">{t('passwordMessage', { name: fileName })}</Text>
      <TextField
        label={t('password')}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={() => submitPassword(password)}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        error={isRetry ? t('wrongPassword') : undefined}
      />
      <Button
        label={t('unlock')}
        isDisabled={!password}
        onPress={() => submitPassword(password)}
      />
    </Sheet>
  );
}

interface SourceStatusProps {
  input: PdfSources;
  /** Shown until a file is chosen. */
  intro: { title: string; message: string; label: string };
}

/** The empty state, refused files and the password question. */
export function SourceStatus({
  input,
  intro,
}: SourceStatusProps): React.JSX.Element {
  const t = useTranslate();
  const { icon } = useCurrentMiniApp();
  return (
    <>
      {input.errors.map((message, index) => (
        <Banner key={index} tone="danger" message={message} />
      ))}
      {input.sources.some(({ password }) => password) && (
        <Banner tone="warning" icon={LockOpen} message={t('unprotected')} />
      )}
      {input.sources.length === 0 && (
        <EmptyState
          icon={icon}
          color={CATEGORY_COLORS.utilities}
          title={intro.title}
          message={`${intro.message} ${t('limit')}`}
        >
          <Button
            label={intro.label}
            isBusy={input.isOpening}
            onPress={input.pickFiles}
          />
        </EmptyState>
      )}
      {input.passwordRequest && (
        <PasswordSheet
          key={input.passwordRequest.fileName}
          {...input.passwordRequest}
        />
      )}
    </>
  );
}

interface SingleSourceProps {
  input: PdfSources;
  title: string;
  message: string;
}

/** The input of a tool that takes one PDF. */
export function SingleSource({
  input,
  title,
  message,
}: SingleSourceProps): React.JSX.Element {
  const t = useTranslate();
  const [source] = input.sources;
  return (
    <>
      <SourceStatus
        input={input}
        intro={{ title, message, label: t('choose') }}
      />
      {source && (
        <RowGroup>
          <ListRow
            {...getSourceRowProps(source)}
            control={
              <Button
                variant="inline"
                label={t('change')}
                isBusy={input.isOpening}
                onPress={input.pickFiles}
              />
            }
          />
        </RowGroup>
      )}
    </>
  );
}
