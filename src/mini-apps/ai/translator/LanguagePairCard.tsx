import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import React, { useState } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { SelectSheet } from '@/components/SelectSheet';
import { Text } from '@/components/Text';
import { AUTO_DETECT, getLanguageName, listLanguageOptions } from './languages';
import { useTranslate } from './locales';

export interface LanguagePair {
  sourceLanguage: string;
  targetLanguage: string;
}

interface LanguagePairCardProps {
  pair: LanguagePair;
  onChange(pair: LanguagePair): void;
}

export function LanguagePairCard({
  pair,
  onChange,
}: LanguagePairCardProps): React.JSX.Element {
  const t = useTranslate();
  const [openSide, setOpenSide] = useState<keyof LanguagePair>();

  const renderSide = (side: keyof LanguagePair): React.JSX.Element => (
    <Pressable
      role="button"
      onPress={() => setOpenSide(side)}
      className="flex-1 px-4 py-3 active:opacity-60"
    >
      <Text variant="secondary" tone="muted">
        {t(side)}
      </Text>
      <Text weight="semibold" tone="link" numberOfLines={2}>
        {getLanguageName(pair[side])}
      </Text>
    </Pressable>
  );

  return (
    <View className="flex-row items-center rounded-card bg-card">
      {renderSide('sourceLanguage')}
      <IconButton
        icon={ArrowLeftRightIcon}
        label={t('swap')}
        isDisabled={pair.sourceLanguage === AUTO_DETECT}
        onPress={() =>
          onChange({
            sourceLanguage: pair.targetLanguage,
            targetLanguage: pair.sourceLanguage,
          })
        }
      />
      {renderSide('targetLanguage')}
      {openSide && (
        <SelectSheet
          title={t(openSide)}
          options={[
            ...(openSide === 'sourceLanguage'
              ? [{ value: AUTO_DETECT, label: t('detect') }]
              : []),
            ...listLanguageOptions(),
          ]}
          value={pair[openSide]}
          onSelect={code => onChange({ ...pair, [openSide]: code })}
          onClose={() => setOpenSide(undefined)}
        />
      )}
    </View>
  );
}
