import type { Dependencies } from '@/store/dependencies';
import type { MiniAppManifest } from './manifest';

declare module '@/store/dependencies' {
  interface Dependencies {
    /** Endpoints take ids, not manifests: RTK Query stores and freezes their arguments. */
    miniApps: MiniAppManifest[];
  }
}

export type WithMiniAppId<Item> = Item & { miniAppId: string };

export function getMiniApp(
  { miniApps }: Dependencies,
  id: string,
): MiniAppManifest {
  return miniApps.find(miniApp => miniApp.id === id)!;
}

/** Gathers the items of all mini-apps. One that fails is reported, and the rest still count. */
export async function collectContributions<Item>(
  { miniApps, services }: Dependencies,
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
