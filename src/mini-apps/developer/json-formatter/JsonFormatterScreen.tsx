import React, { useCallback, useState } from 'react';
import { ChipGroup } from '@/components/Chips';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { runSteps, type TaskControl } from '@/lib/batches';
import { readJsonData } from '@/lib/data/json-data';
import { formatJsonInSteps } from '@/lib/json/format-json';
import { type Preference, usePreference } from '@/store/preferences';
import { DATA_FORMATS, writeData } from '@/templates/text-tool/data-formats';
import { InputSection } from '@/templates/text-tool/InputSection';
import {
  OutputSection,
  type TextToolOutput,
} from '@/templates/text-tool/OutputSection';
import { useOutput } from '@/templates/text-tool/use-output';
import { useTextInput } from '@/templates/text-tool/use-text-input';
import { translate, useTranslate } from './locales';

const MODES = ['format', 'minify', 'yaml', 'csv'] as const;
const INDENT: Preference<string> = {
  key: 'json-formatter.indent',
  defaultValue: '  ',
};

type Mode = (typeof MODES)[number];

async function computeOutput(
  input: string,
  mode: Mode,
  indent: string,
  control: TaskControl,
): Promise<TextToolOutput> {
  if (input.trim() === '') {
    return { text: '' };
  }
  const { text, error } = await runSteps(
    formatJsonInSteps(input, mode === 'format' ? indent : ''),
    control,
  );
  if (error) {
    return {
      error: { message: translate(`errors.${error.code}`), position: error },
    };
  }
  return mode === 'yaml' || mode === 'csv'
    ? writeData(await runSteps(readJsonData(text), control), mode, control)
    : { text };
}

export function JsonFormatterScreen(): React.JSX.Element {
  const t = useTranslate();
  const input = useTextInput();
  const [mode, setMode] = useState<Mode>('format');
  const [indent, setIndent] = usePreference(INDENT);
  const result = useOutput(
    useCallback(
      control => computeOutput(input.deferredText, mode, indent, control),
      [input.deferredText, mode, indent],
    ),
  );
  const { file, highlightText } =
    DATA_FORMATS[mode === 'yaml' || mode === 'csv' ? mode : 'json'];
  const indentOptions = [
    { value: '  ', label: t('spaces', { count: 2 }) },
    { value: '    ', label: t('spaces', { count: 4 }) },
    { value: '\t', label: t('tab') },
  ];
  return (
    <MiniAppScreen
      footer={<TextActionBar text={result.output?.text ?? ''} file={file} />}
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
        {...result}
        statusLabel={t('valid')}
        highlightText={highlightText}
      />
    </MiniAppScreen>
  );
}
