import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import React from 'react';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { useBackAction } from '@/components/use-back-action';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { TaskProgress } from '@/features/csv-import/TaskProgress';
import { FileActionBar } from '@/features/send-to/FileActionBar';
import { useFormatters } from '@/i18n/translations';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';
import type { PdfJob, PdfResult } from './use-pdf-job';

interface ResultScreenProps {
  result: PdfResult;
  onBack(): void;
}

function ResultScreen({
  result: { files, title, message, stats },
  onBack,
}: ResultScreenProps): React.JSX.Element {
  const t = useTranslate();
  const { formatBytes } = useFormatters();
  const { sharing } = useServices();
  const showError = useShowError();
  const shareFiles = (sharedFiles: LocalFile[]): Promise<void> =>
    sharing.shareFiles(sharedFiles).catch(showError);
  useBackAction(onBack);
  return (
    <MiniAppScreen
      onBack={onBack}
      footer={
        files.length === 1 ? (
          <FileActionBar file={files[0]} />
        ) : (
          files.length > 1 && (
            <Button
              icon={Share}
              label={t('shareAll')}
              onPress={() => shareFiles(files)}
            />
          )
        )
      }
    >
      <Card className="items-center gap-2 py-6">
        <IconCircle icon={Check} color={CATEGORY_COLORS.utilities} size={64} />
        <Text variant="subtitle" role="heading" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      </Card>
      {stats && <StatTiles stats={stats} />}
      {files.length > 0 && (
        <RowGroup>
          {files.map(file => (
            <ListRow
              key={file.uri}
              leading={
                <IconCircle icon={FileText} color={CATEGORY_COLORS.utilities} />
              }
              title={file.name}
              subtitle={formatBytes(file.sizeBytes)}
              trailing={<Icon icon={Share} tone="link" />}
              onPress={() => shareFiles([file])}
            />
          ))}
        </RowGroup>
      )}
      <Button variant="plain" label={t('goBack')} onPress={onBack} />
    </MiniAppScreen>
  );
}

interface PdfToolScreenProps {
  job: PdfJob;
  /** The footer's button; none while there is no input. */
  action?: { label: string; isDisabled?: boolean; onPress(): void };
  children: React.ReactNode;
}

/** Shows a tool's form, its progress, and then its result. */
export function PdfToolScreen({
  job,
  action,
  children,
}: PdfToolScreenProps): React.JSX.Element {
  const t = useTranslate();
  if (job.result) {
    return <ResultScreen result={job.result} onBack={job.clearResult} />;
  }
  return (
    <MiniAppScreen
      footer={
        job.progress === null ? (
          action && <Button {...action} />
        ) : (
          <TaskProgress
            label={t('working')}
            progress={job.progress}
            onCancel={job.cancelJob}
          />
        )
      }
    >
      {children}
    </MiniAppScreen>
  );
}
