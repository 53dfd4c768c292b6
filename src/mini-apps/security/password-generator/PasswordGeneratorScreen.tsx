import { wordlist } from '@scure/bip39/wordlists/english';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import xor from 'lodash-es/xor';
import React, { useState } from 'react';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SelectRow } from '@/components/SelectSheet';
import { Stepper } from '@/components/Stepper';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useCopySecret } from '@/features/app-lock/use-copy-secret';
import { useSecureScreen } from '@/features/app-lock/use-secure-screen';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useCommonTranslate } from '@/i18n/common';
import {
  DEFAULT_PASSWORD_OPTIONS,
  type GeneratedSecret,
  generatePassphrase,
  generatePassword,
  type PasswordOptions,
} from '@/lib/passwords';
import { useServices } from '@/services/services-context';
import { type Preference, usePreference } from '@/store/preferences';
import { useTranslate } from './locales';
import { SecretCard } from './SecretCard';

const MODES = ['password', 'passphrase'] as const;
const SEPARATORS = { hyphen: '-', period: '.', space: ' ' };

interface Options extends PasswordOptions {
  mode: (typeof MODES)[number];
  wordCount: number;
  separator: keyof typeof SEPARATORS;
}

const OPTIONS: Preference<Options> = {
  key: 'password-generator.options',
  defaultValue: {
    ...DEFAULT_PASSWORD_OPTIONS,
    mode: 'password',
    wordCount: 7,
    separator: 'hyphen',
  },
};

export function PasswordGeneratorScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { cryptography } = useServices();
  const copySecret = useCopySecret();
  const [options, setOptions] = usePreference(OPTIONS);
  useSecureScreen();

  const generateSecret = (settings: Options): GeneratedSecret =>
    settings.mode === 'password'
      ? generatePassword(cryptography.generateRandomBytes, settings)
      : generatePassphrase(
          cryptography.generateRandomBytes,
          wordlist,
          settings.wordCount,
          SEPARATORS[settings.separator],
        );
  const [secret, setSecret] = useState(() => generateSecret(options));

  const updateOptions = (changes: Partial<Options>): void => {
    const newOptions = { ...options, ...changes };
    if (newOptions.characterSets.length > 0) {
      setOptions(newOptions);
      setSecret(generateSecret(newOptions));
    }
  };

  return (
    <MiniAppScreen
      footer={
        <Button
          icon={Copy}
          label={tCommon('copy')}
          onPress={() => copySecret(secret.text)}
        />
      }
    >
      <SegmentedControl
        label={t('mode')}
        options={MODES.map(value => ({ value, label: t(value) }))}
        value={options.mode}
        onChange={mode => updateOptions({ mode })}
      />
      <SecretCard secret={secret} />
      <Button
        variant="secondary"
        icon={RefreshCw}
        label={t('regenerate')}
        onPress={() => setSecret(generateSecret(options))}
      />
      {options.mode === 'password' ? (
        <RowGroup>
          <ListRow
            title={t('length')}
            control={
              <Stepper
                label={t('length')}
                value={options.length}
                min={4}
                max={128}
                onChange={length => updateOptions({ length })}
              />
            }
          />
          {DEFAULT_PASSWORD_OPTIONS.characterSets.map(name => (
            <SwitchRow
              key={name}
              title={t(name)}
              value={options.characterSets.includes(name)}
              onChange={() =>
                updateOptions({
                  characterSets: xor(options.characterSets, [name]),
                })
              }
            />
          ))}
          <SwitchRow
            title={t('avoidAmbiguous')}
            subtitle="I l 1 O o 0"
            value={options.avoidsAmbiguous}
            onChange={avoidsAmbiguous => updateOptions({ avoidsAmbiguous })}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            title={t('words')}
            control={
              <Stepper
                label={t('words')}
                value={options.wordCount}
                min={3}
                max={16}
                onChange={wordCount => updateOptions({ wordCount })}
              />
            }
          />
          <SelectRow
            label={t('separator')}
            options={(['hyphen', 'period', 'space'] as const).map(value => ({
              value,
              label: t(value),
            }))}
            value={options.separator}
            onChange={separator => updateOptions({ separator })}
          />
        </RowGroup>
      )}
      <Text variant="secondary" tone="muted" className="px-1">
        {t('notice')}
      </Text>
    </MiniAppScreen>
  );
}
