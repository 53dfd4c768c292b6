import React, { useCallback, useState } from 'react';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { runSteps, type TaskControl } from '@/lib/batches';
import { formatYaml, readYamlData } from '@/lib/data/yaml-data';
import {
  DATA_FORMATS,
  type DataFormat,
  writeData,
} from '@/templates/text-tool/data-formats';
import { InputSection } from '@/templates/text-tool/InputSection';
import {
  OutputSection,
  type TextToolOutput,
} from '@/templates/text-tool/OutputSection';
import { useOutput } from '@/templates/text-tool/use-output';
import { useTextInput } from '@/templates/text-tool/use-text-input';
import { useTranslate } from './locales';

const MODES: DataFormat[] = ['yaml', 'json', 'csv'];

async function computeOutput(
  input: string,
  mode: DataFormat,
  control: TaskControl,
): Promise<TextToolOutput> {
  if (input.trim() === '') {
    return { text: '' };
  }
  return mode === 'yaml'
    ? { text: await runSteps(formatYaml(input, 2), control) }
    : writeData(await runSteps(readYamlData(input), control), mode, control);
}

export function YamlFormatterScreen(): React.JSX.Element {
  const t = useTranslate();
  const input = useTextInput();
  const [mode, setMode] = useState<DataFormat>('yaml');
  const result = useOutput(
    useCallback(
      control => computeOutput(input.deferredText, mode, control),
      [input.deferredText, mode],
    ),
  );
  const { file, highlightText } = DATA_FORMATS[mode];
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
      <InputSection input={input} placeholder={'server:\n  port: 80'} />
      <OutputSection
        {...result}
        statusLabel={t('valid')}
        highlightText={highlightText}
      />
    </MiniAppScreen>
  );
}
