import { useDeferredValue, useState } from 'react';
import { useOnOpen } from '@/features/catalog/catalog-context';
import { describeError } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { AppError, getErrorDetails } from '@/lib/errors';
import { countUtf8Bytes, decodeUtf8 } from '@/lib/text';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { useTranslate } from './locales';

export const MAX_INPUT_BYTES = 5 * 1024 * 1024;

export interface TextToolInput {
  text: string;
  /** Lags behind `text` while the user types. Compute the output from this. */
  deferredText: string;
  /** Why the last paste or file was refused. The text is then unchanged. */
  errorMessage?: string;
  file?: LocalFile;
  setText(text: string): void;
  pasteText(): void;
  openFile(): void;
}

/** With `maxRawFileBytes`, an opened file is kept as `file` instead of being read as text. */
export function useTextInput(maxRawFileBytes?: number): TextToolInput {
  const t = useTranslate();
  const { clipboard, filePicker, fileSystem } = useServices();
  const [text, setAcceptedText] = useState('');
  const [rawFile, setRawFile] = useState<LocalFile>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const maxBytes = maxRawFileBytes ?? MAX_INPUT_BYTES;
  const { formatBytes } = useFormatters();

  const setText = (newText: string): void => {
    const isTooLarge =
      newText.length > MAX_INPUT_BYTES ||
      countUtf8Bytes(newText) > MAX_INPUT_BYTES;
    setErrorMessage(
      isTooLarge
        ? t('tooLarge', { limit: formatBytes(MAX_INPUT_BYTES) })
        : undefined,
    );
    if (!isTooLarge) {
      setAcceptedText(newText);
      setRawFile(undefined);
    }
  };

  const showError = (error: unknown): void =>
    setErrorMessage(
      getErrorDetails(error).code === 'file_too_large'
        ? t('tooLarge', { limit: formatBytes(maxBytes) })
        : describeError(error),
    );

  const readFile = async (): Promise<void> => {
    const [file] = await filePicker.pickFiles({ maxBytes });
    if (file && maxRawFileBytes) {
      setText('');
      setRawFile(file);
    } else if (file) {
      const fileText = decodeUtf8(await fileSystem.readBytes(file));
      if (fileText === null) {
        throw new AppError('file_not_utf8');
      }
      setText(fileText);
    }
  };

  useOnOpen(({ content }) => content?.type === 'text' && setText(content.text));

  return {
    text,
    deferredText: useDeferredValue(text),
    file: maxRawFileBytes ? rawFile : undefined,
    errorMessage,
    setText,
    pasteText: () =>
      clipboard
        .readText()
        .then(pastedText => pastedText && setText(pastedText), showError),
    openFile: () => readFile().catch(showError),
  };
}
