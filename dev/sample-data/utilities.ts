import { foldText } from '@/lib/text';
import { scans } from '@/mini-apps/utilities/qr-scanner/schema';
import { speedResults } from '@/mini-apps/utilities/speed-test/schema';
import { insertRows, type Seeder } from './seeder';

const HOUR_MS = 3_600_000;
const CODES = [
  ['qr-code', 'https://menu.example.com/lunch'],
  ['ean-13', '4006381333931'],
  ['qr-code', 'WIFI:T:WPA;S:Harbour Café;;'],
  ['qr-code', 'MECARD:N:Okafor,Lea;TEL:+1 555 0142;EMAIL:lea@example.com;;'],
];

export const seedUtilities: Seeder = async ({ database, now }) => {
  const getTime = (index: number): number =>
    now.getTime() - index * 13 * HOUR_MS;
  await insertRows(
    database,
    scans,
    CODES.map(([format, text], index) => ({
      id: `sample-scan-${index}`,
      format,
      text,
      searchText: foldText(text),
      scannedAt: getTime(index),
    })),
  );
  await insertRows(
    database,
    speedResults,
    [86.4, 112.9, 41.2].map((downloadMbps, index) => ({
      id: `sample-speed-${index}`,
      downloadMbps,
      uploadMbps: downloadMbps / 3,
      pingMs: 18 + index * 7,
      jitterMs: 2.4 + index,
      testedAt: getTime(index),
    })),
  );
};
