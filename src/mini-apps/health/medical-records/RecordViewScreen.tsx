import PencilIcon from 'lucide-react-native/icons/pencil';
import React, { Suspense, useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { ErrorState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { FileActionBar } from '@/features/send-to/FileActionBar';
import { useCommonTranslate } from '@/i18n/common';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import { decryptRecord } from './repository';
import type { RecordScreenProps } from './routes';

export function RecordViewScreen({
  navigation,
  route,
}: RecordScreenProps<'RecordView'>): React.JSX.Element {
  const { record } = route.params;
  const tCommon = useCommonTranslate();
  const services = useServices();
  const { PdfViewer } = services.views;
  const [state, setState] = useState<{ file?: LocalFile; error?: unknown }>({});
  const [attemptCount, setAttemptCount] = useState(0);
  const { file, error } = state;

  useEffect(() => {
    const decryption = decryptRecord(services, record);
    decryption.then(
      plainFile => setState({ file: plainFile }),
      failure => setState({ error: failure }),
    );
    return () =>
      void decryption.then(
        services.fileSystem.deleteTemporaryFile,
        () => undefined,
      );
  }, [services, record, attemptCount]);

  return (
    <Screen
      title={record.title}
      isScrollable={false}
      actions={
        <IconButton
          icon={PencilIcon}
          label={tCommon('edit')}
          onPress={() => navigation.replace('RecordForm', { record })}
        />
      }
      footer={file && <FileActionBar file={file} />}
    >
      {!!error && (
        <ErrorState
          error={error}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      )}
      {file && (
        <View className="mx-4 flex-1 overflow-hidden rounded-card bg-card">
          {file.mimeType === 'application/pdf' ? (
            <Suspense>
              <PdfViewer
                file={file}
                onError={failure => setState({ error: failure })}
              />
            </Suspense>
          ) : (
            <Image
              source={{ uri: file.uri }}
              accessibilityLabel={record.title}
              resizeMode="contain"
              className="h-full w-full"
            />
          )}
        </View>
      )}
    </Screen>
  );
}
