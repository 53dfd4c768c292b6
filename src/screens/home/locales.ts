import { defineTranslations } from '@/i18n/translations';

const en = {
  openMenu: 'Open menu',
  search: 'Search {{count}} tools and your data',
  categories: 'Categories',
  favorites: 'Favorites',
  favoritesHint: 'Touch and hold a tool to keep it here.',
  addedFavorite: 'Added to Favorites',
  removedFavorite: 'Removed from Favorites',
  otherTools: 'Other tools',
  moveUp: 'Move {{name}} up',
  moveDown: 'Move {{name}} down',
  addNamed: 'Add {{name}}',
  removeNamed: 'Remove {{name}}',
  tools: 'Tools',
  yourData: 'Your data',
  history: 'History',
  account: 'Account and family',
  plans: 'Plans',
  seePlans: 'See plans',
  familyInvite: "You're invited to share Premium with a family.",
  viewInvite: 'View invite',
  guestHint: 'Sign in for AI tools and sync.',
  creditsUsed: '{{used}} of {{limit}} AI credits used',
  creditsUnlimited: 'Unlimited AI credits',
  trialEnding_one:
    'Your Pro trial ends within a day. Your data stays yours on every plan.',
  trialEnding_other:
    'Your Pro trial ends in {{count}} days. Your data stays yours on every plan.',
};

const de: typeof en = {
  openMenu: 'Menü öffnen',
  search: '{{count}} Tools und deine Daten',
  categories: 'Kategorien',
  favorites: 'Favoriten',
  favoritesHint: 'Halte ein Tool gedrückt, um es hier abzulegen.',
  addedFavorite: 'Zu Favoriten hinzugefügt',
  removedFavorite: 'Aus Favoriten entfernt',
  otherTools: 'Weitere Tools',
  moveUp: '{{name}} nach oben',
  moveDown: '{{name}} nach unten',
  addNamed: '{{name}} hinzufügen',
  removeNamed: '{{name}} entfernen',
  tools: 'Tools',
  yourData: 'Deine Daten',
  history: 'Verlauf',
  account: 'Konto und Familie',
  plans: 'Tarife',
  seePlans: 'Tarife ansehen',
  familyInvite: 'Du bist eingeladen, Premium mit einer Familie zu teilen.',
  viewInvite: 'Einladung ansehen',
  guestHint: 'Melde dich für KI-Tools und Sync an.',
  creditsUsed: '{{used}} von {{limit}} KI-Credits verbraucht',
  creditsUnlimited: 'Unbegrenzte KI-Credits',
  trialEnding_one:
    'Dein Pro-Test endet innerhalb eines Tages. Deine Daten bleiben in jedem Tarif deine.',
  trialEnding_other:
    'Dein Pro-Test endet in {{count}} Tagen. Deine Daten bleiben in jedem Tarif deine.',
};

export const { useTranslate } = defineTranslations('home', { en, de });
