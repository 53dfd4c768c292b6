import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import React, { useDeferredValue, useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useMiniApps } from '@/features/catalog/catalog-context';
import { sortMiniApps } from '@/features/catalog/filter-mini-apps';
import { PlanBadge } from '@/features/catalog/PlanBadge';
import type { RootScreenProps } from '@/features/catalog/routes';
import { useSession } from '@/features/session/session-slice';
import { getUserName } from '@/features/session/user';
import { useCommonTranslate } from '@/i18n/common';
import { useLanguage } from '@/i18n/translations';
import { SideDrawer } from './components/SideDrawer';
import { useTranslate } from './locales';
import { MiniAppGrid } from './sections/MiniAppGrid';
import { SearchResults } from './sections/SearchResults';

export function HomeScreen({
  navigation,
}: RootScreenProps<'Home'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const language = useLanguage();
  const { user } = useSession();
  const unsortedMiniApps = useMiniApps();
  const miniApps = useMemo(
    () => sortMiniApps(unsortedMiniApps, language),
    [unsortedMiniApps, language],
  );
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  return (
    <ScreenFrame>
      <View className="min-h-[60px] flex-row items-center gap-2 pl-3 pr-2">
        <Pressable
          role="button"
          aria-label={t('openMenu')}
          onPress={() => setIsDrawerOpen(true)}
          className="p-1 active:opacity-60"
        >
          <Avatar name={user ? getUserName(user) : undefined} />
        </Pressable>
        <View className="flex-1 flex-row items-center gap-3">
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.2}>
            Sundry
          </Text>
          <PlanBadge />
        </View>
        <IconButton
          icon={CalendarCheck}
          label={tCommon('today')}
          onPress={() => navigation.navigate('Today')}
        />
      </View>
      <View className="px-4 pb-2">
        <SearchField
          label={t('search', { count: miniApps.length })}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      {query ? (
        <SearchResults miniApps={miniApps} query={query} />
      ) : (
        <MiniAppGrid miniApps={miniApps} />
      )}
      <SideDrawer
        isOpen={isDrawerOpen}
        onClose={() => setIsDrawerOpen(false)}
      />
    </ScreenFrame>
  );
}
