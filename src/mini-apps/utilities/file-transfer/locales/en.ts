export const en = {
  direction: 'Direction',
  send: 'Send',
  receive: 'Receive',
  introTitle: 'Send a file nearby',
  introMessage:
    'Straight from your phone to another device. Nothing is uploaded.',
  choose: 'Choose a file',
  change: 'Change',
  sendBy: 'Send by',
  receiveBy: 'Receive by',
  preparing: 'Preparing',
  sending: 'Sending',
  receiving: 'Receiving',
  stop: 'Stop sharing',
  checksum: 'Checksum (SHA-256)',
  tooLarge: 'Only for files up to {{size}}',
  receiveWifiHint:
    'For a Wi-Fi link, scan its code and open it in your browser.',
  methods: { wifi: 'Wi-Fi link', bluetooth: 'Bluetooth', qr: 'QR codes' },
  hints: {
    wifi: 'Fastest. For any browser on your Wi-Fi',
    bluetooth: 'Encrypted, between two Sundry phones',
    qr: 'Screen to camera, for small files',
  },
  sent: {
    title: 'Sent',
    message: 'The other phone has checked that the file is intact.',
  },
  received: {
    title: 'Received',
    message:
      "The file is intact. Share it now to save it, as Sundry doesn't keep it.",
  },
  wifi: {
    code: 'QR code of the link',
    instructions:
      'Scan this on a device in the same Wi-Fi, and keep this screen open.',
    expiry_one: 'Expires within a minute',
    expiry_other: 'Expires in {{count}} minutes',
    downloads_one: 'Downloaded once',
    downloads_other: 'Downloaded {{count}} times',
    unencrypted: "The link isn't encrypted, so use a Wi-Fi that you trust.",
  },
  bluetooth: {
    searching: 'Looking for the other phone',
    waiting: 'Waiting for the other phone',
    sendHint: 'There, open File Transfer and choose Receive, then Bluetooth.',
    receiveHint:
      'There, choose a file in File Transfer and send it by Bluetooth.',
    compareTitle: 'Compare the codes',
    compareMessage: 'Continue only if the other phone shows the same code.',
    match: 'They match',
    mismatch: "They're different",
    stayClose: 'Keep both phones close, with this screen open.',
  },
  qr: {
    code: 'Changing QR code',
    frame: 'Code {{index}} of {{total}}',
    sendHint:
      'On the other phone choose Receive, then QR codes. They repeat until you stop.',
    receiveHint: "Hold the camera on the other phone's screen.",
  },
  errors: {
    no_wifi: {
      title: 'Not on Wi-Fi',
      message:
        "Join the same Wi-Fi as the other device. It doesn't need internet.",
    },
    link_expired: {
      title: 'The link has expired',
      message: 'Try again to get a new one.',
    },
    bluetooth_off: {
      title: 'Bluetooth is off',
      message: 'Turn it on and try again.',
    },
    bluetooth_unsupported: {
      title: "Bluetooth isn't available",
      message:
        "This phone can't use Bluetooth for this. Use a Wi-Fi link instead.",
    },
    link_lost: {
      title: 'Connection lost',
      message: 'The other phone cancelled or is out of range.',
    },
    corrupt: {
      title: "The file didn't arrive intact",
      message: 'Nothing was kept. Send it again.',
    },
  },
};
