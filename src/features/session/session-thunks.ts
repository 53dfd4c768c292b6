import type { Schemas, User } from '@/api/types';
import { readJsonItem } from '@/services/storage';
import type { Preference } from '@/store/preferences';
import type { AppThunk } from '@/store/store';
import {
  clearSession,
  expireSession,
  selectSession,
  setUser,
} from './session-slice';

export const TOKEN_SECRET_NAME = 'session-token';
export const USER_CACHE_KEY = 'session.user';
const LOGOUT_TIMEOUT_MS = 5000;

/** True once the user has signed in or chosen to continue as a guest. */
export const IS_ONBOARDED: Preference<boolean> = {
  key: 'session.isOnboarded',
  defaultValue: false,
};

/** Restores the session from the keychain and the cached user, without a request. */
export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { services, credentials }) => {
    const user = await readJsonItem<User>(
      services.keyValueStore,
      USER_CACHE_KEY,
    );
    // A token without a cached user is left over from an earlier installation.
    if (user) {
      credentials.token = await services.secretStore.getSecret(
        TOKEN_SECRET_NAME,
      );
      dispatch(setUser(user));
      if (!credentials.token) {
        dispatch(expireSession());
      }
    }
  };
}

export function storeUser(user: User): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(setUser(user));
    await services.keyValueStore.setItem(USER_CACHE_KEY, JSON.stringify(user));
  };
}

/** Resolves to whether the server answered; if not, the cached user stays. */
export function refreshUser(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { http, credentials }) => {
    if (selectSession(getState()).status !== 'active') {
      return false;
    }
    const { token } = credentials;
    const response = await http.get<User>('/me').catch(() => null);
    if (response && credentials.token === token) {
      await dispatch(storeUser(response.data));
    }
    return response !== null;
  };
}

export function sendSignInCode(email: string): AppThunk {
  return async (_dispatch, _getState, { http }) => {
    await http.post('/auth/code', {
      email,
    } satisfies Schemas['SendCodeRequest']);
  };
}

export function verifySignInCode(
  request: Schemas['VerifyCodeRequest'],
): AppThunk {
  return async (dispatch, _getState, { http, services, credentials }) => {
    const { token } = (
      await http.post<Schemas['Session']>('/auth/verify', request)
    ).data;
    const { data: user } = await http.get<User>('/me', {
      headers: { Authorization: `Bearer ${token}` },
    });
    await services.secretStore.setSecret(TOKEN_SECRET_NAME, token);
    credentials.token = token;
    await dispatch(storeUser(user));
  };
}

/** Removes the session from this device, without telling the server. */
export function discardSession(): AppThunk {
  return async (dispatch, _getState, { services, credentials }) => {
    credentials.token = null;
    dispatch(clearSession());
    await services.keyValueStore.removeItem(USER_CACHE_KEY);
    await services.secretStore.deleteSecret(TOKEN_SECRET_NAME);
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { http }) => {
    // Signing out works offline too; the server then expires the idle token.
    await http
      .post('/auth/logout', null, { timeout: LOGOUT_TIMEOUT_MS })
      .catch(() => null);
    await dispatch(discardSession());
  };
}
