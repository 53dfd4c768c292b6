import React from 'react';
import { SegmentedControl } from '@/components/SegmentedControl';
import { defineTranslations } from '@/i18n/translations';
import { usePreference } from '@/store/preferences';
import { THEME } from './preferences';

const { useTranslate } = defineTranslations('appearance', {
  en: { theme: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  de: { theme: 'Darstellung', system: 'System', light: 'Hell', dark: 'Dunkel' },
});

export function ThemeSelector(): React.JSX.Element {
  const t = useTranslate();
  const [theme, setTheme] = usePreference(THEME);
  const options = (['system', 'light', 'dark'] as const).map(value => ({
    value,
    label: t(value),
  }));
  return (
    <SegmentedControl
      label={t('theme')}
      options={options}
      value={theme}
      onChange={setTheme}
    />
  );
}
