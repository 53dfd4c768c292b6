import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { View } from 'react-native';
import { RowGroup } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { moveItem } from '@/lib/arrays';
import { useTranslate } from './locales';

interface OrderedListProps<Item> {
  items: Item[];
  getRowProps(item: Item): ListRowProps;
  onChange(items: Item[]): void;
}

/** Rows that can be moved and removed. The first row moves down and the others up, which reaches every order. */
export function OrderedList<Item extends { id: string }>({
  items,
  getRowProps,
  onChange,
}: OrderedListProps<Item>): React.JSX.Element {
  const t = useTranslate();
  return (
    <RowGroup>
      {items.map((item, index) => {
        const rowProps = getRowProps(item);
        const name = rowProps.title;
        const isFirst = index === 0;
        return (
          <ListRow
            key={item.id}
            {...rowProps}
            control={
              <View className="flex-row">
                <IconButton
                  icon={isFirst ? ArrowDown : ArrowUp}
                  label={t(isFirst ? 'moveDown' : 'moveUp', { name })}
                  isDisabled={items.length === 1}
                  onPress={() =>
                    onChange(moveItem(items, index, isFirst ? 1 : index - 1))
                  }
                />
                <IconButton
                  icon={X}
                  tone="muted"
                  label={t('remove', { name })}
                  onPress={() =>
                    onChange(items.filter(other => other !== item))
                  }
                />
              </View>
            }
          />
        );
      })}
    </RowGroup>
  );
}
