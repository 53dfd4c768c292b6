import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useMemo, useState } from 'react';
import {
  type RootRoutes,
  SLIDE_UP_OPTIONS,
  STACK_OPTIONS,
} from '@/features/catalog/routes';
import { IS_ONBOARDED } from '@/features/session/session-thunks';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { HistoryEntryScreen } from '@/screens/history/HistoryEntryScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { FavoritesScreen } from '@/screens/home/FavoritesScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { CodeScreen } from '@/screens/sign-in/CodeScreen';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { usePreference } from '@/store/preferences';
import { useThemeScheme } from '@/theme/ThemeProvider';
import { COLORS } from '@/theme/tokens';
import { BackgroundWork } from './BackgroundWork';
import { LINKING } from './linking';
import { MiniAppBackgroundTasks } from './MiniAppBackgroundTasks';
import { MiniAppRoute } from './MiniAppRoute';

const Stack = createNativeStackNavigator<RootRoutes>();
const DOCUMENT_TITLE = { enabled: false };

export function RootNavigator(): React.JSX.Element {
  const scheme = useThemeScheme();
  const [isOnboarded] = usePreference(IS_ONBOARDED);
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: COLORS[scheme].background },
    };
  }, [scheme]);

  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        initialRouteName={isOnboarded ? 'Home' : 'SignIn'}
        screenOptions={STACK_OPTIONS}
      >
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Favorites" component={FavoritesScreen} />
        <Stack.Screen name="Today" component={TodayScreen} />
        <Stack.Screen
          name="MiniApp"
          component={MiniAppRoute}
          getId={({ params }) => `${params.id}/${params.recordId ?? ''}`}
        />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={SLIDE_UP_OPTIONS}
        />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="HistoryEntry" component={HistoryEntryScreen} />
      </Stack.Navigator>
      {isReady && <BackgroundWork />}
      {isReady && <MiniAppBackgroundTasks />}
    </NavigationContainer>
  );
}
