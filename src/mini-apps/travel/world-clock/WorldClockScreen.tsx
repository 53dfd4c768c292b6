import sortBy from 'lodash-es/sortBy';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import React, { useMemo, useState } from 'react';
import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { SelectSheet } from '@/components/SelectSheet';
import { useShowToast } from '@/components/Toast';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useCommonTranslate } from '@/i18n/common';
import { useLanguage } from '@/i18n/translations';
import { foldText } from '@/lib/text';
import { useNow } from '@/services/use-now';
import {
  type Preference,
  savePreference,
  selectPreference,
  usePreference,
} from '@/store/preferences';
import { useAppDispatch } from '@/store/store';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { CityRow } from './CityRow';
import { useTranslate } from './locales';
import { MeetingCard } from './MeetingCard';
import { type City, listCities } from './time-zones';

const CITIES: Preference<City[]> = {
  key: 'world-clock.cities',
  defaultValue: [],
};

function omitCity(cities: City[], city: City): City[] {
  return cities.filter(other => other.name.en !== city.name.en);
}

export function WorldClockScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const language = useLanguage();
  const now = useNow();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [cities, setCities] = usePreference(CITIES);
  const [meetingTime, setMeetingTime] = useState<Date | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const [menuCity, setMenuCity] = useState<City>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const instant = meetingTime ?? now;
  const allCities = useMemo(listCities, []);
  const options = useMemo(
    () =>
      sortBy(
        allCities.map(({ name, timeZone }) => ({
          value: name.en,
          label: name[language],
          subtitle: timeZone.replace(/_/g, ' '),
          keywords: `${name.en} ${name.de}`,
        })),
        option => foldText(option.label),
      ),
    [allCities, language],
  );

  // Reads the list when it runs, since Undo can follow other changes.
  const insertCity = (city: City, index: number): unknown =>
    dispatch((_dispatch, getState) => {
      const nextCities = omitCity(selectPreference(getState(), CITIES), city);
      nextCities.splice(index, 0, city);
      return dispatch(savePreference(CITIES, nextCities));
    });
  const removeCity = (city: City): void => {
    setCities(omitCity(cities, city));
    showToast({
      message: tCommon('deleted'),
      action: {
        label: tCommon('undo'),
        onPress: () => insertCity(city, cities.indexOf(city)),
      },
    });
  };
  const addButton = (
    <Button
      icon={Plus}
      label={t('addCity')}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <MiniAppScreen footer={cities.length > 0 && addButton}>
      {cities.length === 0 ? (
        <EmptyState
          icon={Globe}
          color={CATEGORY_COLORS.travel}
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        >
          {addButton}
        </EmptyState>
      ) : (
        <>
          <MeetingCard
            cities={cities}
            instant={instant}
            isNow={!meetingTime}
            onChange={setMeetingTime}
          />
          <Section title={t('cities')}>
            <RowGroup>
              {cities.map(city => (
                <CityRow
                  key={city.name.en}
                  city={city}
                  instant={instant}
                  onPress={() => {
                    setMenuCity(city);
                    setIsMenuOpen(true);
                  }}
                  onDelete={() => removeCity(city)}
                />
              ))}
            </RowGroup>
          </Section>
        </>
      )}
      {isAdding && (
        <SelectSheet
          title={t('addCity')}
          options={options}
          value={null}
          onSelect={name =>
            insertCity(
              allCities.find(city => city.name.en === name)!,
              cities.length,
            )
          }
          onClose={() => setIsAdding(false)}
        />
      )}
      {menuCity && (
        <ActionSheet
          title={menuCity.name[language]}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: t('moveToTop'),
              icon: ArrowUpToLine,
              onPress: () => insertCity(menuCity, 0),
            },
            {
              label: tCommon('remove'),
              icon: Trash,
              isDestructive: true,
              onPress: () => removeCity(menuCity),
            },
          ]}
        />
      )}
    </MiniAppScreen>
  );
}
