import type { Services } from '@/services/services';
import type { MiniAppManifest } from './manifest';

export type WithMiniAppId<Item> = Item & { miniAppId: string };

/** Gathers the items of all mini-apps. One that fails is reported, and the rest still count. */
export async function collectContributions<Item>(
  miniApps: MiniAppManifest[],
  services: Services,
  listItems: (miniApp: MiniAppManifest) => Promise<Item[] | undefined>,
): Promise<WithMiniAppId<Item>[]> {
  const itemLists = await Promise.all(
    miniApps.map(async miniApp => {
      try {
        return ((await listItems(miniApp)) ?? []).map(item => ({
          ...item,
          miniAppId: miniApp.id,
        }));
      } catch (error) {
        services.crashReporter.reportError(error);
        return [];
      }
    }),
  );
  return itemLists.flat();
}
