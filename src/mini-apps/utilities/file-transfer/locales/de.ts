import type { en } from './en';

export const de: typeof en = {
  direction: 'Richtung',
  send: 'Senden',
  receive: 'Empfangen',
  introTitle: 'Eine Datei in der Nähe senden',
  introMessage:
    'Direkt von deinem Handy zu einem anderen Gerät. Nichts wird hochgeladen.',
  choose: 'Datei auswählen',
  change: 'Ändern',
  sendBy: 'Senden per',
  receiveBy: 'Empfangen per',
  preparing: 'Wird vorbereitet',
  sending: 'Wird gesendet',
  receiving: 'Wird empfangen',
  stop: 'Freigabe beenden',
  checksum: 'Prüfsumme (SHA-256)',
  tooLarge: 'Nur für Dateien bis {{size}}',
  receiveWifiHint:
    'Scanne bei einem WLAN-Link seinen Code und öffne ihn im Browser.',
  methods: { wifi: 'WLAN-Link', bluetooth: 'Bluetooth', qr: 'QR-Codes' },
  hints: {
    wifi: 'Am schnellsten. Für jeden Browser in deinem WLAN',
    bluetooth: 'Verschlüsselt, zwischen zwei Handys mit Sundry',
    qr: 'Vom Bildschirm zur Kamera, für kleine Dateien',
  },
  sent: {
    title: 'Gesendet',
    message: 'Das andere Handy hat geprüft, dass die Datei vollständig ist.',
  },
  received: {
    title: 'Empfangen',
    message:
      'Die Datei ist vollständig. Teile sie jetzt, um sie zu sichern, denn Sundry behält sie nicht.',
  },
  wifi: {
    code: 'QR-Code des Links',
    instructions:
      'Scanne das mit einem Gerät im selben WLAN und lass diesen Bildschirm offen.',
    expiry_one: 'Läuft in einer Minute ab',
    expiry_other: 'Läuft in {{count}} Minuten ab',
    downloads_one: 'Einmal heruntergeladen',
    downloads_other: '{{count}}-mal heruntergeladen',
    unencrypted:
      'Der Link ist nicht verschlüsselt. Nutze ein WLAN, dem du vertraust.',
  },
  bluetooth: {
    searching: 'Das andere Handy wird gesucht',
    waiting: 'Warten auf das andere Handy',
    sendHint:
      'Öffne dort „Dateien senden“ und wähle Empfangen, dann Bluetooth.',
    receiveHint:
      'Wähle dort in „Dateien senden“ eine Datei und sende sie per Bluetooth.',
    compareTitle: 'Vergleiche die Codes',
    compareMessage:
      'Fahre nur fort, wenn das andere Handy denselben Code zeigt.',
    match: 'Sie stimmen überein',
    mismatch: 'Sie sind verschieden',
    stayClose:
      'Halte beide Handys nah beieinander und diesen Bildschirm offen.',
  },
  qr: {
    code: 'Wechselnder QR-Code',
    frame: 'Code {{index}} von {{total}}',
    sendHint:
      'Wähle auf dem anderen Handy Empfangen, dann QR-Codes. Sie wiederholen sich, bis du stoppst.',
    receiveHint: 'Halte die Kamera auf den Bildschirm des anderen Handys.',
  },
  errors: {
    no_wifi: {
      title: 'Kein WLAN',
      message:
        'Verbinde dich mit demselben WLAN wie das andere Gerät. Internet ist nicht nötig.',
    },
    link_expired: {
      title: 'Der Link ist abgelaufen',
      message: 'Versuche es erneut, um einen neuen zu erhalten.',
    },
    bluetooth_off: {
      title: 'Bluetooth ist aus',
      message: 'Schalte es ein und versuche es erneut.',
    },
    bluetooth_unsupported: {
      title: 'Bluetooth ist nicht verfügbar',
      message:
        'Dieses Handy kann Bluetooth dafür nicht nutzen. Nimm stattdessen einen WLAN-Link.',
    },
    link_lost: {
      title: 'Verbindung verloren',
      message: 'Das andere Handy hat abgebrochen oder ist außer Reichweite.',
    },
    corrupt: {
      title: 'Die Datei kam nicht vollständig an',
      message: 'Nichts wurde gespeichert. Sende sie noch einmal.',
    },
  },
};
