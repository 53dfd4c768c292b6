import type { Preference } from '@/store/preferences';

export const IS_DISGUISED: Preference<boolean> = {
  key: 'calculator-vault.isDisguised',
  defaultValue: false,
};
