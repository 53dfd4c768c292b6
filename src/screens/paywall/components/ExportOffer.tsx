import React, { useContext } from 'react';
import { Button } from '@/components/Button';
import { useIsProtected } from '@/features/app-lock/optional-lock';
import { OpenMiniAppContext } from '@/features/catalog/catalog-context';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { useHasRecordsQuery } from '@/features/export/export-api';
import { useExportAction } from '@/features/export/use-export-action';
import { useTranslate } from '../locales';

interface ExportOfferProps {
  miniApp: MiniAppManifest;
}

/** The records of a locked mini-app can still be exported. */
export function ExportOffer({
  miniApp,
}: ExportOfferProps): React.JSX.Element | null {
  const t = useTranslate();
  const { data: hasRecords } = useHasRecordsQuery(miniApp.id);
  const { icon, onPress } = useExportAction(miniApp);
  // Only the mini-app's own route asks for the app lock; a link to the Paywall does not.
  const isBehindLock = useContext(OpenMiniAppContext) !== null;
  const canExport = !useIsProtected(miniApp.id) || isBehindLock;
  return hasRecords && canExport ? (
    <Button
      variant="secondary"
      icon={icon}
      label={t('exportData')}
      onPress={onPress}
    />
  ) : null;
}
