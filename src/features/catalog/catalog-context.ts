import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { CATEGORY_COLORS } from '@/theme/tokens';
import type { MiniAppManifest } from './manifest';
import { type SharedContent, takePendingContent } from './shared-content';

export const CatalogContext = createContext<MiniAppManifest[]>([]);

export function useMiniApps(): MiniAppManifest[] {
  return useContext(CatalogContext);
}

export function useMiniApp(
  id: string | undefined,
): MiniAppManifest | undefined {
  return useMiniApps().find(miniApp => miniApp.id === id);
}

export function getMiniAppColor(miniApp: MiniAppManifest): string {
  return CATEGORY_COLORS[miniApp.category];
}

interface OpenMiniApp {
  manifest: MiniAppManifest;
  recordId?: string;
}

export const OpenMiniAppContext = createContext<OpenMiniApp | null>(null);

function useOpenMiniAppContext(): OpenMiniApp {
  const openMiniApp = useContext(OpenMiniAppContext);
  if (!openMiniApp) {
    throw new Error('This hook requires an OpenMiniAppContext provider.');
  }
  return openMiniApp;
}

/** Returns the manifest of the mini-app that renders the caller. */
export function useCurrentMiniApp(): MiniAppManifest {
  return useOpenMiniAppContext().manifest;
}

/** Reports what the mini-app was opened for: a record (search, Today, a reminder) or sent content. */
export function useOnOpen(
  onOpen: (request: { recordId?: string; content?: SharedContent }) => void,
): void {
  const { manifest, recordId } = useOpenMiniAppContext();
  const handleOpen = useEffectEvent(onOpen);
  useEffect(() => {
    const content = takePendingContent(manifest.id);
    // A stack's own mount effects run after this one, and would discard a navigation made here.
    Promise.resolve().then(() => handleOpen({ recordId, content }));
  }, [manifest.id, recordId]);
}
