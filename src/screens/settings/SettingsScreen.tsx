import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Shield from 'lucide-react-native/icons/shield';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import React from 'react';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { ThemeSelector } from '@/features/appearance/ThemeSelector';
import { useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';
import { useTranslate } from './locales';
import { LanguageSection } from './sections/LanguageSection';

export function SettingsScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { config, permissions, sharing } = useServices();
  const { termsUrl, privacyUrl } = config;
  return (
    <Screen title={tCommon('settings')}>
      <Section title={t('appearance')}>
        <ThemeSelector />
      </Section>
      <LanguageSection />
      <Section title={t('privacy')}>
        <RowGroup>
          <ListRow
            icon={ToggleRight}
            title={t('permissions')}
            hasChevron
            onPress={permissions.openSettings}
          />
          {!!privacyUrl && (
            <ListRow
              icon={Shield}
              title={t('privacyPolicy')}
              hasChevron
              onPress={() => sharing.openUrl(privacyUrl)}
            />
          )}
        </RowGroup>
        <Text variant="secondary" tone="muted" className="px-1">
          {t('storageNote')}
        </Text>
      </Section>
      <Section title={t('about')}>
        <RowGroup>
          <ListRow icon={Info} title={t('version')} trailing={config.version} />
          {!!termsUrl && (
            <ListRow
              icon={FileText}
              title={t('terms')}
              hasChevron
              onPress={() => sharing.openUrl(termsUrl)}
            />
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
}
