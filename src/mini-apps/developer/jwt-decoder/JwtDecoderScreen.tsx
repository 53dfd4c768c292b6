import moment from 'moment';
import React, { useMemo } from 'react';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { useNow } from '@/services/use-now';
import { CopyRow } from '@/templates/text-tool/CopyRow';
import { highlightJson } from '@/templates/text-tool/highlight-json';
import { InputSection } from '@/templates/text-tool/InputSection';
import { OutputSection } from '@/templates/text-tool/OutputSection';
import { useTextInput } from '@/templates/text-tool/use-text-input';
import {
  type DecodedJwt,
  decodeJwt,
  getValidity,
  TIME_CLAIMS,
} from './decode-jwt';
import { useTranslate } from './locales';

const TONE_BY_VALIDITY = {
  expired: 'danger',
  early: 'warning',
  current: 'success',
  unlimited: 'muted',
} as const;

interface TokenDetailsProps {
  token: DecodedJwt;
}

function TokenDetails({ token }: TokenDetailsProps): React.JSX.Element {
  const t = useTranslate();
  const validity = getValidity(token, useNow());
  return (
    <>
      <Banner tone="warning" message={t('notVerified')} />
      <RowGroup>
        <ListRow
          title={t('status')}
          trailing={
            <Badge
              tone={TONE_BY_VALIDITY[validity]}
              label={t(`validity.${validity}`)}
            />
          }
        />
        {TIME_CLAIMS.map(
          name =>
            token.times[name] && (
              <CopyRow
                key={name}
                label={t(`claims.${name}`)}
                value={moment(token.times[name]).format(
                  'YYYY-MM-DD HH:mm:ss Z',
                )}
              />
            ),
        )}
        <CopyRow label={t('header')} value={token.header} />
      </RowGroup>
      <OutputSection
        output={{ text: token.payload }}
        highlightText={highlightJson}
      />
    </>
  );
}

export function JwtDecoderScreen(): React.JSX.Element {
  const t = useTranslate();
  const input = useTextInput();
  const token = useMemo(
    () =>
      input.deferredText.trim() === '' ? null : decodeJwt(input.deferredText),
    [input.deferredText],
  );
  const isDecoded = token !== null && typeof token === 'object';
  return (
    <MiniAppScreen
      footer={<TextActionBar text={isDecoded ? token.payload : ''} />}
    >
      <InputSection input={input} placeholder="eyJhbGciOi…" />
      {isDecoded ? (
        <TokenDetails token={token} />
      ) : (
        <OutputSection
          output={token ? { error: { message: t(token) } } : undefined}
        />
      )}
    </MiniAppScreen>
  );
}
