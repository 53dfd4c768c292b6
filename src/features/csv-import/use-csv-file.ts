import { useState } from 'react';
import { describeError } from '@/i18n/common';
import { CsvQuoteError, isBlankRow, parseCsv } from '@/lib/csv';
import { decodeText, type Encoding } from '@/lib/encodings';
import { AppError, getErrorDetails } from '@/lib/errors';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { translate } from './locales';
import { type Task, useTask } from './use-task';

export const MAX_CSV_BYTES = 20 * 1024 * 1024;
const OTHER_FORMAT_PATTERN = /\.(xlsx?|ods|numbers|pdf|zip)$/i;

export interface CsvFile {
  source: LocalFile;
  encoding: Encoding;
  /** Null when the file is not text in `encoding`; render an EncodingPicker. */
  rows: string[][] | null;
}

export interface CsvFileState {
  file?: CsvFile;
  /** Why the last file was refused. */
  errorMessage?: string;
  task: Task;
  pickFile(): void;
  setEncoding(encoding: Encoding): void;
  closeFile(): void;
}

function describeFileError(error: unknown): string {
  if (error instanceof CsvQuoteError) {
    return translate('strayQuote', { rowNumber: error.rowNumber });
  }
  const key = (
    {
      file_too_large: 'tooLarge',
      not_csv: 'notCsv',
      file_empty: 'empty',
    } as const
  )[getErrorDetails(error).code];
  return key ? translate(key) : describeError(error);
}

/** Picks, decodes and parses a CSV file for an importer. */
export function useCsvFile(parseRows = parseCsv): CsvFileState {
  const { filePicker, fileSystem } = useServices();
  const task = useTask();
  const [file, setFile] = useState<CsvFile>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const readFile = async (
    source: LocalFile,
    encoding: Encoding,
  ): Promise<void> => {
    // Some document providers report no size to the picker.
    if (source.sizeBytes > MAX_CSV_BYTES) {
      throw new AppError('file_too_large');
    }
    if (OTHER_FORMAT_PATTERN.test(source.name)) {
      throw new AppError('not_csv');
    }
    setErrorMessage(undefined);
    setFile(undefined);
    await task.runTask(async control => {
      const text = decodeText(await fileSystem.readBytes(source), encoding);
      const rows = text === null ? null : await parseRows(text, control);
      if (rows?.every(isBlankRow)) {
        throw new AppError('file_empty');
      }
      setFile({ source, encoding, rows });
    });
  };
  const showError = (error: unknown): void =>
    setErrorMessage(describeFileError(error));

  return {
    file,
    errorMessage,
    task,
    // No type filter: phones give a .csv file many different MIME types.
    pickFile: () =>
      filePicker
        .pickFiles({ maxBytes: MAX_CSV_BYTES })
        .then(([source]) => source && readFile(source, 'utf-8'))
        .catch(showError),
    setEncoding: encoding =>
      file && readFile(file.source, encoding).catch(showError),
    closeFile: () => setFile(undefined),
  };
}
