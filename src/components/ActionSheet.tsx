import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import React, { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useCommonTranslate } from '@/i18n/common';
import { RowGroup } from './Card';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

// Covers the case in which iOS reports no dismissal.
const DISMISS_TIMEOUT_MS = 500;

export interface SheetAction {
  label: string;
  icon?: LucideIcon;
  leading?: React.ReactNode;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  isOpen: boolean;
  onClose(): void;
}

export function ActionSheet({
  title,
  actions,
  isOpen,
  onClose,
}: ActionSheetProps): React.JSX.Element {
  const pendingAction = useRef<SheetAction>(undefined);

  const runPendingAction = (): void => {
    const action = pendingAction.current;
    pendingAction.current = undefined;
    action?.onPress();
  };

  const selectAction = (action: SheetAction): void => {
    pendingAction.current = action;
    onClose();
    // iOS cannot present a picker, share sheet or modal while this modal is being dismissed.
    setTimeout(
      runPendingAction,
      Platform.OS === 'ios' ? DISMISS_TIMEOUT_MS : 0,
    );
  };

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={onClose}
      onDismiss={runPendingAction}
    >
      <RowGroup>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            leading={action.leading}
            titleTone={action.isDestructive ? 'danger' : undefined}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** A "More" button with its ActionSheet. */
export function MenuButton({
  title,
  actions,
}: Pick<ActionSheetProps, 'title' | 'actions'>): React.JSX.Element {
  const t = useCommonTranslate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title={title}
        actions={actions}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
