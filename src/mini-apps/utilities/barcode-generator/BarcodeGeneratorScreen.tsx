import React, { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { CodeImageActions } from '@/features/code-export/CodeImageActions';
import { CodePlaceholder } from '@/features/code-export/CodePlaceholder';
import {
  BARCODE_FORMATS,
  type BarcodeFormat,
  createBarcodePng,
  encodeBars,
  FORMAT_NAMES,
  parseBarcodeInput,
} from './barcode';
import { useTranslate } from './locales';

interface BarcodeCardProps {
  format: BarcodeFormat;
  value: string;
}

function BarcodeCard({ format, value }: BarcodeCardProps): React.JSX.Element {
  const bars = encodeBars(format, value);
  const path = [...bars.matchAll(/1+/g)]
    .map(({ 0: bar, index }) => `M${index} 0h${bar.length}v1h-${bar.length}z`)
    .join('');
  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={`${FORMAT_NAMES[format]} ${value}`}
        className="rounded-3xl bg-white px-9 py-6"
      >
        <Svg
          width="100%"
          height={124}
          viewBox={`0 0 ${bars.length} 1`}
          preserveAspectRatio="none"
        >
          <Path d={path} fill="black" />
        </Svg>
      </View>
      <Text variant="subtitle" isNumeric selectable className="text-center">
        {value}
      </Text>
    </View>
  );
}

export function BarcodeGeneratorScreen(): React.JSX.Element {
  const t = useTranslate();
  const [format, setFormat] = useState<BarcodeFormat>('CODE128');
  const [text, setText] = useState('');
  const input = parseBarcodeInput(format, text);
  const value = 'value' in input ? input.value : null;
  return (
    <MiniAppScreen
      footer={
        <CodeImageActions
          text={value}
          fileName="barcode.png"
          createPng={content => createBarcodePng(format, content)}
        />
      }
    >
      <SegmentedControl
        label={t('format')}
        options={BARCODE_FORMATS.map(option => ({
          value: option,
          label: FORMAT_NAMES[option],
        }))}
        value={format}
        onChange={setFormat}
      />
      {value === null ? (
        <CodePlaceholder height={208} message={t('placeholder')} />
      ) : (
        <BarcodeCard format={format} value={value} />
      )}
      <TextField
        label={t(format === 'CODE128' ? 'text' : 'number')}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType={format === 'CODE128' ? 'ascii-capable' : 'number-pad'}
        error={
          text && 'error' in input
            ? t(`errors.${input.error}`, { value: input.count ?? 0 })
            : undefined
        }
      />
      <Text variant="secondary" tone="muted" className="px-1">
        {t(`hints.${format}`)}
      </Text>
    </MiniAppScreen>
  );
}
