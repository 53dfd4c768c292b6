import { type Contact, parseContact } from '@/lib/codes/contact';
import { formatWifi, parseWifi, type WifiNetwork } from '@/lib/codes/wifi';
import type { ScannedCode } from '@/services/code-reader';

/** `title` never holds a secret. */
export type ScanContent = { title: string } & (
  | { type: 'text' | 'link' | 'product' | 'otpauth' }
  | { type: 'wifi'; network: WifiNetwork }
  | { type: 'contact'; contact: Contact }
);

/** The host follows any `user@` part, and browsers read a backslash as a slash. */
const LINK_PATTERN =
  /^https?:\/\/(?:[^\s/\\?#]*@)?([^\s/\\?#@]+)(?:[/\\?#]\S*)?$/i;

export function classifyScan({
  format,
  text: rawText,
}: ScannedCode): ScanContent {
  const text = rawText.trim();
  if (/^(ean|upc)-/.test(format)) {
    // iOS reports UPC-A as EAN-13 with a leading zero.
    return { type: 'product', title: text.replace(/^0(\d{12})$/, '$1') };
  }
  if (/^otpauth(-migration)?:/i.test(text)) {
    return { type: 'otpauth', title: '' };
  }
  const network = parseWifi(rawText);
  if (network) {
    return { type: 'wifi', title: network.ssid, network };
  }
  const contact = parseContact(text);
  if (contact) {
    return {
      type: 'contact',
      title: contact.name || contact.organization,
      contact,
    };
  }
  const host = LINK_PATTERN.exec(text)?.[1];
  return host
    ? { type: 'link', title: host.toLowerCase() }
    : { type: 'text', title: text };
}

/** Returns the text that the history may keep, or null for none. */
export function redactScan(code: ScannedCode): string | null {
  const content = classifyScan(code);
  if (content.type === 'wifi') {
    return formatWifi({ ...content.network, password: '' });
  }
  // Also covers a setup link that carries the URI as a parameter.
  return /otpauth(-migration)?(:|%3A)/i.test(code.text) ? null : code.text;
}
