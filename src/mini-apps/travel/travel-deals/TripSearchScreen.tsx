import isEqual from 'lodash-es/isEqual';
import BedDouble from 'lucide-react-native/icons/bed-double';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoveRight from 'lucide-react-native/icons/move-right';
import Plane from 'lucide-react-native/icons/plane';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import React, { useState } from 'react';
import { OfflineBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { DateRow } from '@/components/DateTimeRows';
import { FieldError } from '@/components/Field';
import { IconCircle } from '@/components/IconCircle';
import { InputRow } from '@/components/InputRow';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useRequireSignIn } from '@/features/session/use-require-sign-in';
import { useCommonTranslate } from '@/i18n/common';
import { useLanguage } from '@/i18n/translations';
import { addDays, countDaysBetween } from '@/lib/dates';
import { useToday } from '@/services/use-today';
import { useIsOnline } from '@/store/connectivity';
import { usePreference } from '@/store/preferences';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { CitySelectRow } from './CitySelectRow';
import { describeTrip } from './describe-trip';
import { useTranslate } from './locales';
import type { DealScreenProps } from './routes';
import {
  describeRoute,
  hasEndDate,
  KINDS,
  MAX_RECENT_SEARCH_COUNT,
  RECENT_SEARCHES,
  type TripSearch,
  validateSearch,
} from './search';

const MAX_ADULT_COUNT = 6;

export function TripSearchScreen({
  navigation,
}: DealScreenProps<'TripSearch'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const language = useLanguage();
  const today = useToday();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const [recentSearches, setRecentSearches] = usePreference(RECENT_SEARCHES);
  const [search, setSearch] = useState<TripSearch>({
    kind: 'flights',
    origin: recentSearches[0]?.origin ?? '',
    destination: '',
    location: '',
    startDate: addDays(today, 14),
    endDate: addDays(today, 18),
    isOneWay: false,
    adults: 1,
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = isSubmitted ? validateSearch(search, today) : {};
  const isFlights = search.kind === 'flights';
  const updateSearch = (change: Partial<TripSearch>): void =>
    setSearch({ ...search, ...change });

  const submitSearch = (submitted: TripSearch): void => {
    const isInvalid = Object.values(validateSearch(submitted, today)).some(
      Boolean,
    );
    setSearch(submitted);
    setIsSubmitted(isInvalid);
    if (!isInvalid) {
      setRecentSearches(
        [
          submitted,
          ...recentSearches.filter(other => !isEqual(other, submitted)),
        ].slice(0, MAX_RECENT_SEARCH_COUNT),
      );
      requireSignIn(() => navigation.navigate('Offers', { search: submitted }));
    }
  };

  return (
    <MiniAppScreen
      footer={
        <Button
          icon={Search}
          label={t(`search.${search.kind}`)}
          isDisabled={!isOnline}
          onPress={() => submitSearch(search)}
        />
      }
    >
      {!isOnline && <OfflineBanner />}
      <SegmentedControl
        label={t('kind')}
        options={KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        value={search.kind}
        onChange={kind => updateSearch({ kind })}
      />
      {isFlights ? (
        <RowGroup>
          <CitySelectRow
            label={t('origin')}
            icon={PlaneTakeoff}
            value={search.origin}
            onChange={origin => updateSearch({ origin })}
          />
          <CitySelectRow
            label={t('destination')}
            icon={PlaneLanding}
            value={search.destination}
            onChange={destination => updateSearch({ destination })}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <InputRow
            icon={MapPin}
            label={t('location')}
            maxLength={100}
            value={search.location}
            onChangeText={location => updateSearch({ location })}
          />
        </RowGroup>
      )}
      <FieldError message={errors.route && t(errors.route)} />
      <RowGroup>
        <DateRow
          label={t(`startDate.${search.kind}`)}
          value={search.startDate}
          onChange={startDate =>
            updateSearch({
              startDate,
              endDate: addDays(
                search.endDate,
                countDaysBetween(search.startDate, startDate),
              ),
            })
          }
        />
        {hasEndDate(search) && (
          <DateRow
            label={t(`endDate.${search.kind}`)}
            value={search.endDate}
            onChange={endDate => updateSearch({ endDate })}
          />
        )}
        {isFlights && (
          <SwitchRow
            icon={MoveRight}
            title={t('oneWay')}
            value={search.isOneWay}
            onChange={isOneWay => updateSearch({ isOneWay })}
          />
        )}
        <ListRow
          icon={Users}
          title={t('adults')}
          control={
            <Stepper
              label={t('adults')}
              value={search.adults}
              min={1}
              max={MAX_ADULT_COUNT}
              onChange={adults => updateSearch({ adults })}
            />
          }
        />
      </RowGroup>
      <FieldError message={errors.dates && t(errors.dates)} />
      {recentSearches.length > 0 && (
        <Section
          title={t('recent')}
          trailing={
            <Button
              variant="inline"
              label={tCommon('clear')}
              onPress={() => setRecentSearches([])}
            />
          }
        >
          <RowGroup>
            {recentSearches.map((recent, index) => (
              <ListRow
                key={index}
                title={describeRoute(recent, language)}
                subtitle={describeTrip(recent)}
                leading={
                  <IconCircle
                    icon={recent.kind === 'flights' ? Plane : BedDouble}
                    color={CATEGORY_COLORS.travel}
                  />
                }
                hasChevron
                onPress={() => submitSearch(recent)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </MiniAppScreen>
  );
}
