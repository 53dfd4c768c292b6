import React, { useState } from 'react';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useFormatters } from '@/i18n/translations';
import { useTranslate } from './locales';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

export interface SkippedRow<Reason> {
  rowNumber: number;
  reason: Reason;
  /** The row's content. Leave it out when it can hold a secret. */
  text?: string;
}

interface SkippedRowsProps<Reason> {
  rows: SkippedRow<Reason>[];
  describeReason(reason: Reason): string;
}

export function SkippedRows<Reason>({
  rows,
  describeReason,
}: SkippedRowsProps<Reason>): React.JSX.Element | null {
  const t = useTranslate();
  const { formatNumber } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('skipped')} trailing={formatNumber(rows.length)}>
      <RowGroup>
        {rows.slice(0, visibleCount).map(({ rowNumber, reason, text }) => (
          <ListRow
            key={rowNumber}
            title={t('row', { rowNumber, reason: describeReason(reason) })}
            subtitle={text}
          />
        ))}
        {rows.length > visibleCount && (
          <Button
            variant="plain"
            label={t('showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
