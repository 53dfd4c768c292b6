import { APP_PIN, savePin } from '@/features/app-lock/pin';
import { normalizeAccount } from '@/mini-apps/security/authenticator/otp';
import { addAccounts } from '@/mini-apps/security/authenticator/repository';
import { addCredentials } from '@/mini-apps/security/password-manager/repository';
import type { Seeder } from './seeder';

const SAMPLE_PIN = '1357';
const ACCOUNTS = [
  { issuer: 'Bank', label: 'mia', secret: 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ' },
  { issuer: 'Cloud', label: 'mia@example.com', secret: 'JBSWY3DPEHPK3PXP' },
  { issuer: 'Forge', label: 'mia-dev', secret: 'KJTXNCBC5ZRE2SH4', digits: 8 },
  { issuer: 'Mail', label: 'mia@example.com', secret: 'Q7CWRYBXUX5FBMN4' },
  { issuer: 'Office VPN', label: '', secret: 'KB5VKOYQNMNZSY5X', type: 'hotp' },
];
const LOGINS = [
  ['Bank', 'mia.keller', 'vR7#kq2-Tz9!mWx4'],
  ['Cloud', 'mia@example.com', 'plum-orbit-canvas-eleven'],
  ['Forge', 'mia-dev', 'plum-orbit-canvas-eleven'],
  ['Library', '0048 2291', 'sunshine1'],
  ['Mail', 'mia@example.com', 'Jd8&wq0=Lp3^ncE5'],
  ['Railway', 'mia@example.com', 'x4@Hs9+bQe2_Uk7t'],
];

/** The vault is left unset, so that its first opening can be tried. */
export const seedSecurity: Seeder = async context => {
  await savePin(context.services, APP_PIN, SAMPLE_PIN);
  await addAccounts(context, ACCOUNTS.map(normalizeAccount));
  await addCredentials(
    context,
    LOGINS.map(([title, username, password]) => ({
      title,
      username,
      password,
      site: `https://${title.toLowerCase()}.example.com`,
      notes: '',
    })),
  );
};
