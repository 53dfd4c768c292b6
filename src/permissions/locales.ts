import { defineTranslations } from '@/i18n/translations';

const en = {
  bluetooth: {
    title: 'Bluetooth access is off',
    message:
      'Sundry needs Bluetooth to reach the other phone. Allow it in Settings.',
  },
  camera: {
    title: 'Camera access is off',
    message: 'Sundry needs the camera for this. Turn it on in Settings.',
  },
  notifications: {
    title: 'Notifications are off',
    message:
      "Sundry can't remind you until you allow notifications in Settings.",
  },
  microphone: {
    title: 'Microphone access is off',
    message: 'Sundry needs the microphone for this. Turn it on in Settings.',
  },
  speech: {
    title: 'Speech recognition is off',
    message:
      'Sundry needs speech recognition to turn your voice into text. Turn it on in Settings.',
  },
  motion: {
    title: 'Motion access is off',
    message:
      'Sundry needs your motion activity to count steps. Turn it on in Settings.',
  },
  unavailable: "This isn't available on your device",
};

const de: typeof en = {
  bluetooth: {
    title: 'Kein Zugriff auf Bluetooth',
    message:
      'Sundry braucht Bluetooth, um das andere Handy zu erreichen. Erlaube es in den Einstellungen.',
  },
  camera: {
    title: 'Kein Zugriff auf die Kamera',
    message:
      'Sundry braucht dafür die Kamera. Erlaube den Zugriff in den Einstellungen.',
  },
  notifications: {
    title: 'Mitteilungen sind aus',
    message:
      'Sundry kann dich erst erinnern, wenn du Mitteilungen in den Einstellungen erlaubst.',
  },
  microphone: {
    title: 'Kein Zugriff auf das Mikrofon',
    message:
      'Sundry braucht dafür das Mikrofon. Erlaube den Zugriff in den Einstellungen.',
  },
  speech: {
    title: 'Spracherkennung ist aus',
    message:
      'Sundry braucht die Spracherkennung, um Gesprochenes aufzuschreiben. Erlaube sie in den Einstellungen.',
  },
  motion: {
    title: 'Kein Zugriff auf Bewegungsdaten',
    message:
      'Sundry braucht deine Bewegungsdaten, um Schritte zu zählen. Erlaube den Zugriff in den Einstellungen.',
  },
  unavailable: 'Das ist auf deinem Gerät nicht verfügbar',
};

export const { useTranslate } = defineTranslations('permissions', { en, de });
