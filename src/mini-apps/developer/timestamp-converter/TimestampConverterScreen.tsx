import moment from 'moment';
import React, { useState } from 'react';
import { Card, RowGroup } from '@/components/Card';
import { ChipGroup } from '@/components/Chips';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useFormatters } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { useNow } from '@/services/use-now';
import { CopyRow } from '@/templates/text-tool/CopyRow';
import { useTranslate } from './locales';
import {
  MILLISECONDS_PER_UNIT,
  parseTimestamp,
  type TimestampUnit,
} from './parse-timestamp';

const UNITS = [
  'auto',
  ...(Object.keys(MILLISECONDS_PER_UNIT) as TimestampUnit[]),
] as const;

export function TimestampConverterScreen(): React.JSX.Element {
  const t = useTranslate();
  const { formatDate, formatTime } = useFormatters();
  const now = useNow();
  const [text, setText] = useState('');
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('auto');
  const isEmpty = text.trim() === '';
  const parsed = isEmpty
    ? { instant: now, unit: undefined }
    : parseTimestamp(text, unit);
  const instant = parsed?.instant;
  const readingText = parsed?.unit
    ? t('readAs', { unit: t(`units.${parsed.unit}`) })
    : t('localTime');

  return (
    <MiniAppScreen>
      <TextField
        label={t('input')}
        placeholder="1800000000 · 2027-01-15 09:00"
        value={text}
        onChangeText={setText}
        error={parsed ? undefined : t('invalid')}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={100}
      />
      <ChipGroup
        label={t('unit')}
        options={UNITS.map(value => ({ value, label: t(`units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
      {instant && (
        <>
          <Card>
            <Text variant="secondary" tone="muted">
              {isEmpty ? t('now') : readingText}
            </Text>
            <Text variant="figure">{formatTime(instant)}</Text>
            <Text>
              {formatDate(toCalendarDate(instant), 'weekday')},{' '}
              {formatDate(toCalendarDate(instant))}
            </Text>
          </Card>
          <RowGroup role="group" aria-label={t('output')}>
            <CopyRow
              label={t('unixSeconds')}
              value={String(moment(instant).unix())}
            />
            <CopyRow
              label={t('unixMilliseconds')}
              value={String(instant.getTime())}
            />
            <CopyRow label="ISO 8601 · UTC" value={instant.toISOString()} />
            <CopyRow label={t('isoLocal')} value={moment(instant).format()} />
            <CopyRow label="HTTP" value={instant.toUTCString()} />
          </RowGroup>
        </>
      )}
    </MiniAppScreen>
  );
}
