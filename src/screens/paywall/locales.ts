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
  tools_one: '1 tool',
  tools_other: '{{count}} tools',
  allTools: 'All {{count}} tools',
  credits: '{{count}} AI credits',
  unlimited: 'Unlimited AI · family of {{count}}',
  exportData: 'Export my data',
  trial: 'Trial',
  perMonth: 'a month',
  restore: 'Restore',
  continueWith: 'Continue with {{plan}}',
  renewalNote: 'Renews monthly. Cancel any time.',
  terms: 'Terms',
  privacy: 'Privacy',
  paymentTitle: 'Confirm your plan',
  monthlySubscription: 'Monthly subscription',
  account: 'For your account',
  paymentTerms:
    'Your store account is charged {{price}} each month until you cancel. Cancel in the store at least 24 hours before a renewal.',
  subscribe: 'Subscribe for {{price}} a month',
  purchased: 'Your new plan is active',
  restored: 'Your plan is restored',
  features: {
    moreTools: '{{names}} and {{count}} more',
    family: 'Share with up to {{count}} family members',
    credits: '{{count}} AI credits every month',
    unlimitedCredits: 'Unlimited AI credits',
    lowerPlan: 'Everything in {{plan}}',
  },
  warnings: {
    excludesTool: "This plan doesn't include {{name}}.",
    otherStore:
      "You already subscribe through another store. Cancel there, or you'll pay twice.",
    trial: 'Billing starts today, although your trial is still running.',
    sharedPlan: 'You already have Premium through your family.',
    endsSharing: "Without Premium, you can't share your plan with a family.",
  },
  status: {
    scheduled: 'Your plan changes at the next renewal.',
    cancelled: "Purchase cancelled. You weren't charged.",
    pending:
      'Your payment is waiting for approval. Your plan starts as soon as the store confirms it.',
    failed:
      "The purchase didn't go through. Check your payment method in the store and try again.",
    unconfirmed:
      "Your payment went through, but we couldn't activate your plan yet. Sundry tries again each time you open it.",
    otherAccount:
      'This subscription belongs to another Sundry account. Sign in with that one to use it.',
    refused:
      "We couldn't verify an active subscription. If you were charged, ask the store for a refund.",
    nothingToRestore: 'Your store account has no Sundry subscription.',
    storeUnavailable: "The store can't be reached right now.",
  },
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
  tools_one: '1 Tool',
  tools_other: '{{count}} Tools',
  allTools: 'Alle {{count}} Tools',
  credits: '{{count}} KI-Credits',
  unlimited: 'Unbegrenzte KI · Familie mit {{count}}',
  exportData: 'Meine Daten exportieren',
  trial: 'Test',
  perMonth: 'im Monat',
  restore: 'Wiederherstellen',
  continueWith: 'Weiter mit {{plan}}',
  renewalNote: 'Monatlich, jederzeit kündbar.',
  terms: 'AGB',
  privacy: 'Datenschutz',
  paymentTitle: 'Tarif bestätigen',
  monthlySubscription: 'Monatsabo',
  account: 'Für dein Konto',
  paymentTerms:
    'Dein Store-Konto wird jeden Monat mit {{price}} belastet, bis du kündigst. Kündige im Store mindestens 24 Stunden vor der Verlängerung.',
  subscribe: 'Für {{price}} im Monat abonnieren',
  purchased: 'Dein neuer Tarif ist aktiv',
  restored: 'Dein Tarif ist wiederhergestellt',
  features: {
    moreTools: '{{names}} und {{count}} mehr',
    family: 'Mit bis zu {{count}} Familienmitgliedern teilen',
    credits: 'Jeden Monat {{count}} KI-Credits',
    unlimitedCredits: 'Unbegrenzte KI-Credits',
    lowerPlan: 'Alles aus {{plan}}',
  },
  warnings: {
    excludesTool: '{{name}} ist in diesem Tarif nicht enthalten.',
    otherStore:
      'Du hast schon ein Abo in einem anderen Store. Kündige dort, sonst zahlst du doppelt.',
    trial: 'Die Abrechnung beginnt heute, obwohl dein Test noch läuft.',
    sharedPlan: 'Du hast Premium schon über deine Familie.',
    endsSharing:
      'Ohne Premium kannst du deinen Tarif nicht mit einer Familie teilen.',
  },
  status: {
    scheduled: 'Dein Tarif wechselt mit der nächsten Verlängerung.',
    cancelled: 'Kauf abgebrochen. Es wurde nichts abgebucht.',
    pending:
      'Deine Zahlung wartet auf Freigabe. Dein Tarif startet, sobald der Store sie bestätigt.',
    failed:
      'Der Kauf hat nicht geklappt. Prüfe deine Zahlungsart im Store und versuche es erneut.',
    unconfirmed:
      'Deine Zahlung ist erfolgt, aber dein Tarif ist noch nicht aktiv. Sundry versucht es bei jedem Öffnen erneut.',
    otherAccount:
      'Dieses Abo gehört zu einem anderen Sundry-Konto. Melde dich damit an, um es zu nutzen.',
    refused:
      'Wir konnten kein aktives Abo bestätigen. Falls abgebucht wurde, bitte den Store um eine Erstattung.',
    nothingToRestore: 'Dein Store-Konto hat kein Sundry-Abo.',
    storeUnavailable: 'Der Store ist gerade nicht erreichbar.',
  },
};

export const { useTranslate } = defineTranslations('paywall', { en, de });
