import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Text, type Tone } from '@/components/Text';
import type { GeneratedSecret } from '@/lib/passwords';
import { useColors } from '@/theme/ThemeProvider';
import { MONOSPACE_FONT } from '@/theme/tokens';
import { useTranslate } from './locales';

const STRENGTHS = [
  { minBits: 100, name: 'veryStrong', tone: 'success' },
  { minBits: 70, name: 'strong', tone: 'success' },
  { minBits: 50, name: 'fair', tone: 'warning' },
  { minBits: 0, name: 'weak', tone: 'danger' },
] as const;

function getCharacterTone(character: string): Tone {
  if (/[a-z]/i.test(character)) {
    return 'foreground';
  }
  return /\d/.test(character) ? 'link' : 'warning';
}

interface SecretCardProps {
  secret: GeneratedSecret;
}

export function SecretCard({
  secret: { text, entropyBits },
}: SecretCardProps): React.JSX.Element {
  const t = useTranslate();
  const colors = useColors();
  const { name, tone } = STRENGTHS.find(
    ({ minBits }) => entropyBits >= minBits,
  )!;
  return (
    <Card className="gap-3">
      <View
        role="group"
        aria-label={t('result')}
        className="min-h-[64px] justify-center"
      >
        <Text variant="subtitle" className="text-center">
          {[...text].map((character, index) => (
            <Text
              key={index}
              variant="subtitle"
              weight="medium"
              tone={getCharacterTone(character)}
              style={styles.character}
            >
              {character}
            </Text>
          ))}
        </Text>
      </View>
      <ProgressBar
        percent={entropyBits}
        color={colors[tone]}
        label={t('strength')}
      />
      <View className="flex-row justify-between">
        <Text variant="label" weight="semibold" tone={tone}>
          {t(name)}
        </Text>
        <Text variant="label" tone="muted" isNumeric>
          {t('bits', { bits: Math.floor(entropyBits) })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ character: { fontFamily: MONOSPACE_FONT } });
