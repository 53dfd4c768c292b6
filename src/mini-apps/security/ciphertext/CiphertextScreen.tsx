import Copy from 'lucide-react-native/icons/copy';
import React, { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/Toast';
import { SecretField } from '@/features/app-lock/SecretField';
import { useCopySecret } from '@/features/app-lock/use-copy-secret';
import { useSecureScreen } from '@/features/app-lock/use-secure-screen';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { describeEncryptionError } from '@/features/file-encryption/describe-error';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { useCommonTranslate } from '@/i18n/common';
import { getErrorDetails } from '@/lib/errors';
import { countUtf8Bytes } from '@/lib/text';
import { useServices } from '@/services/services-context';
import { InputSection } from '@/templates/text-tool/InputSection';
import {
  OutputSection,
  type TextToolOutput,
} from '@/templates/text-tool/OutputSection';
import { useTextInput } from '@/templates/text-tool/use-text-input';
import { decryptText, encryptText } from './envelope';
import { useTranslate } from './locales';

const MODES = ['encrypt', 'decrypt'] as const;
// The envelope of this much text still fits the clipboard.
const MAX_PLAINTEXT_BYTES = 250 * 1024;

interface Result {
  mode: (typeof MODES)[number];
  text: string;
  passphrase: string;
  output: TextToolOutput;
}

export function CiphertextScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { cryptography } = useServices();
  const copySecret = useCopySecret();
  const showToast = useShowToast();
  const input = useTextInput();
  const [mode, setMode] = useState<Result['mode']>('encrypt');
  const [passphrase, setPassphrase] = useState('');
  const [result, setResult] = useState<Result>();
  const [isBusy, setIsBusy] = useState(false);
  useSecureScreen();

  const { text } = input;
  const output =
    result?.mode === mode &&
    result.text === text &&
    result.passphrase === passphrase
      ? result.output
      : undefined;

  const runCipher = async (): Promise<void> => {
    if (mode === 'encrypt' && countUtf8Bytes(text) > MAX_PLAINTEXT_BYTES) {
      return showToast({ message: t('tooLong') });
    }
    Keyboard.dismiss();
    setIsBusy(true);
    const newOutput = await (mode === 'encrypt' ? encryptText : decryptText)(
      cryptography,
      text,
      passphrase,
    ).then(
      outputText => ({ text: outputText }),
      error => ({
        error: {
          message:
            getErrorDetails(error).code === 'cannot_decrypt'
              ? t('cannotDecrypt')
              : describeEncryptionError(error),
        },
      }),
    );
    setResult({ mode, text, passphrase, output: newOutput });
    setIsBusy(false);
  };

  const renderFooter = (): React.JSX.Element => {
    if (output?.text === undefined) {
      return (
        <Button
          label={t(`${mode}.submit`)}
          isBusy={isBusy}
          isDisabled={text === '' || passphrase === ''}
          onPress={runCipher}
        />
      );
    }
    return mode === 'encrypt' ? (
      <TextActionBar text={output.text} />
    ) : (
      <Button
        variant="secondary"
        icon={Copy}
        label={tCommon('copy')}
        onPress={() => copySecret(output.text)}
      />
    );
  };

  return (
    <MiniAppScreen footer={renderFooter()}>
      <SegmentedControl
        label={t('mode')}
        options={MODES.map(value => ({ value, label: t(`${value}.submit`) }))}
        value={mode}
        onChange={setMode}
      />
      <InputSection
        input={input}
        placeholder={t(`${mode}.placeholder`)}
        isProse={mode === 'encrypt'}
      />
      <SecretField
        label={t('passphrase')}
        value={passphrase}
        onChange={setPassphrase}
      />
      {output && <OutputSection output={output} />}
      <Text variant="secondary" tone="muted" className="px-1">
        {t(output?.error ? 'failureHint' : `${mode}.hint`)}
      </Text>
    </MiniAppScreen>
  );
}
