import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PlanId } from '@/api/types';

export type RootRoutes = {
  SignIn: undefined;
  Code: { email: string; resendAt: number };
  Home: undefined;
  Favorites: undefined;
  Today: undefined;
  MiniApp: { id: string; recordId?: string };
  Paywall:
    | { miniAppId?: string; reason?: 'quota'; planId?: PlanId }
    | undefined;
  Account: undefined;
  Settings: undefined;
  History: { miniAppId?: string } | undefined;
  HistoryEntry: { id: string };
};

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}

/** Each screen draws its own header. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};
/** For forms and the Paywall. A swipe would skip the question about unsaved changes. */
export const SLIDE_UP_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** Works inside a mini-app's own stack too, since unknown routes bubble up. */
export function useRootNavigation(): NativeStackNavigationProp<RootRoutes> {
  return useNavigation();
}
