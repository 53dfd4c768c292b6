import React from 'react';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommonTranslate } from '@/i18n/common';
import type { ImportReport } from '../files/import-notes';
import { useTranslate } from '../locales';

const MAX_LISTED_FILES = 30;

interface ImportReportSheetProps {
  report: ImportReport;
  onClose(): void;
}

export function ImportReportSheet({
  report: { addedCount, duplicateCount, skippedFiles },
  onClose,
}: ImportReportSheetProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  return (
    <Sheet
      title={t('import.added', { count: addedCount })}
      isOpen
      onClose={onClose}
    >
      {duplicateCount > 0 && (
        <Text tone="muted" className="px-1">
          {t('import.duplicates', { count: duplicateCount })}
        </Text>
      )}
      {skippedFiles.length > 0 && (
        <Section
          title={t('import.skipped')}
          trailing={String(skippedFiles.length)}
        >
          <RowGroup>
            {skippedFiles
              .slice(0, MAX_LISTED_FILES)
              .map(({ name, reason }, index) => (
                <ListRow
                  key={index}
                  title={name}
                  subtitle={t(`import.${reason}`)}
                  subtitleTone="warning"
                />
              ))}
          </RowGroup>
        </Section>
      )}
      <Button label={tCommon('done')} onPress={onClose} />
    </Sheet>
  );
}
