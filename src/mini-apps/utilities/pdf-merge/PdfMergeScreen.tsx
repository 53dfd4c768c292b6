import sumBy from 'lodash-es/sumBy';
import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { assemblePdf } from '@/lib/pdf/assemble-pdf';
import { useTranslate as usePdfTranslate } from '@/templates/pdf-tool/locales';
import { OrderedList } from '@/templates/pdf-tool/OrderedList';
import { PdfToolScreen } from '@/templates/pdf-tool/PdfToolScreen';
import {
  getSourceRowProps,
  SourceStatus,
} from '@/templates/pdf-tool/SourceParts';
import { getBaseName, usePdfJob } from '@/templates/pdf-tool/use-pdf-job';
import { usePdfSources } from '@/templates/pdf-tool/use-pdf-sources';
import { useTranslate } from './locales';

export function PdfMergeScreen(): React.JSX.Element {
  const t = useTranslate();
  const tPdf = usePdfTranslate();
  const job = usePdfJob();
  const input = usePdfSources({ allowsMultiple: true });
  const { sources } = input;
  const pages = tPdf('pageCount', {
    count: sumBy(sources, ({ pdf }) => pdf.getPageCount()),
  });

  const mergeSources = (): void =>
    job.runJob(async control => ({
      files: [
        await job.writePdf(
          t('fileName', { name: getBaseName(sources[0].file) }),
          await assemblePdf(sources, control),
        ),
      ],
      title: t('done', { pages }),
      message: tPdf('saveHint'),
    }));

  return (
    <PdfToolScreen
      job={job}
      action={
        sources[0] && {
          label: t('merge'),
          isDisabled: sources.length < 2 || input.isOpening,
          onPress: mergeSources,
        }
      }
    >
      <SourceStatus
        input={input}
        intro={{
          title: t('introTitle'),
          message: t('introMessage'),
          label: t('choose'),
        }}
      />
      {sources.length > 0 && (
        <>
          <Section title={t('order')} trailing={pages}>
            <OrderedList
              items={sources}
              getRowProps={getSourceRowProps}
              onChange={input.setSources}
            />
          </Section>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('add')}
            isBusy={input.isOpening}
            onPress={input.pickFiles}
          />
          <Text variant="secondary" tone="muted" className="px-1">
            {t(sources.length < 2 ? 'needsSecond' : 'introMessage')}
          </Text>
        </>
      )}
    </PdfToolScreen>
  );
}
