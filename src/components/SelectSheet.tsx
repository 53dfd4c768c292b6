import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import React, { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTranslate } from '@/i18n/common';
import { matchesQuery } from '@/lib/text';
import { Button } from './Button';
import { RowGroup } from './Card';
import { NoMatchesState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { Option } from './options';
import { Overlay } from './Overlay';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface SelectOption<Value extends string> extends Option<Value> {
  subtitle?: string;
  /** Further text that the search matches. */
  keywords?: string;
  leading?: React.ReactNode;
}

interface SelectSheetProps<Value extends string> {
  title: string;
  options: SelectOption<Value>[];
  /** With an array, the rows are checkboxes and the sheet stays open after a choice. */
  value: Value | Value[] | null;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Open while it is mounted. A long list gets a search field. */
export function SelectSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: SelectSheetProps<Value>): React.JSX.Element {
  const t = useCommonTranslate();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const isMultiple = Array.isArray(value);

  const renderRow = (option: SelectOption<Value>): React.JSX.Element => {
    const isSelected = isMultiple
      ? value.includes(option.value)
      : value === option.value;
    return (
      <ListRow
        key={option.value}
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.subtitle}
        leading={option.leading}
        trailing={isSelected && <Icon icon={Check} tone="link" />}
        onPress={() => {
          onSelect(option.value);
          if (!isMultiple) {
            onClose();
          }
        }}
      />
    );
  };

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} isOpen onClose={onClose}>
        <RowGroup>{options.map(renderRow)}</RowGroup>
        {isMultiple && <Button label={t('done')} onPress={onClose} />}
      </Sheet>
    );
  }

  const matches = options.filter(({ label, subtitle, keywords }) =>
    matchesQuery([label, subtitle, keywords].join(' '), query),
  );
  return (
    <Overlay isOpen onClose={onClose}>
      <View
        className="h-[88%] gap-3 rounded-t-3xl bg-background px-4 pt-3"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <View className="flex-row items-center">
          <Text role="heading" variant="header" className="flex-1 px-1">
            {title}
          </Text>
          <Button
            variant="plain"
            label={t(isMultiple ? 'done' : 'cancel')}
            onPress={onClose}
          />
        </View>
        <SearchField label={t('search')} value={query} onChange={setQuery} />
        <View className="flex-1 overflow-hidden rounded-card bg-card">
          <FlashList
            // A new query starts at the top.
            key={query}
            data={matches}
            keyExtractor={option => option.value}
            renderItem={({ item }) => (
              <View className="border-b border-fill">{renderRow(item)}</View>
            )}
            ListEmptyComponent={<NoMatchesState />}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      </View>
    </Overlay>
  );
}

interface SelectRowProps<Value extends string> {
  label: string;
  options: SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A row of a RowGroup that shows its choice and opens a SelectSheet. */
export function SelectRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): React.JSX.Element {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        trailing={options.find(option => option.value === value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
