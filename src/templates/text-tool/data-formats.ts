/** The output side of a conversion among JSON, YAML and CSV. */
import { runSteps, type TaskControl } from '@/lib/batches';
import { writeCsvData } from '@/lib/data/csv-data';
import type { DataValue } from '@/lib/data/data-value';
import { writeJsonData } from '@/lib/data/json-data';
import { writeYamlData } from '@/lib/data/yaml-data';
import { formatJsonInSteps } from '@/lib/json/format-json';
import { highlightJson } from './highlight-json';
import { highlightYaml } from './highlight-yaml';
import { translate } from './locales';
import type { HighlightedSpan, TextToolOutput } from './OutputSection';

export type DataFormat = 'json' | 'yaml' | 'csv';

interface FormatPresentation {
  file: { name: string; mimeType: string };
  highlightText?(text: string): HighlightedSpan[];
}

export const DATA_FORMATS: Record<DataFormat, FormatPresentation> = {
  json: {
    file: { name: 'data.json', mimeType: 'application/json' },
    highlightText: text => highlightJson(text),
  },
  yaml: {
    file: { name: 'data.yaml', mimeType: 'application/yaml' },
    highlightText: text => highlightYaml(text),
  },
  csv: { file: { name: 'data.csv', mimeType: 'text/csv' } },
};

export async function writeData(
  value: DataValue,
  format: DataFormat,
  control: TaskControl,
): Promise<TextToolOutput> {
  if (format === 'json') {
    const { text } = await runSteps(
      formatJsonInSteps(writeJsonData(value), '  '),
      control,
    );
    return text === undefined
      ? { error: { message: translate('errors.tooDeep') } }
      : { text };
  }
  return {
    text:
      format === 'yaml'
        ? await runSteps(writeYamlData(value), control)
        : writeCsvData(value),
  };
}
