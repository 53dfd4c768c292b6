import { create } from 'qrcode';
import { formatVCard } from '@/lib/codes/contact';
import { addQuietZone, encodeGridPng } from '@/lib/codes/module-grid';
import { formatWifi, OPEN_SECURITY } from '@/lib/codes/wifi';

/** The capacity of version 40 at error correction level M. */
export const MAX_QR_BYTES = 2331;
const MIN_PNG_SIZE = 1000;

export const CONTENT_TYPES = ['text', 'link', 'wifi', 'contact'] as const;
export const SECURITY_TYPES = ['WPA', 'WEP', OPEN_SECURITY] as const;

export const EMPTY_FORM = {
  type: 'text' as (typeof CONTENT_TYPES)[number],
  text: '',
  link: '',
  ssid: '',
  password: '',
  security: 'WPA' as (typeof SECURITY_TYPES)[number],
  hidden: false,
  name: '',
  organization: '',
  phone: '',
  email: '',
};
export type QrForm = typeof EMPTY_FORM;

/** Returns an empty string while a required field is empty. */
export function buildPayload(form: QrForm): string {
  switch (form.type) {
    case 'text':
      return form.text;
    case 'link': {
      const link = form.link.trim();
      const hasScheme =
        /^[a-z][a-z\d+.-]*:(?!\d+(\/|$))/i.test(link) ||
        /^(tel|sms):/i.test(link);
      return !link || hasScheme ? link : `https://${link}`;
    }
    case 'wifi':
      return form.ssid && (form.password || form.security === OPEN_SECURITY)
        ? formatWifi(form)
        : '';
    case 'contact':
      return form.name.trim()
        ? formatVCard({
            name: form.name.trim(),
            organization: form.organization.trim(),
            phones: [form.phone.trim()].filter(Boolean),
            emails: [form.email.trim()].filter(Boolean),
          })
        : '';
  }
}

export function createQrPng(text: string): Uint8Array {
  const { size, data } = create(text, { errorCorrectionLevel: 'M' }).modules;
  const rows = Array.from({ length: size }, (_, index) =>
    Array.from(data.subarray(index * size, (index + 1) * size)).join(''),
  );
  const grid = addQuietZone(rows, 4, 4);
  return encodeGridPng(grid, Math.ceil(MIN_PNG_SIZE / grid.length));
}
