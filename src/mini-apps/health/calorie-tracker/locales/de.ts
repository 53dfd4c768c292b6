import type { en } from './en';

export const de: typeof en = {
  new: 'Neue Mahlzeit',
  edit: 'Mahlzeit bearbeiten',
  description: 'Was hast du gegessen?',
  descriptionPlaceholder: 'Nudeln mit Tomatensoße und Salat',
  estimate: 'Mit KI schätzen',
  estimating: 'Wird geschätzt …',
  advice: 'Das sind Schätzungen: Korrigiere sie vor dem Speichern.',
  item: 'Posten {{number}}',
  name: 'Lebensmittel',
  nameRequired: 'Benenne diesen Posten.',
  itemsRequired: 'Schätze die Mahlzeit oder füge zuerst einen Posten hinzu.',
  addItem: 'Posten selbst eintragen',
  repeat: 'Mahlzeit wiederholen',
  date: 'Datum',
  goal: 'Tagesziel',
  ofGoal: 'von {{goal}} kcal',
  short: { kcal: 'kcal', protein: 'Eiweiß g', carb: 'KH g', fat: 'Fett g' },
  macros: { protein: 'Eiweiß', carb: 'Kohlenhydrate', fat: 'Fett' },
  empty:
    'Beschreibe eine Mahlzeit oder mach ein Foto und behalte deinen Tag im Blick.',
};
