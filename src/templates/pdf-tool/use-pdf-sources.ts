import type { PDFDocument } from '@cantoo/pdf-lib';
import sumBy from 'lodash-es/sumBy';
import { useState } from 'react';
import { useOnOpen } from '@/features/catalog/catalog-context';
import { describeError } from '@/i18n/common';
import { getErrorDetails } from '@/lib/errors';
import { openPdf } from '@/lib/pdf/open-pdf';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { useTranslate } from './locales';

export const MAX_TOTAL_BYTES = 50 * 1024 * 1024;

export interface PdfSource {
  id: string;
  file: LocalFile;
  pdf: PDFDocument;
  password: string;
}

export interface PasswordRequest {
  fileName: string;
  isRetry: boolean;
  /** Null skips the file. */
  submitPassword(password: string | null): void;
}

export interface PdfSources {
  sources: PdfSource[];
  setSources(sources: PdfSource[]): void;
  isOpening: boolean;
  /** One message for each file that was refused. */
  errors: string[];
  passwordRequest?: PasswordRequest;
  pickFiles(): void;
}

/** The PDFs that a tool works on, picked or sent to it. Without `allowsMultiple`, a new file replaces the last. */
export function usePdfSources({ allowsMultiple = false } = {}): PdfSources {
  const t = useTranslate();
  const { filePicker, fileSystem, cryptography } = useServices();
  const [sources, setSources] = useState<PdfSource[]>([]);
  const [isOpening, setIsOpening] = useState(false);
  const [errors, setErrors] = useState<string[]>([]);
  const [passwordRequest, setPasswordRequest] = useState<PasswordRequest>();

  const openSource = async (file: LocalFile): Promise<PdfSource | null> => {
    const bytes = await fileSystem.readBytes(file);
    let password: string | null = '';
    while (password !== null) {
      try {
        return {
          id: cryptography.generateUuid(),
          file,
          password,
          pdf: await openPdf(bytes, password),
        };
      } catch (error) {
        if (getErrorDetails(error).code !== 'pdf_password') {
          throw error;
        }
      }
      const isRetry: boolean = password !== '';
      password = await new Promise<string | null>(submitPassword =>
        setPasswordRequest({ fileName: file.name, isRetry, submitPassword }),
      );
    }
    return null;
  };

  const reportError = (error: unknown, name = ''): void => {
    const { code } = getErrorDetails(error);
    const message =
      code === 'pdf_damaged' || code === 'file_too_large'
        ? t(`errors.${code}`, { name })
        : describeError(error);
    setErrors(current => [...current, message]);
  };

  const addFiles = async (files: LocalFile[]): Promise<void> => {
    setErrors([]);
    const keptFiles = allowsMultiple ? sources.map(({ file }) => file) : [];
    if (sumBy([...keptFiles, ...files], 'sizeBytes') > MAX_TOTAL_BYTES) {
      return setErrors([t('errors.file_too_large')]);
    }
    setIsOpening(true);
    for (const file of files) {
      const source = await openSource(file).catch(error =>
        reportError(error, file.name),
      );
      setPasswordRequest(undefined);
      if (source) {
        setSources(current =>
          allowsMultiple ? [...current, source] : [source],
        );
      }
    }
    setIsOpening(false);
  };

  useOnOpen(
    ({ content }) => content?.type === 'pdf' && addFiles([content.file]),
  );

  const pickFiles = (): void => {
    setErrors([]);
    filePicker
      .pickFiles({
        mimeTypes: ['application/pdf'],
        allowsMultiple,
        maxBytes: MAX_TOTAL_BYTES,
      })
      .then(addFiles, reportError);
  };

  return { sources, setSources, isOpening, errors, passwordRequest, pickFiles };
}
