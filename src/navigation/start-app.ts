/** Opens the database and restores what the first frame needs, without a request. */
import { createApiClient } from '@/api/client';
import { openDatabase } from '@/db/open-database';
import { LANGUAGE } from '@/features/appearance/preferences';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { restorePlans } from '@/features/catalog/plans-slice';
import { expireSession } from '@/features/session/session-slice';
import { restoreSession } from '@/features/session/session-thunks';
import { i18n, resolveLocale } from '@/i18n/instance';
import type { Services } from '@/services/services';
import { selectIsOnline } from '@/store/connectivity';
import type { Dependencies } from '@/store/dependencies';
import { loadPreferences, selectPreference } from '@/store/preferences';
import { type AppStore, createStore } from '@/store/store';

export async function startApp(
  services: Services,
  miniApps: MiniAppManifest[],
): Promise<AppStore> {
  const deviceLocale = services.localization.getLocale();
  await i18n.changeLanguage(resolveLocale(deviceLocale, 'system'));

  const credentials: Dependencies['credentials'] = { token: null };
  const http = createApiClient({
    baseUrl: services.config.apiUrl,
    adapter: services.network.httpAdapter,
    getToken: () => credentials.token,
    isOnline: () => selectIsOnline(store.getState()),
    onUnauthorized: () => store.dispatch(expireSession()),
  });
  const store: AppStore = createStore({
    services,
    database: await openDatabase(services),
    http,
    miniApps,
    credentials,
  });

  await Promise.all(
    [loadPreferences(), restoreSession(), restorePlans()].map(thunk =>
      store.dispatch(thunk),
    ),
  );
  await i18n.changeLanguage(
    resolveLocale(deviceLocale, selectPreference(store.getState(), LANGUAGE)),
  );
  return store;
}
