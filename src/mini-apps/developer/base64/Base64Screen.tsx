import FileIcon from 'lucide-react-native/icons/file';
import React, { useCallback, useState } from 'react';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { FileActionBar } from '@/features/send-to/FileActionBar';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { useFormatters } from '@/i18n/translations';
import { decodeBase64, encodeBase64 } from '@/lib/base64';
import { runSteps, type TaskControl } from '@/lib/batches';
import { decodeUtf8, encodeUtf8 } from '@/lib/text';
import type { FileSystem, LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { InputSection } from '@/templates/text-tool/InputSection';
import { type EncoderMode, ModePicker } from '@/templates/text-tool/ModePicker';
import {
  OutputSection,
  type TextToolOutput,
} from '@/templates/text-tool/OutputSection';
import { useOutput } from '@/templates/text-tool/use-output';
import {
  MAX_INPUT_BYTES,
  useTextInput,
} from '@/templates/text-tool/use-text-input';
import { translate, useTranslate } from './locales';

// The first bytes of common files, as they appear in Base64.
const FILE_TYPES = [
  {
    pattern: /^(data:[^,]*,)?iVBORw/,
    name: 'decoded.png',
    mimeType: 'image/png',
  },
  {
    pattern: /^(data:[^,]*,)?[/_]9j[/_]/,
    name: 'decoded.jpg',
    mimeType: 'image/jpeg',
  },
  {
    pattern: /^(data:[^,]*,)?JVBER/,
    name: 'decoded.pdf',
    mimeType: 'application/pdf',
  },
];
const UNKNOWN_FILE_TYPE = {
  name: 'decoded.bin',
  mimeType: 'application/octet-stream',
};

type Output = TextToolOutput & { file?: LocalFile };

async function decodeInput(
  input: string,
  fileSystem: FileSystem,
  control: TaskControl,
): Promise<Output> {
  const bytes = await runSteps(decodeBase64(input), control);
  if (!bytes) {
    return { error: { message: translate('invalid') } };
  }
  const text = decodeUtf8(bytes);
  if (text !== null) {
    return { text };
  }
  const { name, mimeType } =
    FILE_TYPES.find(({ pattern }) => pattern.test(input.trimStart())) ??
    UNKNOWN_FILE_TYPE;
  return {
    text: '',
    file: await fileSystem.writeTemporaryFile(name, mimeType, bytes),
  };
}

export function Base64Screen(): React.JSX.Element {
  const t = useTranslate();
  const { formatBytes } = useFormatters();
  const { fileSystem } = useServices();
  const [mode, setMode] = useState<EncoderMode>('encode');
  const [isUrlSafe, setIsUrlSafe] = useState(false);
  const input = useTextInput(mode === 'encode' ? MAX_INPUT_BYTES : undefined);
  const { deferredText, file } = input;

  const { output, progress } = useOutput(
    useCallback(
      async (control): Promise<Output> => {
        if (mode === 'decode') {
          return decodeInput(deferredText, fileSystem, control);
        }
        const bytes = file
          ? await fileSystem.readBytes(file)
          : encodeUtf8(deferredText);
        return {
          text: await runSteps(encodeBase64(bytes, isUrlSafe), control),
        };
      },
      [mode, deferredText, file, isUrlSafe, fileSystem],
    ),
  );
  const decodedFile = output && 'file' in output ? output.file : undefined;

  return (
    <MiniAppScreen
      footer={
        decodedFile ? (
          <FileActionBar file={decodedFile} />
        ) : (
          <TextActionBar text={output?.text ?? ''} />
        )
      }
    >
      <ModePicker value={mode} onChange={setMode} />
      <InputSection
        input={input}
        placeholder={mode === 'encode' ? t('placeholder') : 'SGVsbG8='}
      />
      {mode === 'encode' && (
        <RowGroup>
          <SwitchRow
            title={t('urlSafe')}
            subtitle={t('urlSafeHint')}
            value={isUrlSafe}
            onChange={setIsUrlSafe}
          />
        </RowGroup>
      )}
      {decodedFile ? (
        <RowGroup>
          <ListRow
            icon={FileIcon}
            title={decodedFile.name}
            subtitle={t('binary', { size: formatBytes(decodedFile.sizeBytes) })}
          />
        </RowGroup>
      ) : (
        <OutputSection output={output} progress={progress} />
      )}
    </MiniAppScreen>
  );
}
