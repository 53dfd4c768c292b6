import React from 'react';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { LANGUAGE } from '@/features/appearance/preferences';
import { i18n, resolveLocale } from '@/i18n/instance';
import { useServices } from '@/services/services-context';
import { usePreference } from '@/store/preferences';
import { useTranslate } from '../locales';

export function LanguageSection(): React.JSX.Element {
  const t = useTranslate();
  const { localization } = useServices();
  const [language, setLanguage] = usePreference(LANGUAGE);

  const changeLanguage = (newLanguage: typeof language): void => {
    setLanguage(newLanguage);
    i18n.changeLanguage(resolveLocale(localization.getLocale(), newLanguage));
  };

  return (
    <Section title={t('language')}>
      <SegmentedControl
        label={t('language')}
        options={[
          { value: 'system', label: t('system') },
          { value: 'en', label: 'English' },
          { value: 'de', label: 'Deutsch' },
        ]}
        value={language}
        onChange={changeLanguage}
      />
    </Section>
  );
}
