import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gem from 'lucide-react-native/icons/gem';
import History from 'lucide-react-native/icons/history';
import LogIn from 'lucide-react-native/icons/log-in';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import React from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { User } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { ListRow } from '@/components/ListRow';
import { Overlay } from '@/components/Overlay';
import { Text } from '@/components/Text';
import { ThemeSelector } from '@/features/appearance/ThemeSelector';
import { useCatalogTranslate } from '@/features/catalog/locales';
import { PlanBadge } from '@/features/catalog/PlanBadge';
import { useRootNavigation } from '@/features/catalog/routes';
import { useSession } from '@/features/session/session-slice';
import { getUserName } from '@/features/session/user';
import { useCommonTranslate } from '@/i18n/common';
import { useColors } from '@/theme/ThemeProvider';
import { useTranslate } from '../locales';

type DrawerRoute =
  | 'Today'
  | 'History'
  | 'Account'
  | 'SignIn'
  | 'Paywall'
  | 'Settings';

interface CreditUsageProps {
  user: User;
}

function CreditUsage({
  user: { aiCreditsUsed: used, monthlyAiCredits: limit },
}: CreditUsageProps): React.JSX.Element {
  const t = useTranslate();
  const colors = useColors();
  const label =
    limit === null ? t('creditsUnlimited') : t('creditsUsed', { used, limit });
  return (
    <View className="gap-2">
      {limit !== null && (
        <ProgressBar
          percent={(used / limit) * 100}
          color={colors.link}
          label={label}
        />
      )}
      <Text variant="secondary" tone="muted">
        {label}
      </Text>
    </View>
  );
}

interface SideDrawerProps {
  isOpen: boolean;
  onClose(): void;
}

export function SideDrawer({
  isOpen,
  onClose,
}: SideDrawerProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const tCatalog = useCatalogTranslate();
  const insets = useSafeAreaInsets();
  const navigation = useRootNavigation();
  const { user } = useSession();
  const name = user ? getUserName(user) : undefined;

  const renderLink = (
    route: DrawerRoute,
    icon: LucideIcon,
    title: string,
  ): React.JSX.Element => (
    <ListRow
      icon={icon}
      title={title}
      onPress={() => {
        onClose();
        navigation.navigate(route);
      }}
    />
  );

  return (
    <Overlay isOpen={isOpen} onClose={onClose}>
      <View
        className="w-4/5 max-w-[320px] flex-1 bg-background"
        style={{ paddingBottom: insets.bottom }}
      >
        <ScrollView>
          <View
            className="gap-3 bg-card px-5 pb-5"
            style={{ paddingTop: insets.top + 24 }}
          >
            <Avatar name={name} size={60} />
            <View className="flex-row flex-wrap items-center gap-2">
              <Text variant="header" numberOfLines={1} className="shrink">
                {name ?? tCatalog('guest')}
              </Text>
              {user && <PlanBadge />}
            </View>
            {user ? (
              <CreditUsage user={user} />
            ) : (
              <Text variant="secondary" tone="muted">
                {t('guestHint')}
              </Text>
            )}
          </View>
          <View className="px-1 py-2">
            {renderLink('Today', CalendarCheck, tCommon('today'))}
            {renderLink('History', History, t('history'))}
            {user
              ? renderLink('Account', Users, t('account'))
              : renderLink('SignIn', LogIn, tCommon('signIn'))}
            {renderLink('Paywall', Gem, t('plans'))}
            {renderLink('Settings', Settings, tCommon('settings'))}
          </View>
        </ScrollView>
        <View className="p-4">
          <ThemeSelector />
        </View>
      </View>
    </Overlay>
  );
}
