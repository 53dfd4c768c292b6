import { createContext } from 'react';

/** False hides every Overlay below it. A modal would otherwise stay above a lock screen. */
export const OverlayVisibilityContext = createContext(true);
