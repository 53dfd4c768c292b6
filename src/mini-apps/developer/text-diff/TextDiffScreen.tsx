import CheckIcon from 'lucide-react-native/icons/check';
import React, { useCallback, useState } from 'react';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { SwitchRow } from '@/components/SwitchRow';
import type { Tone } from '@/components/Text';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { InputSection } from '@/templates/text-tool/InputSection';
import {
  type HighlightedSpan,
  OutputSection,
} from '@/templates/text-tool/OutputSection';
import { useOutput } from '@/templates/text-tool/use-output';
import { useTextInput } from '@/templates/text-tool/use-text-input';
import { computeDiff } from './compute-diff';
import { translate, useTranslate } from './locales';

const TONE_BY_PREFIX: Record<string, Tone> = {
  '+': 'success',
  '-': 'danger',
  '@': 'muted',
};

function highlightDiff(text: string): HighlightedSpan[] {
  return text.split('\n').map(line => ({
    text: `${line}\n`,
    tone: TONE_BY_PREFIX[line[0]] ?? 'foreground',
  }));
}

export function TextDiffScreen(): React.JSX.Element {
  const t = useTranslate();
  const original = useTextInput();
  const changed = useTextInput();
  const [ignoresWhitespace, setIgnoresWhitespace] = useState(false);
  const { output, progress } = useOutput(
    useCallback(
      async ({ onProgress }) => {
        const progressTimer = setTimeout(() => onProgress?.(0), 200);
        const diff = await computeDiff(
          original.deferredText,
          changed.deferredText,
          ignoresWhitespace,
        ).finally(() => clearTimeout(progressTimer));
        return (
          diff ?? {
            text: undefined,
            error: { message: translate('tooDifferent') },
          }
        );
      },
      [original.deferredText, changed.deferredText, ignoresWhitespace],
    ),
  );
  const statusLabel =
    output && 'addedCount' in output
      ? `+${output.addedCount} −${output.removedCount}`
      : undefined;
  return (
    <MiniAppScreen
      footer={
        <TextActionBar
          text={output?.text ?? ''}
          file={{ name: 'changes.diff', mimeType: 'text/plain' }}
        />
      }
    >
      <InputSection
        input={original}
        title={t('original')}
        placeholder={t('originalPlaceholder')}
      />
      <InputSection
        input={changed}
        title={t('changed')}
        placeholder={t('changedPlaceholder')}
      />
      <RowGroup>
        <SwitchRow
          title={t('ignoreWhitespace')}
          value={ignoresWhitespace}
          onChange={setIgnoresWhitespace}
        />
      </RowGroup>
      {output?.text === '' && original.text !== '' ? (
        <Banner icon={CheckIcon} message={t('identical')} />
      ) : (
        <OutputSection
          output={output}
          progress={progress}
          statusLabel={statusLabel}
          highlightText={highlightDiff}
        />
      )}
    </MiniAppScreen>
  );
}
