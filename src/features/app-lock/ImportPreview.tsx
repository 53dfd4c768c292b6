import { FlashList } from '@shopify/flash-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionTitle } from '@/components/Section';
import { Text } from '@/components/Text';
import { useShowError, useShowToast } from '@/components/Toast';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';

export interface PreviewRow {
  title: string;
  subtitle: string;
}

interface ImportPreviewProps {
  accepted: PreviewRow[];
  /** The subtitle gives the reason. */
  skipped: PreviewRow[];
  warning?: string;
  onImport(): Promise<unknown>;
  onClose(): void;
}

/** Lists what an import of secrets adds and skips, before anything is written. */
export function ImportPreview({
  accepted,
  skipped,
  warning,
  onImport,
  onClose,
}: ImportPreviewProps): React.JSX.Element {
  const t = useTranslate();
  const showToast = useShowToast();
  const showError = useShowError();
  const [isBusy, setIsBusy] = useState(false);
  const rows = [...skipped, ...accepted];

  const runImport = (): void => {
    setIsBusy(true);
    onImport()
      .then(() => {
        showToast({ message: t('import.done', { count: accepted.length }) });
        onClose();
      }, showError)
      .finally(() => setIsBusy(false));
  };

  const renderRow = ({
    item,
    index,
  }: {
    item: PreviewRow;
    index: number;
  }): React.JSX.Element => {
    const isSkipped = index < skipped.length;
    const isFirst = index === 0 || index === skipped.length;
    const isLast = index === skipped.length - 1 || index === rows.length - 1;
    return (
      <View className={isLast ? 'pb-2' : ''}>
        {isFirst && (
          <SectionTitle
            title={t(isSkipped ? 'import.skipped' : 'import.accepted')}
            trailing={String((isSkipped ? skipped : accepted).length)}
          />
        )}
        <View
          className={`bg-card ${
            isFirst ? 'rounded-t-card' : 'border-t border-fill'
          } ${isLast ? 'rounded-b-card' : ''}`}
        >
          <ListRow
            {...item}
            subtitleTone={isSkipped ? 'warning' : 'muted'}
            leading={isSkipped ? undefined : <Avatar name={item.title} />}
          />
        </View>
      </View>
    );
  };

  return (
    <Screen
      title={t('import.title')}
      leading="close"
      onBack={onClose}
      isScrollable={false}
      footer={
        <>
          <Button
            label={t('import.submit', { count: accepted.length })}
            isBusy={isBusy}
            isDisabled={accepted.length === 0}
            onPress={runImport}
          />
          <Text variant="secondary" tone="muted" className="text-center">
            {t('import.hint')}
          </Text>
        </>
      }
    >
      <FlashList
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={
          warning ? <Banner tone="warning" message={warning} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={KeyRound}
            color={CATEGORY_COLORS.security}
            title={t('import.empty')}
          />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 16 } });
