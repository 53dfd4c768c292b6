import Copy from 'lucide-react-native/icons/copy';
import Forward from 'lucide-react-native/icons/forward';
import Share from 'lucide-react-native/icons/share';
import React, { useState } from 'react';
import { ActionBar, type BarAction } from '@/components/ActionBar';
import { useShowError, useShowToast } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import { encodeUtf8 } from '@/lib/text';
import { useServices } from '@/services/services-context';
import { SendToSheet, useSendTargets } from './SendToSheet';
import { useCopyText } from './use-copy-text';

// Android passes clipboard and share text through a 1 MB buffer, at two bytes a character.
const MAX_COPIED_LENGTH = 400_000;
const MAX_SHARED_TEXT_LENGTH = 50_000;

interface TextActionBarProps {
  text: string;
  /** Long text is shared as this file. */
  file?: { name: string; mimeType: string };
  extraActions?: BarAction[];
}

/** Copy, Share and Send to for a text result. */
export function TextActionBar({
  text,
  file = { name: 'text.txt', mimeType: 'text/plain' },
  extraActions = [],
}: TextActionBarProps): React.JSX.Element {
  const t = useCommonTranslate();
  const { sharing, fileSystem } = useServices();
  const copyText = useCopyText();
  const showToast = useShowToast();
  const showError = useShowError();
  const hasTargets = useSendTargets('text').length > 0;
  const [isSending, setIsSending] = useState(false);

  const shareText = async (): Promise<void> => {
    if (text.length <= MAX_SHARED_TEXT_LENGTH) {
      return sharing.shareText(text);
    }
    return sharing.shareFiles([
      await fileSystem.writeTemporaryFile(
        file.name,
        file.mimeType,
        encodeUtf8(text),
      ),
    ]);
  };

  const actions = [
    {
      label: t('copy'),
      icon: Copy,
      onPress: () =>
        text.length > MAX_COPIED_LENGTH
          ? showToast({ message: t('tooLongToCopy') })
          : copyText(text),
    },
    {
      label: t('share'),
      icon: Share,
      onPress: () => shareText().catch(showError),
    },
    ...(hasTargets
      ? [
          {
            label: t('sendTo'),
            icon: Forward,
            onPress: () => setIsSending(true),
          },
        ]
      : []),
    ...extraActions,
  ];
  return (
    <>
      <ActionBar actions={actions} isDisabled={text === ''} />
      <SendToSheet
        content={{ type: 'text', text }}
        isOpen={isSending}
        onClose={() => setIsSending(false)}
      />
    </>
  );
}
