import React from 'react';
import { MINI_APPS } from '@/mini-apps/registry';
import { AppProviders } from '@/navigation/AppProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): React.JSX.Element {
  return (
    <AppProviders services={services} miniApps={MINI_APPS}>
      <RootNavigator />
    </AppProviders>
  );
}
