// User information and backslashes can disguise the host, so neither matches.
const HTTPS_PATTERN = /^https:\/\/([a-z0-9.-]+(?::\d+)?)(?:[/?#]|$)/i;

/** Returns null unless `url` is a plain HTTPS address. */
export function getHttpsHost(url: string): string | null {
  return HTTPS_PATTERN.exec(url)?.[1].toLowerCase() ?? null;
}
