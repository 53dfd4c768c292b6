import React, { useCallback, useState } from 'react';
import { ChipGroup } from '@/components/Chips';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { InputSection } from '@/templates/text-tool/InputSection';
import { type EncoderMode, ModePicker } from '@/templates/text-tool/ModePicker';
import { OutputSection } from '@/templates/text-tool/OutputSection';
import { useOutput } from '@/templates/text-tool/use-output';
import { useTextInput } from '@/templates/text-tool/use-text-input';
import { useTranslate } from './locales';
import {
  decodeUrlText,
  encodeUrlText,
  type UrlScope,
} from './percent-encoding';

const SCOPES: UrlScope[] = ['component', 'form', 'url'];

export function UrlEncoderScreen(): React.JSX.Element {
  const t = useTranslate();
  const input = useTextInput();
  const [mode, setMode] = useState<EncoderMode>('encode');
  const [scope, setScope] = useState<UrlScope>('component');
  const result = useOutput(
    useCallback(
      async () => ({
        text: (mode === 'encode' ? encodeUrlText : decodeUrlText)(
          input.deferredText,
          scope,
        ),
      }),
      [input.deferredText, mode, scope],
    ),
  );
  return (
    <MiniAppScreen footer={<TextActionBar text={result.output?.text ?? ''} />}>
      <ModePicker value={mode} onChange={setMode} />
      <InputSection
        input={input}
        placeholder={mode === 'encode' ? 'café & tea' : 'caf%C3%A9%20%26%20tea'}
      />
      <ChipGroup
        label={t('scope')}
        options={SCOPES.map(value => ({ value, label: t(`scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <OutputSection {...result} />
    </MiniAppScreen>
  );
}
