import { FlashList } from '@shopify/flash-list';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@/components/EmptyState';
import { SectionTitle } from '@/components/Section';
import { ListSkeleton } from '@/components/Skeleton';

const KEEP_SCROLL_OFFSET = { disabled: true };

/** The result of an RTK Query hook: a paged `infiniteQuery`, or a `query` that returns an array. */
interface ListQuery<Item> {
  data?: Item[] | { pages: Item[][] };
  error?: unknown;
  refetch(): unknown;
  fetchNextPage?(): unknown;
  hasNextPage?: boolean;
}

interface ListSection {
  title: string;
  trailing?: string;
}

interface TrackerListProps<Item> {
  query: ListQuery<Item>;
  /** Consecutive items with the same section title share a card. */
  getSection?(item: Item): ListSection;
  renderRow(item: Item): React.JSX.Element;
  /** The summary and filters, which scroll with the list. */
  header?: React.ReactNode;
  emptyState: React.JSX.Element;
}

/** A virtualized list drawn as grouped cards, with its loading, error and empty states. */
export function TrackerList<Item extends { id: string }>({
  query,
  getSection,
  renderRow,
  header,
  emptyState,
}: TrackerListProps<Item>): React.JSX.Element {
  const items = Array.isArray(query.data)
    ? query.data
    : query.data?.pages.flat() ?? [];

  const renderItem = ({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): React.JSX.Element => {
    const section = getSection?.(item);
    const isInSection = (other?: Item): boolean =>
      !!other && getSection?.(other).title === section?.title;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    return (
      <View className={isLast ? 'pb-2' : ''}>
        {isFirst && section && <SectionTitle {...section} />}
        {/* The key keeps a recycled cell from inheriting another row's swipe position. */}
        <View
          key={item.id}
          className={`overflow-hidden bg-card ${
            isFirst ? 'rounded-t-card' : 'border-t border-fill'
          } ${isLast ? 'rounded-b-card' : ''}`}
        >
          {renderRow(item)}
        </View>
      </View>
    );
  };

  const renderPlaceholder = (): React.JSX.Element => {
    if (query.error) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return query.data ? emptyState : <ListSkeleton />;
  };

  return (
    <FlashList
      data={query.error ? [] : items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      ListHeaderComponent={
        header ? <View className="gap-2 pb-1">{header}</View> : null
      }
      ListEmptyComponent={renderPlaceholder()}
      onEndReached={() => query.hasNextPage && query.fetchNextPage?.()}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

// The bottom padding clears the floating Add button.
const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 96 },
});
