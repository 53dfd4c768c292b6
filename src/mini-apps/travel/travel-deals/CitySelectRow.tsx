import type { LucideIcon } from 'lucide-react-native';
import React, { useState } from 'react';
import { ListRow } from '@/components/ListRow';
import { SelectSheet } from '@/components/SelectSheet';
import { Text } from '@/components/Text';
import { useLanguage } from '@/i18n/translations';
import { useTranslate } from './locales';
import { listCityOptions } from './search';

interface CitySelectRowProps {
  label: string;
  icon: LucideIcon;
  /** Comma-separated IATA codes. */
  value: string;
  onChange(value: string): void;
}

export function CitySelectRow({
  label,
  icon,
  value,
  onChange,
}: CitySelectRowProps): React.JSX.Element {
  const t = useTranslate();
  const options = listCityOptions(useLanguage());
  const [isOpen, setIsOpen] = useState(false);
  const cityName = options.find(option => option.value === value)?.label;
  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        trailing={
          <Text tone="link" weight="medium">
            {cityName ?? t('chooseCity')}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
