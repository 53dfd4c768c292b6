import { defineTranslations } from '@/i18n/translations';

const en = {
  title: 'Choose your plan',
  unlock: 'Unlock {{name}}',
  quotaTitle: "You've used all your AI credits",
  quotaMessage:
    'Your {{limit}} credits come back on {{date}}. A bigger plan has more.',
  trialOffer: 'Sign in to try Pro free for 7 days.',
  trialRunning: 'Your Pro trial ends on {{date}}.',
  trialEnded: 'Your trial ended on {{date}}.',
  startTrial: 'Sign in and try Pro free',
  current: 'Current',
  includesTool: 'Includes this tool',
  tools: '{{count}} tools',
  allTools: 'All {{count}} tools',
  credits: '{{count}} AI credits',
  unlimited: 'Unlimited AI · family of {{count}}',
  exportData: 'Export my data',
};

const de: typeof en = {
  title: 'Wähle deinen Tarif',
  unlock: '{{name}} freischalten',
  quotaTitle: 'Deine KI-Credits sind aufgebraucht',
  quotaMessage:
    'Deine {{limit}} Credits kommen am {{date}} zurück. Ein größerer Tarif hat mehr.',
  trialOffer: 'Melde dich an und teste Pro 7 Tage gratis.',
  trialRunning: 'Dein Pro-Test endet am {{date}}.',
  trialEnded: 'Dein Test endete am {{date}}.',
  startTrial: 'Anmelden und Pro testen',
  current: 'Aktuell',
  includesTool: 'Enthält dieses Tool',
  tools: '{{count}} Tools',
  allTools: 'Alle {{count}} Tools',
  credits: '{{count}} KI-Credits',
  unlimited: 'Unbegrenzte KI · Familie mit {{count}}',
  exportData: 'Meine Daten exportieren',
};

export const { useTranslate } = defineTranslations('paywall', { en, de });
