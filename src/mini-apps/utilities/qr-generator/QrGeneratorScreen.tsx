import React, { useDeferredValue, useState } from 'react';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { QrCodeCard } from '@/components/QrCodeCard';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { useOnOpen } from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { CodeImageActions } from '@/features/code-export/CodeImageActions';
import { CodePlaceholder } from '@/features/code-export/CodePlaceholder';
import { OPEN_SECURITY } from '@/lib/codes/wifi';
import { countUtf8Bytes } from '@/lib/text';
import { useTranslate } from './locales';
import {
  buildPayload,
  CONTENT_TYPES,
  createQrPng,
  EMPTY_FORM,
  MAX_QR_BYTES,
  type QrForm,
  SECURITY_TYPES,
} from './qr-code';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function QrGeneratorScreen(): React.JSX.Element {
  const t = useTranslate();
  const [form, setForm] = useState(EMPTY_FORM);
  const updateForm = (changes: Partial<QrForm>): void =>
    setForm(current => ({ ...current, ...changes }));
  useOnOpen(
    ({ content }) =>
      content?.type === 'text' && updateForm({ text: content.text }),
  );

  const payload = useDeferredValue(buildPayload(form));
  const byteCount = countUtf8Bytes(payload);
  const hasCode = byteCount > 0 && byteCount <= MAX_QR_BYTES;
  const bindField = (
    name: Exclude<keyof QrForm, 'type' | 'security' | 'hidden'>,
  ) => ({
    label: t(`fields.${name}`),
    value: form[name],
    onChangeText: (value: string) => updateForm({ [name]: value }),
  });

  return (
    <MiniAppScreen
      footer={
        <CodeImageActions
          text={hasCode ? payload : null}
          fileName="qr-code.png"
          createPng={createQrPng}
        />
      }
    >
      <SegmentedControl
        label={t('content')}
        options={CONTENT_TYPES.map(value => ({
          value,
          label: t(`types.${value}`),
        }))}
        value={form.type}
        onChange={type => updateForm({ type })}
      />
      {hasCode ? (
        <QrCodeCard text={payload} label={t('code')} />
      ) : (
        <CodePlaceholder height={248} message={t(`hints.${form.type}`)} />
      )}
      {byteCount > MAX_QR_BYTES && (
        <Banner
          tone="danger"
          message={t('tooLong', { byteCount, maxBytes: MAX_QR_BYTES })}
        />
      )}
      {form.type === 'text' && <TextField {...bindField('text')} multiline />}
      {form.type === 'link' && (
        <TextField
          {...bindField('link')}
          {...VERBATIM}
          keyboardType="url"
          placeholder="example.com"
        />
      )}
      {form.type === 'wifi' && (
        <>
          <TextField {...bindField('ssid')} {...VERBATIM} />
          <SegmentedControl
            label={t('security')}
            options={SECURITY_TYPES.map(value => ({
              value,
              label: t(`securityTypes.${value}`),
            }))}
            value={form.security}
            onChange={security => updateForm({ security })}
          />
          {form.security !== OPEN_SECURITY && (
            <TextField {...bindField('password')} {...VERBATIM} />
          )}
          <RowGroup>
            <SwitchRow
              title={t('hidden')}
              value={form.hidden}
              onChange={hidden => updateForm({ hidden })}
            />
          </RowGroup>
        </>
      )}
      {form.type === 'contact' && (
        <>
          <TextField {...bindField('name')} autoCapitalize="words" />
          <TextField {...bindField('phone')} keyboardType="phone-pad" />
          <TextField
            {...bindField('email')}
            {...VERBATIM}
            keyboardType="email-address"
          />
          <TextField {...bindField('organization')} />
        </>
      )}
    </MiniAppScreen>
  );
}
