import Papa from 'papaparse';
import React, { useCallback, useState } from 'react';
import { ChipGroup } from '@/components/Chips';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { forEachBatch, type TaskControl } from '@/lib/batches';
import { parseCsv } from '@/lib/csv';
import { readCsvData } from '@/lib/data/csv-data';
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
import { CsvTable } from './CsvTable';
import { useTranslate } from './locales';

const MODES: DataFormat[] = ['csv', 'json', 'yaml'];
const DELIMITERS = { comma: ',', semicolon: ';', tab: '\t', pipe: '|' };

type DelimiterName = keyof typeof DELIMITERS;

async function computeOutput(
  input: string,
  mode: DataFormat,
  delimiter: string,
  control: TaskControl,
): Promise<TextToolOutput & { rows?: string[][] }> {
  if (input.trim() === '') {
    return { text: '' };
  }
  const rows = await parseCsv(input, control);
  if (mode !== 'csv') {
    return writeData(readCsvData(rows), mode, control);
  }
  let text = '';
  await forEachBatch(
    rows,
    control,
    batch => (text += `${Papa.unparse(batch, { delimiter, newline: '\n' })}\n`),
  );
  return { text, rows };
}

export function CsvFormatterScreen(): React.JSX.Element {
  const t = useTranslate();
  const input = useTextInput();
  const [mode, setMode] = useState<DataFormat>('csv');
  const [delimiterName, setDelimiterName] = useState<DelimiterName>('comma');
  const { output, progress } = useOutput(
    useCallback(
      control =>
        computeOutput(
          input.deferredText,
          mode,
          DELIMITERS[delimiterName],
          control,
        ),
      [input.deferredText, mode, delimiterName],
    ),
  );
  const { file, highlightText } = DATA_FORMATS[mode];
  const delimiterOptions = (Object.keys(DELIMITERS) as DelimiterName[]).map(
    value => ({ value, label: t(`delimiters.${value}`) }),
  );
  return (
    <MiniAppScreen
      footer={<TextActionBar text={output?.text ?? ''} file={file} />}
    >
      <SegmentedControl
        label={t('mode')}
        options={MODES.map(value => ({ value, label: t(`modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <InputSection input={input} placeholder={'item;price\nTea;1,50'} />
      {mode === 'csv' && (
        <Field label={t('delimiter')}>
          <ChipGroup
            label={t('delimiter')}
            options={delimiterOptions}
            value={delimiterName}
            onChange={setDelimiterName}
          />
        </Field>
      )}
      {output && 'rows' in output && output.rows ? (
        <CsvTable rows={output.rows} />
      ) : (
        <OutputSection
          output={output}
          progress={progress}
          highlightText={highlightText}
        />
      )}
    </MiniAppScreen>
  );
}
