import React from 'react';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { SelectRow } from '@/components/SelectSheet';
import type { Encoding } from '@/lib/encodings';
import { ENCODINGS, useTranslate } from './locales';
import type { CsvFile } from './use-csv-file';

interface EncodingPickerProps {
  file: CsvFile;
  onChange(encoding: Encoding): void;
}

/** Renders nothing for a file that is UTF-8. */
export function EncodingPicker({
  file: { encoding, rows },
  onChange,
}: EncodingPickerProps): React.JSX.Element | null {
  const t = useTranslate();
  const isDefault = encoding === 'utf-8';
  if (isDefault && rows) {
    return null;
  }
  return (
    <>
      {!rows && (
        <Banner
          tone="warning"
          message={t(isDefault ? 'notUtf8' : 'wrongEncoding')}
        />
      )}
      <RowGroup>
        <SelectRow<Encoding>
          label={t('encoding')}
          options={ENCODINGS.filter(value => value !== 'utf-8').map(value => ({
            value,
            label: t(`encodings.${value}`),
          }))}
          value={encoding}
          onChange={onChange}
        />
      </RowGroup>
    </>
  );
}
