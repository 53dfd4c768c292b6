import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import React, { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { SendToSheet, useSendTargets } from '@/features/send-to/SendToSheet';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { useCopyText } from '@/features/send-to/use-copy-text';
import { formatVCard } from '@/lib/codes/contact';
import { OPEN_SECURITY } from '@/lib/codes/wifi';
import { encodeUtf8 } from '@/lib/text';
import type { ScannedCode } from '@/services/code-reader';
import { useServices } from '@/services/services-context';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { CONTENT_ICONS } from './content-icons';
import { useTranslate } from './locales';
import { classifyScan, type ScanContent } from './scan-content';

type Detail = {
  label: 'network' | 'password' | 'organization' | 'phone' | 'email';
  value: string;
};

function listDetails(content: ScanContent): Detail[] {
  if (content.type === 'wifi') {
    return [
      { label: 'network', value: content.network.ssid },
      { label: 'password', value: content.network.password },
    ];
  }
  if (content.type === 'contact') {
    const { organization, phones, emails } = content.contact;
    return [
      { label: 'organization', value: organization },
      ...phones.map((value): Detail => ({ label: 'phone', value })),
      ...emails.map((value): Detail => ({ label: 'email', value })),
    ];
  }
  return [];
}

interface ScanResultProps {
  code: ScannedCode;
  onClose(): void;
}

/** Shows what a code holds. Nothing opens until the user asks. */
export function ScanResult({
  code,
  onClose,
}: ScanResultProps): React.JSX.Element {
  const t = useTranslate();
  const { sharing, fileSystem } = useServices();
  const copyText = useCopyText();
  const showError = useShowError();
  const canSendSecret = useSendTargets('otpauth').length > 0;
  const [isSending, setIsSending] = useState(false);
  const content = classifyScan(code);
  const text = code.text.trim();
  const details = listDetails(content).filter(({ value }) => value);

  const shareContact = async (vCard: string): Promise<void> =>
    sharing.shareFiles([
      await fileSystem.writeTemporaryFile(
        'contact.vcf',
        'text/vcard',
        encodeUtf8(vCard),
      ),
    ]);

  return (
    <Screen
      title={t(`types.${content.type}`)}
      leading="close"
      onBack={onClose}
      footer={
        content.type !== 'otpauth' && (
          <TextActionBar
            text={content.type === 'product' ? content.title : code.text}
          />
        )
      }
    >
      <Card className="items-center gap-3 py-6">
        <IconCircle
          icon={CONTENT_ICONS[content.type]}
          color={CATEGORY_COLORS.utilities}
          size={64}
        />
        <Text
          variant={content.type === 'text' ? 'body' : 'subtitle'}
          selectable
          className="w-full text-center"
        >
          {content.title || t(`types.${content.type}`)}
        </Text>
        {content.type === 'link' && (
          <Text tone="muted" selectable className="w-full text-center">
            {text}
          </Text>
        )}
        {content.type === 'product' && (
          <Text tone="muted">
            {content.title.length === 12 ? 'UPC-A' : code.format.toUpperCase()}
          </Text>
        )}
        {content.type === 'wifi' && (
          <Text tone="muted">
            {content.network.security === OPEN_SECURITY
              ? t('openNetwork')
              : content.network.security}
          </Text>
        )}
      </Card>
      {details.length > 0 && (
        <RowGroup>
          {details.map(({ label, value }, index) => (
            <ListRow
              key={index}
              title={value}
              subtitle={t(`details.${label}`)}
              trailing={<Icon icon={Copy} tone="link" />}
              onPress={() => copyText(value)}
            />
          ))}
        </RowGroup>
      )}
      {content.type === 'wifi' &&
        content.network.security !== OPEN_SECURITY && (
          <Banner message={t('passwordNotKept')} />
        )}
      {content.type === 'link' && /^http:/i.test(text) && (
        <Banner tone="warning" message={t('unencryptedLink')} />
      )}
      {content.type === 'link' && (
        <Button
          icon={ExternalLink}
          label={t('openLink')}
          onPress={() =>
            sharing
              .openUrl(text.replace(/^\w+/, scheme => scheme.toLowerCase()))
              .catch(showError)
          }
        />
      )}
      {content.type === 'contact' && (
        <Button
          label={t('saveContact')}
          onPress={() =>
            shareContact(
              /^BEGIN/i.test(text) ? text : formatVCard(content.contact),
            ).catch(showError)
          }
        />
      )}
      {content.type === 'otpauth' && (
        <>
          <Banner message={t('secretNotKept')} />
          {canSendSecret && (
            <Button
              label={t('addAccount')}
              onPress={() => setIsSending(true)}
            />
          )}
          <SendToSheet
            content={{ type: 'otpauth', uri: text }}
            isOpen={isSending}
            onClose={() => setIsSending(false)}
          />
        </>
      )}
    </Screen>
  );
}
