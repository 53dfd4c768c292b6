import Plus from 'lucide-react-native/icons/plus';
import React from 'react';
import { Pressable, View } from 'react-native';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { useColors } from '@/theme/ThemeProvider';
import type { ExpenseCategory } from '../categories';
import { useTranslate } from '../locales';

interface GridCellProps {
  category: Omit<ExpenseCategory, 'id'>;
  /** Undefined for a cell that is a button. */
  isSelected?: boolean;
  onPress(): void;
}

function GridCell({
  category: { name, icon, color },
  isSelected,
  onPress,
}: GridCellProps): React.JSX.Element {
  const colors = useColors();
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className="w-1/4 items-center gap-1 py-1.5 active:opacity-60"
    >
      <View
        className="rounded-full border-2 p-0.5"
        style={{ borderColor: isSelected ? color : colors.card }}
      >
        <IconCircle icon={icon} color={color} size={44} />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        numberOfLines={1}
      >
        {name}
      </Text>
    </Pressable>
  );
}

interface CategoryGridProps {
  categories: ExpenseCategory[];
  selectedId: string;
  onSelect(id: string): void;
  onAdd?(): void;
}

export function CategoryGrid({
  categories,
  selectedId,
  onSelect,
  onAdd,
}: CategoryGridProps): React.JSX.Element {
  const t = useTranslate();
  const colors = useColors();
  return (
    <View className="flex-row flex-wrap rounded-card bg-card px-1 py-2">
      {categories.map(category => (
        <GridCell
          key={category.id}
          category={category}
          isSelected={category.id === selectedId}
          onPress={() => onSelect(category.id)}
        />
      ))}
      {onAdd && (
        <GridCell
          category={{ name: t('new'), icon: Plus, color: colors.muted }}
          onPress={onAdd}
        />
      )}
    </View>
  );
}
