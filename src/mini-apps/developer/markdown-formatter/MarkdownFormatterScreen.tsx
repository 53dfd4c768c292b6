import React, { useCallback, useState } from 'react';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { MarkdownView } from '@/components/MarkdownView';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { runSteps } from '@/lib/batches';
import { InputSection } from '@/templates/text-tool/InputSection';
import {
  type HighlightedSpan,
  OutputSection,
} from '@/templates/text-tool/OutputSection';
import { useOutput } from '@/templates/text-tool/use-output';
import { useTextInput } from '@/templates/text-tool/use-text-input';
import { useTranslate } from './locales';
import { tidyMarkdown } from './tidy-markdown';

const MODES = ['tidy', 'preview'] as const;
const MAX_PREVIEW_LENGTH = 20_000;
const OUTPUT_FILE = { name: 'document.md', mimeType: 'text/markdown' };

function highlightMarkdown(text: string): HighlightedSpan[] {
  // The capturing group puts headings and code spans at the odd indexes.
  return text.split(/(^#{1,6} .*|`[^`\n]+`)/m).map((part, index) => ({
    text: part,
    tone: index % 2 ? 'link' : 'foreground',
  }));
}

export function MarkdownFormatterScreen(): React.JSX.Element {
  const t = useTranslate();
  const input = useTextInput();
  const [mode, setMode] = useState<(typeof MODES)[number]>('tidy');
  const { deferredText } = input;
  const result = useOutput(
    useCallback(
      async control => ({
        text:
          deferredText.trim() &&
          (await runSteps(tidyMarkdown(deferredText), control)),
      }),
      [deferredText],
    ),
  );
  const text = result.output?.text ?? '';
  return (
    <MiniAppScreen footer={<TextActionBar text={text} file={OUTPUT_FILE} />}>
      <SegmentedControl
        label={t('mode')}
        options={MODES.map(value => ({ value, label: t(value) }))}
        value={mode}
        onChange={setMode}
      />
      <InputSection input={input} placeholder={t('placeholder')} />
      {mode === 'preview' && text !== '' ? (
        <Section title={t('preview')}>
          {text.length > MAX_PREVIEW_LENGTH && (
            <Banner message={t('truncated')} />
          )}
          <Card>
            <MarkdownView text={text.slice(0, MAX_PREVIEW_LENGTH)} />
          </Card>
        </Section>
      ) : (
        <OutputSection {...result} highlightText={highlightMarkdown} />
      )}
    </MiniAppScreen>
  );
}
