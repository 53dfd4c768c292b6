import xor from 'lodash-es/xor';
import LockIcon from 'lucide-react-native/icons/lock';
import type { SheetAction } from '@/components/ActionSheet';
import { defineTranslations } from '@/i18n/translations';
import { type Preference, usePreference } from '@/store/preferences';
import { useCurrentMiniApp } from '../catalog/catalog-context';

const { useTranslate } = defineTranslations('optional-lock', {
  en: { enable: 'Protect with app lock', disable: 'Turn off app lock' },
  de: { enable: 'Mit App-Sperre schützen', disable: 'App-Sperre ausschalten' },
});

/** Mini-apps that the user has put behind the app lock. Search leaves them out. */
export const PROTECTED_MINI_APP_IDS: Preference<string[]> = {
  key: 'app-lock.protectedMiniAppIds',
  defaultValue: [],
};

export function useIsProtected(miniAppId: string): boolean {
  return usePreference(PROTECTED_MINI_APP_IDS)[0].includes(miniAppId);
}

/** The menu entry is inside the mini-app, so turning the lock off needs it unlocked. */
export function useLockAction(): SheetAction {
  const t = useTranslate();
  const { id } = useCurrentMiniApp();
  const [protectedIds, setProtectedIds] = usePreference(PROTECTED_MINI_APP_IDS);
  return {
    icon: LockIcon,
    label: t(protectedIds.includes(id) ? 'disable' : 'enable'),
    onPress: () => setProtectedIds(xor(protectedIds, [id])),
  };
}
