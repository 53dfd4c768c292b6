import { defineTranslations } from '@/i18n/translations';

const en = {
  headline: 'Many small tools.\nOne app.',
  introduction:
    'Sign in with a code and try Pro free for 7 days. No password, no card.',
  expiredIntroduction:
    'Your session has expired. Sign in again to carry on where you were.',
  email: 'Email',
  emailPlaceholder: 'you@example.com',
  emailInvalid: 'Enter an email address such as you@example.com.',
  sendCode: 'Send code',
  continueAsGuest: 'Continue as guest',
  notNow: 'Not now',
  codeTitle: 'Check your email',
  codeSent: 'We sent a 6-digit code to',
  code: 'Code',
  checking: 'Checking…',
  resend: 'Resend code',
  resendIn: 'Resend code in {{time}}',
  resent: 'A new code is on its way',
  incorrect_one: "That code isn't right. 1 attempt left.",
  incorrect_other: "That code isn't right. {{count}} attempts left.",
  code_locked: 'Too many wrong attempts. Ask for a new code.',
  code_expired: 'That code has expired. Ask for a new one.',
};

const de: typeof en = {
  headline: 'Viele kleine Tools.\nEine App.',
  introduction:
    'Melde dich mit einem Code an und teste Pro 7 Tage gratis. Ohne Passwort, ohne Karte.',
  expiredIntroduction:
    'Deine Sitzung ist abgelaufen. Melde dich erneut an und mach dort weiter, wo du warst.',
  email: 'E-Mail',
  emailPlaceholder: 'du@example.com',
  emailInvalid: 'Gib eine E-Mail-Adresse wie du@example.com ein.',
  sendCode: 'Code senden',
  continueAsGuest: 'Als Gast fortfahren',
  notNow: 'Nicht jetzt',
  codeTitle: 'Sieh in dein Postfach',
  codeSent: 'Wir haben einen 6-stelligen Code gesendet an',
  code: 'Code',
  checking: 'Wird geprüft …',
  resend: 'Code erneut senden',
  resendIn: 'Erneut senden in {{time}}',
  resent: 'Ein neuer Code ist unterwegs',
  incorrect_one: 'Der Code stimmt nicht. Noch 1 Versuch.',
  incorrect_other: 'Der Code stimmt nicht. Noch {{count}} Versuche.',
  code_locked: 'Zu viele Fehlversuche. Fordere einen neuen Code an.',
  code_expired: 'Der Code ist abgelaufen. Fordere einen neuen an.',
};

export const { useTranslate } = defineTranslations('sign-in', { en, de });
