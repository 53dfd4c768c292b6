import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import {
  getMiniAppColor,
  useCurrentMiniApp,
} from '@/features/catalog/catalog-context';
import { useCommonTranslate } from '@/i18n/common';

interface TrackerEmptyStateProps {
  message: string;
  onAdd(): void;
  /** Further buttons. */
  children?: React.ReactNode;
}

export function TrackerEmptyState({
  message,
  onAdd,
  children,
}: TrackerEmptyStateProps): React.JSX.Element {
  const t = useCommonTranslate();
  const miniApp = useCurrentMiniApp();
  return (
    <EmptyState
      icon={miniApp.icon}
      color={getMiniAppColor(miniApp)}
      title={t('noEntries')}
      message={message}
    >
      <Button icon={Plus} label={t('add')} onPress={onAdd} />
      {children}
    </EmptyState>
  );
}
