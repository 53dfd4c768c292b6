import React, { useContext } from 'react';
import { ActionSheet } from '@/components/ActionSheet';
import { useCommonTranslate } from '@/i18n/common';
import { useLanguage } from '@/i18n/translations';
import { OpenMiniAppContext, useMiniApps } from '../catalog/catalog-context';
import { sortMiniApps } from '../catalog/filter-mini-apps';
import type { MiniAppManifest } from '../catalog/manifest';
import { MiniAppIcon } from '../catalog/MiniAppIcon';
import { useRootNavigation } from '../catalog/routes';
import {
  setPendingContent,
  type SharedContent,
  type SharedContentType,
} from '../catalog/shared-content';

/** Returns the mini-apps, other than the open one, that accept `type`. */
export function useSendTargets(type?: SharedContentType): MiniAppManifest[] {
  const openMiniApp = useContext(OpenMiniAppContext)?.manifest;
  return useMiniApps().filter(
    miniApp =>
      miniApp !== openMiniApp && type && miniApp.accepts?.includes(type),
  );
}

interface SendToSheetProps {
  content: SharedContent;
  isOpen: boolean;
  onClose(): void;
}

export function SendToSheet({
  content,
  ...sheetProps
}: SendToSheetProps): React.JSX.Element {
  const t = useCommonTranslate();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const actions = sortMiniApps(useSendTargets(content.type), language).map(
    miniApp => ({
      label: miniApp.name[language],
      leading: <MiniAppIcon miniApp={miniApp} />,
      onPress: () => {
        setPendingContent(miniApp.id, content);
        navigation.push('MiniApp', { id: miniApp.id });
      },
    }),
  );
  return <ActionSheet title={t('sendTo')} actions={actions} {...sheetProps} />;
}
