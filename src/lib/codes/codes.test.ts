import fc from 'fast-check';
import { formatVCard, parseContact } from './contact';
import { formatWifi, parseWifi } from './wifi';

it('escapes the reserved characters of a Wi-Fi code', () => {
  expect(
    formatWifi({
      ssid: 'Cafe;2:"up"',
      password: 'a\\b,c;d:e123',
      security: 'WPA',
      hidden: false,
    }),
  ).toBe('WIFI:T:WPA;S:Cafe\\;2\\:\\"up\\";P:a\\\\b\\,c\\;d\\:e123;;');
});

it('reads escaped Wi-Fi fields in any order', () => {
  expect(
    parseWifi('WIFI:P:x\\;S\\:y1234\\\\;S:Home\\, 5G;T:WPA;H:true;;'),
  ).toEqual({
    ssid: 'Home, 5G',
    password: 'x;S:y1234\\',
    security: 'WPA',
    hidden: true,
  });
});

it('reads back any Wi-Fi network', () => {
  const networks = fc.record({
    ssid: fc.string(),
    password: fc.string(),
    security: fc.constant('WPA'),
    hidden: fc.boolean(),
  });
  fc.assert(
    fc.property(networks, network => {
      expect(parseWifi(formatWifi(network))).toEqual({ ...network });
    }),
    { seed: 1 },
  );
});

it('reads back a vCard with reserved characters', () => {
  const contact = {
    name: 'Zoë Ng, Jr.',
    organization: 'A;B\\C',
    phones: ['+49 30 1'],
    emails: ['z@example.com'],
  };
  expect(parseContact(formatVCard(contact))).toEqual(contact);
});

it.each([
  'MECARD:N:Ng,Zoë;TEL:123;;',
  'BEGIN:VCARD\nN:Ng;Zoë;;;\nitem1.TEL;TYPE=CELL:1\n 23\nEND:VCARD',
])('reads the name and phone of %j', text => {
  expect(parseContact(text)).toMatchObject({ name: 'Zoë Ng', phones: ['123'] });
});
