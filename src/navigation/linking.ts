import {
  getPathFromState,
  type LinkingOptions,
} from '@react-navigation/native';
import type { RootRoutes } from '@/features/catalog/routes';

export const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: ['sundry://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: 'home',
      MiniApp: 'apps/:id',
      Today: 'today',
      Paywall: 'plans',
      Account: 'account',
      Settings: 'settings',
      History: 'history',
    },
  },
  // A path names the top linkable screen, and never a mini-app's inner screens or their parameters.
  getPathFromState(state, config) {
    const route = state.routes
      .filter(({ name }) => name !== 'Home' && name in config!.screens)
      .at(-1);
    return route
      ? getPathFromState(
          { routes: [{ name: route.name, params: route.params }] },
          config,
        )
      : '/';
  },
};
