import React from 'react';
import { IconTile } from '@/components/IconTile';
import { getMiniAppColor } from './catalog-context';
import type { MiniAppManifest } from './manifest';

interface MiniAppIconProps {
  miniApp: MiniAppManifest;
  size?: number;
}

export function MiniAppIcon({
  miniApp,
  size = 36,
}: MiniAppIconProps): React.JSX.Element {
  return (
    <IconTile
      icon={miniApp.icon}
      color={getMiniAppColor(miniApp)}
      size={size}
    />
  );
}
