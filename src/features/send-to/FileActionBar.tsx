import ForwardIcon from 'lucide-react-native/icons/forward';
import ShareIcon from 'lucide-react-native/icons/share';
import React, { useState } from 'react';
import { ActionBar, type BarAction } from '@/components/ActionBar';
import { useShowError } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import type { LocalFile } from '@/services/files';
import { useServices } from '@/services/services-context';
import type { SharedContent } from '../catalog/shared-content';
import { SendToSheet, useSendTargets } from './SendToSheet';

function toSharedContent(file: LocalFile): SharedContent | undefined {
  const type =
    file.mimeType === 'application/pdf' ? 'pdf' : file.mimeType.split('/')[0];
  return type === 'pdf' || type === 'image' || type === 'audio'
    ? { type, file }
    : undefined;
}

interface FileActionBarProps {
  file: LocalFile;
  extraActions?: BarAction[];
}

/** Share and Send to for a file. The share sheet also saves it to the phone. */
export function FileActionBar({
  file,
  extraActions = [],
}: FileActionBarProps): React.JSX.Element {
  const t = useCommonTranslate();
  const { sharing } = useServices();
  const showError = useShowError();
  const content = toSharedContent(file);
  const hasTargets = useSendTargets(content?.type).length > 0;
  const [isSending, setIsSending] = useState(false);
  const actions = [
    {
      label: t('share'),
      icon: ShareIcon,
      onPress: () => sharing.shareFiles([file]).catch(showError),
    },
    ...(hasTargets
      ? [
          {
            label: t('sendTo'),
            icon: ForwardIcon,
            onPress: () => setIsSending(true),
          },
        ]
      : []),
    ...extraActions,
  ];
  return (
    <>
      <ActionBar actions={actions} />
      {content && (
        <SendToSheet
          content={content}
          isOpen={isSending}
          onClose={() => setIsSending(false)}
        />
      )}
    </>
  );
}
