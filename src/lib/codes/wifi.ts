/** The `WIFI:` payload of a QR code, as ZXing defines it. */

export interface WifiNetwork {
  ssid: string;
  password: string;
  security: string;
  hidden: boolean;
}

export const OPEN_SECURITY = 'nopass';

function escapeValue(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

/** Splits `KEY:value;` fields, as `WIFI:` and `MECARD:` use them. Keys are upper-cased. */
export function parseEscapedFields(text: string): [string, string][] {
  return [...text.matchAll(/([A-Za-z0-9]+):((?:\\[\s\S]|[^\\;])*)/g)].map(
    ([, key, value]) => [key.toUpperCase(), value.replace(/\\([\s\S])/g, '$1')],
  );
}

export function formatWifi({
  ssid,
  password,
  security,
  hidden,
}: WifiNetwork): string {
  const passwordField =
    security === OPEN_SECURITY || !password
      ? ''
      : `P:${escapeValue(password)};`;
  return `WIFI:T:${escapeValue(security)};S:${escapeValue(
    ssid,
  )};${passwordField}${hidden ? 'H:true;' : ''};`;
}

/** Returns null when `text` is not a Wi-Fi code. */
export function parseWifi(text: string): WifiNetwork | null {
  if (!/^\s*WIFI:/i.test(text)) {
    return null;
  }
  const fields = new Map(
    parseEscapedFields(text.trimStart().slice('WIFI:'.length)),
  );
  return {
    ssid: fields.get('S') ?? '',
    password: fields.get('P') ?? '',
    security: fields.get('T') || OPEN_SECURITY,
    hidden: fields.get('H')?.toLowerCase() === 'true',
  };
}
