import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectPreference } from '@/store/preferences';
import { useAppSelector } from '@/store/store';
import type { MiniAppManifest } from './manifest';

/** Replaces the name of each mini-app whose alias is enabled. */
export function useAliasedMiniApps(
  miniApps: MiniAppManifest[],
): MiniAppManifest[] {
  const names = useAppSelector(
    state =>
      miniApps.map(({ name, alias }) =>
        alias && selectPreference(state, alias.isEnabled) ? alias.name : name,
      ),
    shallowEqual,
  );
  return useMemo(
    () =>
      miniApps.map((miniApp, index) =>
        miniApp.name === names[index]
          ? miniApp
          : { ...miniApp, name: names[index] },
      ),
    [miniApps, names],
  );
}
