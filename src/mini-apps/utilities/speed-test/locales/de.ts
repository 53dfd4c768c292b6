import type { en } from './en';

export const de: typeof en = {
  mbps: 'Mbit/s',
  ping: 'Ping',
  jitter: 'Jitter',
  download: 'Download',
  upload: 'Upload',
  start: 'Test starten',
  dataUse: 'Gemessen zum Sundry-Server. Ein Test verbraucht bis zu 300 MB.',
  empty: 'Deine Ergebnisse erscheinen hier.',
};
