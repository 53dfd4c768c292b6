/** The preview's query parameters. They are remembered for the tab, since navigation drops them. */
const NAMES = [
  'account',
  'email',
  'theme',
  'locale',
  'network',
  'permissions',
  'data',
  'now',
] as const;
const STORAGE_KEY = 'preview:parameters';

export type PreviewParameters = Partial<Record<(typeof NAMES)[number], string>>;

/** `given` holds only what the current address states; `effective` falls back to the remembered set. */
export function readParameters(): {
  given: PreviewParameters;
  effective: PreviewParameters;
} {
  const url = new URL(location.href);
  const given: PreviewParameters = {};
  for (const name of NAMES) {
    const value = url.searchParams.get(name);
    if (value !== null) {
      // An unescaped `+` in a UTC offset arrives as a space.
      given[name] = value.replace(' ', '+');
      url.searchParams.delete(name);
    }
  }
  history.replaceState(null, '', url);
  if (Object.keys(given).length > 0) {
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(given));
  }
  return {
    given,
    effective: JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}
