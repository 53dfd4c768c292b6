import React from 'react';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { useCommonTranslate } from '@/i18n/common';
import { useTranslate } from '../locales';
import type { TimerSettings } from '../schema';

const SETTING_RANGES = [
  { name: 'workMinutes', min: 5, max: 120, step: 5 },
  { name: 'shortBreakMinutes', min: 1, max: 30, step: 1 },
  { name: 'longBreakMinutes', min: 5, max: 60, step: 5 },
  { name: 'roundsPerCycle', min: 2, max: 8, step: 1 },
] as const;

interface SettingsSheetProps {
  settings: TimerSettings;
  isOpen: boolean;
  onChange(settings: Partial<TimerSettings>): void;
  onClose(): void;
}

export function SettingsSheet({
  settings,
  onChange,
  ...sheetProps
}: SettingsSheetProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  return (
    <Sheet title={t('settingsTitle')} {...sheetProps}>
      <RowGroup>
        {SETTING_RANGES.map(({ name, ...range }) => (
          <ListRow
            key={name}
            title={t(`settings.${name}`)}
            control={
              <Stepper
                label={t(`settings.${name}`)}
                value={settings[name]}
                {...range}
                onChange={value => onChange({ [name]: value })}
              />
            }
          />
        ))}
      </RowGroup>
      <Text variant="secondary" tone="muted" className="px-1">
        {t('settingsHint')}
      </Text>
      <Button label={tCommon('done')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
