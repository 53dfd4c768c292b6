import React, { useMemo, useState } from 'react';
import { ChipGroup } from '@/components/Chips';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { formatJson } from '@/lib/json/format-json';
import { type Preference, usePreference } from '@/store/preferences';
import { InputSection } from '@/templates/text-tool/InputSection';
import {
  OutputSection,
  type TextToolOutput,
} from '@/templates/text-tool/OutputSection';
import { useTextInput } from '@/templates/text-tool/use-text-input';
import { highlightJson } from './highlight-json';
import { translate, useTranslate } from './locales';

const MODES = ['format', 'minify'] as const;
const INDENT: Preference<string> = {
  key: 'json-formatter.indent',
  defaultValue: '  ',
};
const OUTPUT_FILE = { name: 'formatted.json', mimeType: 'application/json' };

function computeOutput(input: string, indent: string): TextToolOutput {
  if (input.trim() === '') {
    return { text: '' };
  }
  const { text, error } = formatJson(input, indent);
  return error
    ? { error: { message: translate(`errors.${error.code}`), position: error } }
    : { text };
}

export function JsonFormatterScreen(): React.JSX.Element {
  const t = useTranslate();
  const input = useTextInput();
  const [mode, setMode] = useState<(typeof MODES)[number]>('format');
  const [indent, setIndent] = usePreference(INDENT);
  const output = useMemo(
    () => computeOutput(input.deferredText, mode === 'format' ? indent : ''),
    [input.deferredText, mode, indent],
  );
  const indentOptions = [
    { value: '  ', label: t('spaces', { count: 2 }) },
    { value: '    ', label: t('spaces', { count: 4 }) },
    { value: '\t', label: t('tab') },
  ];

  return (
    <MiniAppScreen
      footer={<TextActionBar text={output.text ?? ''} file={OUTPUT_FILE} />}
    >
      <SegmentedControl
        label={t('mode')}
        options={MODES.map(value => ({ value, label: t(value) }))}
        value={mode}
        onChange={setMode}
      />
      <InputSection
        input={input}
        placeholder={'{"id": 1, "tags": ["a", "b"]}'}
      />
      {mode === 'format' && (
        <ChipGroup
          label={t('indent')}
          options={indentOptions}
          value={indent}
          onChange={setIndent}
        />
      )}
      <OutputSection
        output={output}
        statusLabel={t('valid')}
        highlightText={highlightJson}
      />
    </MiniAppScreen>
  );
}
