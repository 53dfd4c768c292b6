import React, { useCallback, useState } from 'react';
import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useServices } from '@/services/services-context';
import { CopyRow } from '@/templates/text-tool/CopyRow';
import { InputSection } from '@/templates/text-tool/InputSection';
import { OutputSection } from '@/templates/text-tool/OutputSection';
import { useOutput } from '@/templates/text-tool/use-output';
import { useTextInput } from '@/templates/text-tool/use-text-input';
import {
  ALGORITHM_NAMES,
  computeHashes,
  findMatchingDigest,
} from './compute-hashes';
import { useTranslate } from './locales';

// Android's ranged read stops at 2 GiB.
const MAX_FILE_BYTES = 2 ** 31 - 1;

export function HashGeneratorScreen(): React.JSX.Element {
  const t = useTranslate();
  const services = useServices();
  const input = useTextInput(MAX_FILE_BYTES);
  const [hmacKey, setHmacKey] = useState('');
  const [expectedText, setExpectedText] = useState('');
  const source = input.file ?? input.deferredText;
  const { output, progress } = useOutput(
    useCallback(
      async control =>
        source === '' ? [] : computeHashes(services, source, hmacKey, control),
      [services, source, hmacKey],
    ),
  );
  const digests = Array.isArray(output) ? output : [];
  const match = findMatchingDigest(digests, expectedText);
  const hasMismatch =
    digests.length > 0 && expectedText.trim() !== '' && !match;
  const fieldProps = { autoCapitalize: 'none', autoCorrect: false } as const;

  return (
    <MiniAppScreen>
      <InputSection input={input} placeholder={t('placeholder')} />
      {digests.length > 0 ? (
        <Section title={t('output')}>
          <RowGroup role="group" aria-label={t('output')}>
            {digests.map(digest => (
              <CopyRow
                key={digest.algorithm}
                label={
                  (hmacKey ? 'HMAC-' : '') + ALGORITHM_NAMES[digest.algorithm]
                }
                value={digest.hex}
                badge={
                  digest === match && (
                    <Badge tone="success" label={t('match')} />
                  )
                }
              />
            ))}
          </RowGroup>
        </Section>
      ) : (
        <OutputSection
          output={Array.isArray(output) ? undefined : output}
          progress={progress}
        />
      )}
      <TextField
        label={t('expected')}
        value={expectedText}
        onChangeText={setExpectedText}
        error={hasMismatch ? t('mismatch') : undefined}
        {...fieldProps}
      />
      <TextField
        label={t('hmacKey')}
        value={hmacKey}
        onChangeText={setHmacKey}
        {...fieldProps}
      />
    </MiniAppScreen>
  );
}
