import Check from 'lucide-react-native/icons/check';
import React, { useState } from 'react';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useFormatters } from '@/i18n/translations';
import {
  COMPRESSION_LEVELS,
  type CompressionLevel,
  compressPdf,
} from '@/lib/pdf/compress-pdf';
import { useServices } from '@/services/services-context';
import { useTranslate as usePdfTranslate } from '@/templates/pdf-tool/locales';
import { PdfToolScreen } from '@/templates/pdf-tool/PdfToolScreen';
import { SingleSource } from '@/templates/pdf-tool/SourceParts';
import { getBaseName, usePdfJob } from '@/templates/pdf-tool/use-pdf-job';
import { usePdfSources } from '@/templates/pdf-tool/use-pdf-sources';
import { useTranslate } from './locales';

const LEVELS = Object.keys(COMPRESSION_LEVELS) as CompressionLevel[];

export function PdfCompressScreen(): React.JSX.Element {
  const t = useTranslate();
  const tPdf = usePdfTranslate();
  const { formatBytes, formatPercent } = useFormatters();
  const { fileSystem, imageEncoder } = useServices();
  const job = usePdfJob();
  const input = usePdfSources();
  const [level, setLevel] = useState<CompressionLevel>('balanced');
  const source = input.sources.at(0);

  const compressSource = (): void =>
    job.runJob(async control => {
      const { file, password } = source!;
      const bytes = await compressPdf(
        await fileSystem.readBytes(file),
        { level, password, encodeJpeg: imageEncoder.encodeJpeg },
        control,
      );
      if (!bytes) {
        return {
          files: [],
          title: t('unchangedTitle'),
          message: t('unchangedMessage', { size: formatBytes(file.sizeBytes) }),
        };
      }
      return {
        files: [
          await job.writePdf(t('fileName', { name: getBaseName(file) }), bytes),
        ],
        title: t('done', {
          percent: formatPercent(100 * (1 - bytes.length / file.sizeBytes), 1),
        }),
        message: tPdf('saveHint'),
        stats: [
          { label: t('before'), value: formatBytes(file.sizeBytes) },
          { label: t('after'), value: formatBytes(bytes.length) },
        ],
      };
    });

  return (
    <PdfToolScreen
      job={job}
      action={source && { label: t('compress'), onPress: compressSource }}
    >
      <SingleSource
        input={input}
        title={t('introTitle')}
        message={t('introMessage')}
      />
      {source && (
        <Section title={t('level')}>
          <RowGroup role="radiogroup" aria-label={t('level')}>
            {LEVELS.map(option => (
              <ListRow
                key={option}
                role="radio"
                aria-checked={option === level}
                title={t(`levels.${option}`)}
                subtitle={t(`hints.${option}`, COMPRESSION_LEVELS[option])}
                trailing={option === level && <Icon icon={Check} tone="link" />}
                onPress={() => setLevel(option)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </PdfToolScreen>
  );
}
