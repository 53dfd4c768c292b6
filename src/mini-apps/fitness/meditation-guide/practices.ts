import { translate } from './locales';
import type { en } from './locales/en';

export type BreathPhase = 'inhale' | 'hold' | 'exhale';
type GuidedId = keyof typeof en.guided;

export const GUIDED_MINUTES: Record<GuidedId, number> = {
  arrive: 3,
  breath: 5,
  body: 10,
  stress: 5,
  focus: 5,
  kindness: 7,
  gratitude: 5,
  sleep: 10,
};

/** Each step is a phase and its length in seconds. */
export const BREATH_PATTERNS: Record<
  keyof typeof en.patterns,
  [BreathPhase, number][]
> = {
  even: [
    ['inhale', 5],
    ['exhale', 5],
  ],
  box: [
    ['inhale', 4],
    ['hold', 4],
    ['exhale', 4],
    ['hold', 4],
  ],
  relax: [
    ['inhale', 4],
    ['hold', 7],
    ['exhale', 8],
  ],
};

export type PracticeId = GuidedId | keyof typeof BREATH_PATTERNS | 'timer';

function isGuided(id: PracticeId): id is GuidedId {
  return id in GUIDED_MINUTES;
}

export function getPracticeName(id: PracticeId): string {
  if (id === 'timer') {
    return translate('timer');
  }
  return isGuided(id)
    ? translate(`guided.${id}.name`)
    : translate(`patterns.${id}`);
}

/** Returns the spoken line at `fraction` of a guided session; its lines are evenly spaced. */
export function getCue(id: PracticeId, fraction: number): string | undefined {
  const cues = isGuided(id) ? translate(`guided.${id}.script`).split('\n') : [];
  return cues[
    Math.min(cues.length - 1, Math.floor(fraction * (cues.length - 0.7)))
  ];
}

export function getBreathStep(
  id: PracticeId,
  elapsedSec: number,
): [BreathPhase, number] | undefined {
  const pattern = id === 'timer' || isGuided(id) ? [] : BREATH_PATTERNS[id];
  let remainingSec =
    elapsedSec % pattern.reduce((total, [, seconds]) => total + seconds, 0);
  return pattern.find(([, seconds]) => (remainingSec -= seconds) < 0);
}
