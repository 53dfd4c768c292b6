import axios from 'axios';
import { THEME } from '@/features/appearance/preferences';
import type { Services } from '@/services/services';
import { insertSampleData } from '../sample-data';
import { storePreference, storeSession } from '../stand-ins/stored-state';
import type { PreviewParameters } from './parameters';

async function signInAs(
  services: Services,
  account: string,
  email?: string,
): Promise<void> {
  if (account === 'guest') {
    return storeSession(services, null);
  }
  const { token } = (await axios.post('/api/dev/login', { account, email }))
    .data;
  const { data: user } = await axios.get('/api/me', {
    headers: { Authorization: `Bearer ${token}` },
  });
  return storeSession(services, { token, user });
}

/** Applies the parameters that change stored state. */
export async function applyParameters(
  services: Services,
  { account, email, theme, data }: PreviewParameters,
): Promise<void> {
  if (account) {
    await signInAs(services, account, email);
  }
  if (theme === 'light' || theme === 'dark') {
    await storePreference(services, THEME, theme);
  }
  if (
    (data === 'sample' || data === 'large') &&
    !localStorage.getItem(`preview:data:${data}`)
  ) {
    await insertSampleData(services, data);
    localStorage.setItem(`preview:data:${data}`, 'inserted');
  }
}
