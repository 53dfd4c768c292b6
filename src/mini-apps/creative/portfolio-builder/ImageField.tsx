import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import React, { useEffect, useEffectEvent, useState } from 'react';
import { Image, View } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { describeError } from '@/i18n/common';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { useTranslate } from './locales';
import type { ProjectImage } from './repository';
import { stripMetadata } from './strip-metadata';

const MAX_IMAGE_COUNT = 4;
const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

interface ImageFieldProps {
  value: ProjectImage[];
  /** Added when the field appears. */
  initialFile?: LocalFile;
  onChange(value: ProjectImage[]): void;
}

export function ImageField({
  value,
  initialFile,
  onChange,
}: ImageFieldProps): React.JSX.Element {
  const t = useTranslate();
  const { filePicker, fileSystem } = useServices();
  const [errorMessage, setErrorMessage] = useState<string>();
  const showError = (error: unknown): void =>
    setErrorMessage(describeError(error));

  const addFile = async (source?: LocalFile | null): Promise<void> => {
    if (!source) {
      return;
    }
    const image =
      source.sizeBytes > MAX_IMAGE_BYTES
        ? null
        : stripMetadata(await fileSystem.readBytes(source));
    setErrorMessage(image ? undefined : t('imageInvalid'));
    if (image) {
      onChange([
        ...value,
        {
          file: await fileSystem.writeTemporaryFile(
            source.name,
            image.mimeType,
            image.bytes,
          ),
        },
      ]);
    }
  };
  const addInitialFile = useEffectEvent(() =>
    addFile(initialFile).catch(showError),
  );
  useEffect(() => {
    addInitialFile();
  }, []);

  return (
    <Field label={t('images')} error={errorMessage}>
      <View className="gap-2">
        <View className="flex-row flex-wrap justify-between gap-y-2">
          {value.map((image, index) => (
            <View
              key={image.file.uri}
              className="aspect-[3/2] w-[49%] overflow-hidden rounded-control bg-fill"
            >
              <Image
                source={{ uri: image.file.uri }}
                aria-label={t('image', { number: index + 1 })}
                resizeMethod="resize"
                className="h-full w-full"
              />
              <View className="absolute right-1 top-1 rounded-full bg-card">
                <IconButton
                  icon={X}
                  label={t('removeImage', { number: index + 1 })}
                  onPress={() =>
                    onChange(value.filter(other => other !== image))
                  }
                />
              </View>
            </View>
          ))}
        </View>
        {value.length < MAX_IMAGE_COUNT && (
          <Button
            variant="secondary"
            icon={ImagePlus}
            label={t('addImage')}
            onPress={() =>
              filePicker.pickPhoto().then(addFile).catch(showError)
            }
          />
        )}
      </View>
    </Field>
  );
}
