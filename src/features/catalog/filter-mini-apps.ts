import type { Language } from '@/i18n/instance';
import { matchesQuery } from '@/lib/text';
import type { MiniAppManifest } from './manifest';

export function sortMiniApps(
  miniApps: MiniAppManifest[],
  language: Language,
): MiniAppManifest[] {
  const { compare } = new Intl.Collator(language);
  return [...miniApps].sort((left, right) =>
    compare(left.name[language], right.name[language]),
  );
}

/** Matches names and keywords in the user's language and in English. Name matches come first. */
export function searchMiniApps(
  miniApps: MiniAppManifest[],
  query: string,
  language: Language,
): MiniAppManifest[] {
  const nameMatches = miniApps.filter(({ name }) =>
    matchesQuery(name[language], query),
  );
  const keywordMatches = miniApps.filter(({ name, keywords }) =>
    matchesQuery(
      `${name[language]} ${keywords[language]} ${name.en} ${keywords.en}`,
      query,
    ),
  );
  return [...new Set([...nameMatches, ...keywordMatches])];
}
