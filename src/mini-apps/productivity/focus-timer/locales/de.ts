import type { en } from './en';

export const de: typeof en = {
  phases: {
    work: 'Fokus',
    shortBreak: 'Kurze Pause',
    longBreak: 'Lange Pause',
  },
  round: 'Runde {{round}} von {{total}}',
  paused: 'Angehalten',
  start: 'Starten',
  pause: 'Anhalten',
  resume: 'Fortsetzen',
  reset: 'Zurücksetzen',
  skip: 'Überspringen',
  minutes: '{{minutes}} Min.',
  hoursAndMinutes: '{{hours}} Std. {{minutes}} Min.',
  focusToday: 'Fokus heute',
  sessionsToday: 'Einheiten',
  lastWeek: 'Letzte 7 Tage',
  focusedToday: 'Heute {{duration}} Fokus',
  sessionCount_one: '1 Einheit',
  sessionCount_other: '{{count}} Einheiten',
  phaseUntil: '{{phase}} bis {{time}}',
  settingsTitle: 'Timer-Einstellungen',
  settingsHint: 'Längen in Minuten. Eine begonnene Phase behält ihre Länge.',
  settings: {
    workMinutes: 'Fokus',
    shortBreakMinutes: 'Kurze Pause',
    longBreakMinutes: 'Lange Pause',
    roundsPerCycle: 'Runden bis zur langen Pause',
  },
  workEnded: {
    title: 'Fokuszeit beendet',
    body: 'Gut gemacht. Deine Pause hat begonnen.',
  },
  breakEnded: {
    title: 'Deine Pause ist vorbei',
    body: 'Starte die nächste Einheit, wenn du bereit bist.',
  },
};
