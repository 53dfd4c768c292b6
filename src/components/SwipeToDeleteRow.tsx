import Trash from 'lucide-react-native/icons/trash-2';
import React, { useRef } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useCommonTranslate } from '@/i18n/common';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface SwipeToDeleteRowProps extends ListRowProps {
  onDelete(): void;
}

/** A ListRow that a swipe, or a screen reader's action, deletes. */
export function SwipeToDeleteRow({
  onDelete,
  onPress,
  ...rowProps
}: SwipeToDeleteRowProps): React.JSX.Element {
  const t = useCommonTranslate();
  const isSwiped = useRef(false);

  const renderAction = (): React.JSX.Element => (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="swipe-delete"
      onPress={onDelete}
      className="w-[84px] items-center justify-center bg-destructive active:opacity-70"
    >
      <Icon icon={Trash} size={22} tone="white" />
    </Pressable>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
    >
      <View className="bg-card">
        <ListRow
          {...rowProps}
          onPress={() => !isSwiped.current && onPress?.()}
          accessibilityActions={[{ name: 'delete', label: t('delete') }]}
          onAccessibilityAction={event =>
            event.nativeEvent.actionName === 'delete' && onDelete()
          }
        />
      </View>
    </Swipeable>
  );
}
