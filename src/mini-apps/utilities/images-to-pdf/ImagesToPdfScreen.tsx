import { PDFDocument } from '@cantoo/pdf-lib';
import sumBy from 'lodash-es/sumBy';
import Camera from 'lucide-react-native/icons/camera';
import FileImage from 'lucide-react-native/icons/file-image';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import React, { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { ActionBar } from '@/components/ActionBar';
import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { Field } from '@/components/Field';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useOnOpen } from '@/features/catalog/catalog-context';
import { describeError } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { yieldControl } from '@/lib/batches';
import { getErrorDetails } from '@/lib/errors';
import { addImagePage, type PageLayout } from '@/lib/pdf/image-pages';
import { savePdf } from '@/lib/pdf/open-pdf';
import { PermissionBanner } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { useToday } from '@/services/use-today';
import { useTranslate as usePdfTranslate } from '@/templates/pdf-tool/locales';
import { OrderedList } from '@/templates/pdf-tool/OrderedList';
import { PdfToolScreen } from '@/templates/pdf-tool/PdfToolScreen';
import { usePdfJob } from '@/templates/pdf-tool/use-pdf-job';
import { MAX_TOTAL_BYTES } from '@/templates/pdf-tool/use-pdf-sources';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';

const PAGE_SIZES = ['a4', 'letter', 'fit'] as const;
const ORIENTATIONS = ['auto', 'portrait', 'landscape'] as const;

export function ImagesToPdfScreen(): React.JSX.Element {
  const t = useTranslate();
  const tPdf = usePdfTranslate();
  const { formatBytes, locale } = useFormatters();
  const { filePicker, fileSystem, cryptography } = useServices();
  const today = useToday();
  const job = usePdfJob();
  const camera = usePermission('camera');
  const [images, setImages] = useState<(LocalFile & { id: string })[]>([]);
  const [error, setError] = useState<string>();
  const [layout, setLayout] = useState<PageLayout>({
    pageSize: /-(US|CA)$/.test(locale) ? 'letter' : 'a4',
    orientation: 'auto',
  });
  const pages = tPdf('pageCount', { count: images.length });

  const addImages = (picked: LocalFile[] | LocalFile | null): void => {
    const files = [picked ?? []].flat();
    const isTooLarge =
      sumBy([...images, ...files], 'sizeBytes') > MAX_TOTAL_BYTES;
    setError(isTooLarge ? tPdf('errors.file_too_large') : undefined);
    if (!isTooLarge) {
      setImages([
        ...images,
        ...files.map(file => ({ ...file, id: cryptography.generateUuid() })),
      ]);
    }
  };
  const reportError = (cause: unknown): void =>
    setError(
      getErrorDetails(cause).code === 'file_too_large'
        ? tPdf('errors.file_too_large')
        : describeError(cause),
    );
  useOnOpen(
    ({ content }) => content?.type === 'image' && addImages(content.file),
  );

  const pickActions = [
    {
      label: t('camera'),
      icon: Camera,
      pick: async () =>
        (await camera.requestPermission()) ? filePicker.takePhoto() : null,
    },
    { label: t('photos'), icon: ImageIcon, pick: () => filePicker.pickPhoto() },
    {
      label: t('files'),
      icon: FolderOpen,
      pick: () =>
        filePicker.pickFiles({
          mimeTypes: ['image/jpeg', 'image/png'],
          allowsMultiple: true,
          maxBytes: MAX_TOTAL_BYTES,
        }),
    },
  ].map(({ pick, ...action }) => ({
    ...action,
    onPress: () => pick().then(addImages, reportError),
  }));

  const createPdf = (): void =>
    job.runJob(async control => {
      setError(undefined);
      const pdf = await PDFDocument.create({ updateMetadata: false });
      for (const [index, image] of images.entries()) {
        await yieldControl(control, index / images.length);
        try {
          await addImagePage(pdf, await fileSystem.readBytes(image), layout);
        } catch {
          setError(t('unreadable', { name: image.name }));
          return undefined;
        }
      }
      return {
        files: [
          await job.writePdf(
            t('fileName', { date: today }),
            await savePdf(pdf),
          ),
        ],
        title: t('done', { pages }),
        message: tPdf('saveHint'),
      };
    });

  return (
    <PdfToolScreen
      job={job}
      action={images[0] && { label: t('create'), onPress: createPdf }}
    >
      {error && <Banner tone="danger" message={error} />}
      <PermissionBanner name="camera" status={camera.status} />
      {images.length === 0 ? (
        <EmptyState
          icon={FileImage}
          color={CATEGORY_COLORS.utilities}
          title={t('introTitle')}
          message={`${t('introMessage')} ${tPdf('limit')}`}
        />
      ) : (
        <Section title={t('order')} trailing={pages}>
          <OrderedList
            items={images}
            onChange={setImages}
            getRowProps={({ uri, name, sizeBytes }) => ({
              title: name,
              subtitle: formatBytes(sizeBytes),
              leading: (
                <Image
                  aria-hidden
                  source={{ uri }}
                  resizeMethod="resize"
                  style={styles.thumbnail}
                />
              ),
            })}
          />
        </Section>
      )}
      <ActionBar actions={pickActions} />
      {images.length > 0 && (
        <Field label={t('pageSize')}>
          <SegmentedControl
            label={t('pageSize')}
            options={PAGE_SIZES.map(value => ({
              value,
              label: t(`pageSizes.${value}`),
            }))}
            value={layout.pageSize}
            onChange={pageSize => setLayout({ ...layout, pageSize })}
          />
        </Field>
      )}
      {images.length > 0 && layout.pageSize !== 'fit' && (
        <Field label={t('orientation')}>
          <SegmentedControl
            label={t('orientation')}
            options={ORIENTATIONS.map(value => ({
              value,
              label: t(`orientations.${value}`),
            }))}
            value={layout.orientation}
            onChange={orientation => setLayout({ ...layout, orientation })}
          />
        </Field>
      )}
    </PdfToolScreen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: 8 },
});
