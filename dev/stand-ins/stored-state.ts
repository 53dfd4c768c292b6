/** Writes what the app would have stored, before it starts. */
import type { User } from '@/api/types';
import {
  IS_ONBOARDED,
  TOKEN_SECRET_NAME,
  USER_CACHE_KEY,
} from '@/features/session/session-thunks';
import type { Services } from '@/services/services';
import { readJsonItem } from '@/services/storage';
import { type Preference, PREFERENCES_STORAGE_KEY } from '@/store/preferences';

export async function storePreference<Value>(
  { keyValueStore }: Services,
  preference: Preference<Value>,
  value: Value,
): Promise<void> {
  const values = await readJsonItem<object>(
    keyValueStore,
    PREFERENCES_STORAGE_KEY,
  );
  await keyValueStore.setItem(
    PREFERENCES_STORAGE_KEY,
    JSON.stringify({ ...values, [preference.key]: value }),
  );
}

/** A null `session` is a guest who has passed the sign-in screen. */
export async function storeSession(
  services: Services,
  session: { token: string; user: User } | null,
): Promise<void> {
  await storePreference(services, IS_ONBOARDED, true);
  if (session) {
    await services.secretStore.setSecret(TOKEN_SECRET_NAME, session.token);
    await services.keyValueStore.setItem(
      USER_CACHE_KEY,
      JSON.stringify(session.user),
    );
  } else {
    await services.keyValueStore.removeItem(USER_CACHE_KEY);
  }
}
