import React from 'react';
import { Switch } from 'react-native';
import { useColors } from '@/theme/ThemeProvider';
import { WHITE } from '@/theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): React.JSX.Element {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          thumbColor={WHITE}
          trackColor={{ true: colors.primary, false: colors.muted }}
        />
      }
    />
  );
}
