import type { en } from './en';

export const de: typeof en = {
  description: 'Eine Trainingswoche für dein Ziel und deine Geräte.',
  goal: 'Ziel',
  goals: {
    strength: 'Kraft',
    muscle: 'Muskeln',
    endurance: 'Ausdauer',
    mobility: 'Beweglichkeit',
  },
  level: 'Niveau',
  levels: { beginner: 'Einstieg', intermediate: 'Geübt', advanced: 'Erfahren' },
  equipment: 'Geräte',
  equipments: {
    none: 'Keine',
    bands: 'Bänder',
    dumbbells: 'Hanteln',
    gym: 'Studio',
  },
  daysPerWeek: 'Tage pro Woche',
  minutes: 'Minuten pro Training',
  limitations: 'Verletzungen oder Grenzen',
  limitationsPlaceholder: 'Schmerzen im linken Knie',
  advice: 'Hör bei Schmerzen auf und hol ärztlichen Rat.',
  progress: '{{done}} von {{total}} Sätzen diese Woche',
  day: 'Tag {{number}}',
  set: '{{name}}, Satz {{number}}',
  rest: 'Pause {{time}}',
  restTimer: 'Pausentimer',
  skip: 'Überspringen',
  restart: 'Neue Woche beginnen',
};
