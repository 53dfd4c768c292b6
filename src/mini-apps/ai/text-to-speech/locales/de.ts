import type { en } from './en';

export const de: typeof en = {
  placeholder: 'Tippe oder füge ein, was du hören möchtest.',
  play: 'Vorlesen',
  pause: 'Pause',
  resume: 'Fortsetzen',
  stop: 'Stopp',
  voice: 'Stimme',
  ratePercent: 'Tempo',
  pitchPercent: 'Tonhöhe',
  progress: 'Fortschritt',
  noVoices:
    'Auf deinem Handy ist keine Stimme installiert. Lade eine in seinen Einstellungen.',
};
