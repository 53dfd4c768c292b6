import React from 'react';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Section } from '@/components/Section';
import { Text, type Tone } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { countUtf8Bytes } from '@/lib/text';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';

const MAX_DISPLAYED_LENGTH = 10_000;

export interface TextToolError {
  message: string;
  /** Both count from 1. */
  position?: { line: number; column: number };
}

export type TextToolOutput =
  | { text: string; error?: undefined }
  | { text?: undefined; error: TextToolError };

export interface HighlightedSpan {
  text: string;
  tone: Tone;
}

interface OutputSectionProps {
  output?: TextToolOutput;
  /** From 0 to 1 while the output is being computed. */
  progress?: number | null;
  /** Precedes the size in the badge, such as "Valid". */
  statusLabel?: string;
  /** Receives only the displayed beginning of a long output. */
  highlightText?(text: string): HighlightedSpan[];
}

export function OutputSection({
  output: { text, error } = { text: '' },
  progress = null,
  statusLabel,
  highlightText,
}: OutputSectionProps): React.JSX.Element {
  const t = useTranslate();
  const { formatBytes } = useFormatters();
  if (progress !== null) {
    return (
      <Section title={t('output')}>
        <Card className="gap-3">
          <Text weight="medium">{t('working')}</Text>
          <ProgressBar
            percent={progress * 100}
            color={CATEGORY_COLORS.productivity}
            label={t('working')}
          />
        </Card>
      </Section>
    );
  }
  if (error) {
    return (
      <Section title={t('output')}>
        <Banner
          tone="danger"
          message={
            error.position
              ? t('errorPosition', {
                  ...error.position,
                  message: error.message,
                })
              : error.message
          }
        />
      </Section>
    );
  }

  const displayedText = text.slice(0, MAX_DISPLAYED_LENGTH);
  const badge = text !== '' && (
    <Badge
      tone="success"
      label={[statusLabel, formatBytes(countUtf8Bytes(text))]
        .filter(Boolean)
        .join(' · ')}
    />
  );
  return (
    <Section title={t('output')} trailing={badge}>
      {text.length > MAX_DISPLAYED_LENGTH && (
        <Banner message={t('truncated')} />
      )}
      <Card role="group" aria-label={t('output')} className="min-h-[150px]">
        {text === '' ? (
          <Text variant="label" weight="regular" tone="muted">
            {t('outputPlaceholder')}
          </Text>
        ) : (
          <Text variant="code" selectable>
            {highlightText?.(displayedText).map((span, index) => (
              <Text key={index} variant="code" tone={span.tone}>
                {span.text}
              </Text>
            )) ?? displayedText}
          </Text>
        )}
      </Card>
    </Section>
  );
}
