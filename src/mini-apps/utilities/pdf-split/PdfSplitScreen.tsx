import React, { useState } from 'react';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { yieldControl } from '@/lib/batches';
import { assemblePdf } from '@/lib/pdf/assemble-pdf';
import { useTranslate as usePdfTranslate } from '@/templates/pdf-tool/locales';
import { PdfToolScreen } from '@/templates/pdf-tool/PdfToolScreen';
import { SingleSource } from '@/templates/pdf-tool/SourceParts';
import { getBaseName, usePdfJob } from '@/templates/pdf-tool/use-pdf-job';
import { usePdfSources } from '@/templates/pdf-tool/use-pdf-sources';
import { useTranslate } from './locales';
import {
  formatPageRange,
  MAX_PART_COUNT,
  parsePageRanges,
  splitEvenly,
} from './page-ranges';

const MODES = ['ranges', 'every', 'single'] as const;
const PREVIEW_ROW_COUNT = 6;

export function PdfSplitScreen(): React.JSX.Element {
  const t = useTranslate();
  const tPdf = usePdfTranslate();
  const job = usePdfJob();
  const input = usePdfSources();
  const [mode, setMode] = useState<(typeof MODES)[number]>('ranges');
  const [rangeText, setRangeText] = useState('');
  const [partSize, setPartSize] = useState(2);
  const [isCombined, setIsCombined] = useState(false);
  const source = input.sources.at(0);
  const pageCount = source?.pdf.getPageCount() ?? 0;

  const plan =
    mode === 'ranges'
      ? parsePageRanges(rangeText, pageCount)
      : splitEvenly(pageCount, mode === 'every' ? partSize : 1);
  const error =
    'error' in plan
      ? t(`errors.${plan.error}`, { pageCount, maxCount: MAX_PART_COUNT })
      : undefined;
  const ranges = 'parts' in plan ? plan.parts : [];
  const parts =
    mode === 'ranges' && isCombined && ranges.length > 1
      ? [
          {
            pages: ranges.flat(),
            label: ranges.map(formatPageRange).join(', '),
          },
        ]
      : ranges.map(pages => ({ pages, label: formatPageRange(pages) }));

  const splitSource = (): void =>
    job.runJob(async control => {
      const { pdf, file } = source!;
      const files = [];
      for (const [index, { pages, label }] of parts.entries()) {
        await yieldControl(control, index / parts.length);
        const bytes = await assemblePdf([
          { pdf, pageIndices: pages.map(page => page - 1) },
        ]);
        files.push(
          await job.writePdf(
            `${getBaseName(file)} (${label.slice(0, 30)})`,
            bytes,
          ),
        );
      }
      return {
        files,
        title: t('done', { count: files.length }),
        message: tPdf('saveHint'),
      };
    });

  return (
    <PdfToolScreen
      job={job}
      action={
        source && {
          label: t('split'),
          isDisabled: parts.length === 0,
          onPress: splitSource,
        }
      }
    >
      <SingleSource
        input={input}
        title={t('introTitle')}
        message={t('introMessage')}
      />
      {source && (
        <>
          <SegmentedControl
            label={t('mode')}
            options={MODES.map(value => ({
              value,
              label: t(`modes.${value}`),
            }))}
            value={mode}
            onChange={setMode}
          />
          {mode === 'ranges' && (
            <>
              <TextField
                label={t('pages')}
                placeholder="1, 3-4, 8-"
                keyboardType="numbers-and-punctuation"
                maxLength={1000}
                value={rangeText}
                onChangeText={setRangeText}
                error={error}
              />
              <RowGroup>
                <SwitchRow
                  title={t('combine')}
                  value={isCombined}
                  onChange={setIsCombined}
                />
              </RowGroup>
            </>
          )}
          {mode === 'every' && (
            <RowGroup>
              <ListRow
                title={t('partSize')}
                control={
                  <Stepper
                    label={t('partSize')}
                    value={partSize}
                    min={1}
                    max={Math.max(2, pageCount)}
                    onChange={setPartSize}
                  />
                }
              />
            </RowGroup>
          )}
          {mode !== 'ranges' && error && (
            <Banner tone="danger" message={error} />
          )}
          {parts.length > 0 && (
            <Section
              title={t('preview')}
              trailing={t('fileCount', { count: parts.length })}
            >
              <RowGroup>
                {parts
                  .slice(0, PREVIEW_ROW_COUNT)
                  .map(({ pages, label }, index) => (
                    <ListRow
                      key={index}
                      title={t('part', { count: pages.length, label })}
                      trailing={tPdf('pageCount', { count: pages.length })}
                    />
                  ))}
                {parts.length > PREVIEW_ROW_COUNT && (
                  <ListRow
                    titleTone="muted"
                    title={t('more', {
                      remaining: parts.length - PREVIEW_ROW_COUNT,
                    })}
                  />
                )}
              </RowGroup>
            </Section>
          )}
        </>
      )}
    </PdfToolScreen>
  );
}
