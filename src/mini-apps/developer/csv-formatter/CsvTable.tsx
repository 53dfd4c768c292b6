import times from 'lodash-es/times';
import React from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormatters } from '@/i18n/translations';
import { useTranslate } from './locales';

const MAX_ROW_COUNT = 100;
const MAX_COLUMN_COUNT = 20;
const MAX_CELL_LENGTH = 100;
const CHARACTER_WIDTH = 8;
const CELL_PADDING = 26;

interface CsvTableProps {
  rows: string[][];
}

export function CsvTable({ rows }: CsvTableProps): React.JSX.Element {
  const t = useTranslate();
  const { formatNumber } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const shownRows = rows.slice(0, MAX_ROW_COUNT);
  const columnCount = Math.max(...shownRows.map(cells => cells.length));
  const widths = times(Math.min(columnCount, MAX_COLUMN_COUNT), column => {
    const length = Math.max(
      ...shownRows.map(cells => cells[column]?.length ?? 0),
    );
    return Math.min(length, 28) * CHARACTER_WIDTH * fontScale + CELL_PADDING;
  });
  return (
    <Section
      title={t('table')}
      trailing={t('size', {
        rows: formatNumber(rows.length),
        columns: columnCount,
      })}
    >
      {(rows.length > MAX_ROW_COUNT || columnCount > MAX_COLUMN_COUNT) && (
        <Banner message={t('truncated')} />
      )}
      <View
        role="group"
        aria-label={t('output')}
        className="overflow-hidden rounded-card bg-card"
      >
        <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
          <View className="grow">
            {shownRows.map((cells, rowIndex) => (
              <View
                key={rowIndex}
                className={`flex-row ${
                  rowIndex === 0 ? 'bg-fill' : 'border-t border-fill'
                }`}
              >
                {widths.map((width, column) => (
                  <Text
                    key={column}
                    variant="code"
                    weight={rowIndex === 0 ? 'bold' : 'regular'}
                    numberOfLines={2}
                    className="px-3 py-2"
                    style={{ width }}
                  >
                    {cells[column]?.slice(0, MAX_CELL_LENGTH)}
                  </Text>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </View>
    </Section>
  );
}
