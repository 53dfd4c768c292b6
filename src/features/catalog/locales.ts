import { defineTranslations } from '@/i18n/translations';

const en = {
  addFavorite: 'Add to Favorites',
  removeFavorite: 'Remove from Favorites',
  lockedName: '{{name}}, locked',
  guest: 'Guest',
  trial_one: 'Trial · 1 day',
  trial_other: 'Trial · {{count}} days',
  plans: { free: 'Free', starter: 'Starter', pro: 'Pro', premium: 'Premium' },
  categories: {
    ai: 'AI',
    creative: 'Creative',
    developer: 'Developer',
    finance: 'Finance',
    fitness: 'Fitness',
    health: 'Health',
    learning: 'Learning',
    media: 'Media',
    productivity: 'Productivity',
    security: 'Security',
    sensors: 'Sensors',
    travel: 'Travel',
    utilities: 'Utilities',
  },
};

const de: typeof en = {
  addFavorite: 'Zu Favoriten hinzufügen',
  removeFavorite: 'Aus Favoriten entfernen',
  lockedName: '{{name}}, gesperrt',
  guest: 'Gast',
  trial_one: 'Test · 1 Tag',
  trial_other: 'Test · {{count}} Tage',
  plans: { free: 'Free', starter: 'Starter', pro: 'Pro', premium: 'Premium' },
  categories: {
    ai: 'KI',
    creative: 'Kreativ',
    developer: 'Entwicklung',
    finance: 'Finanzen',
    fitness: 'Fitness',
    health: 'Gesundheit',
    learning: 'Lernen',
    media: 'Medien',
    productivity: 'Produktivität',
    security: 'Sicherheit',
    sensors: 'Sensoren',
    travel: 'Reisen',
    utilities: 'Werkzeuge',
  },
};

export const { useTranslate: useCatalogTranslate } = defineTranslations(
  'catalog',
  { en, de },
);
