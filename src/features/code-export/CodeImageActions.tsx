import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import React from 'react';
import { ActionBar } from '@/components/ActionBar';
import { useShowError } from '@/components/Toast';
import { useServices } from '@/services/services-context';
import { useCopyText } from '../send-to/use-copy-text';
import { useTranslate } from './locales';

interface CodeImageActionsProps {
  /** The code's content; null while there is no code. */
  text: string | null;
  fileName: string;
  createPng(text: string): Uint8Array;
}

/** The footer of a code generator. The share sheet also saves the picture to the phone. */
export function CodeImageActions({
  text,
  fileName,
  createPng,
}: CodeImageActionsProps): React.JSX.Element {
  const t = useTranslate();
  const { fileSystem, sharing } = useServices();
  const copyText = useCopyText();
  const showError = useShowError();
  const sharePng = async (): Promise<void> =>
    sharing.shareFiles([
      await fileSystem.writeTemporaryFile(
        fileName,
        'image/png',
        createPng(text ?? ''),
      ),
    ]);
  return (
    <ActionBar
      isDisabled={text === null}
      actions={[
        {
          label: t('sharePng'),
          icon: Share,
          onPress: () => sharePng().catch(showError),
        },
        {
          label: t('copyContent'),
          icon: Copy,
          onPress: () => copyText(text ?? ''),
        },
      ]}
    />
  );
}
