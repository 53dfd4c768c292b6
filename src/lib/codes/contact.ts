/** The contact payloads of a QR code: vCard and MECARD. */
import { parseEscapedFields } from './wifi';

export interface Contact {
  name: string;
  organization: string;
  phones: string[];
  emails: string[];
}

function escapeValue(value: string): string {
  return value.replace(/[\\;,]/g, '\\$&').replace(/\r?\n/g, '\\n');
}

export function formatVCard({
  name,
  organization,
  phones,
  emails,
}: Contact): string {
  const givenNames = name.split(/\s+/);
  const familyName = givenNames.pop() ?? '';
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:${escapeValue(familyName)};${escapeValue(givenNames.join(' '))};;;`,
    `FN:${escapeValue(name)}`,
    ...(organization ? [`ORG:${escapeValue(organization)}`] : []),
    ...phones.map(phone => `TEL:${escapeValue(phone)}`),
    ...emails.map(email => `EMAIL:${escapeValue(email)}`),
    'END:VCARD',
  ].join('\r\n');
}

function parseVCardFields(text: string): [string, string][] {
  const lines = text
    .replace(/\r?\n[ \t]/g, '')
    .matchAll(/^(?:\w+\.)?(\w+)[^:\r\n]*:(.*)$/gm);
  return [...lines].map(([, key, value]) => {
    const components = (value.match(/(?:\\.|[^\\;])+/g) ?? []).map(component =>
      component.replace(/\\(.)/g, (_, character) =>
        /n/i.test(character) ? '\n' : character,
      ),
    );
    // N starts with the family name.
    return key.toUpperCase() === 'N'
      ? ['N', components.slice(0, 2).reverse().join(' ')]
      : [key.toUpperCase(), components.join(', ')];
  });
}

function parseMecardFields(text: string): [string, string][] {
  return parseEscapedFields(text.slice('MECARD:'.length)).map(
    ([key, value]) => [
      key,
      key === 'N' ? value.split(',').reverse().join(' ').trim() : value,
    ],
  );
}

/** Returns null when `text` is not a contact. */
export function parseContact(text: string): Contact | null {
  const isMecard = /^MECARD:/i.test(text);
  if (!isMecard && !/^BEGIN:VCARD/i.test(text)) {
    return null;
  }
  const fields = isMecard ? parseMecardFields(text) : parseVCardFields(text);
  const listValues = (name: string): string[] =>
    fields
      .filter(([key, value]) => key === name && value)
      .map(([, value]) => value);
  return {
    name: listValues('FN')[0] ?? listValues('N')[0] ?? '',
    organization: listValues('ORG')[0] ?? '',
    phones: listValues('TEL'),
    emails: listValues('EMAIL'),
  };
}
