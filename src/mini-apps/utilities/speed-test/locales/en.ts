export const en = {
  mbps: 'Mbps',
  ping: 'Ping',
  jitter: 'Jitter',
  download: 'Download',
  upload: 'Upload',
  start: 'Start test',
  dataUse: "Measured to Sundry's server. A test uses up to 300 MB.",
  empty: 'Your results will be listed here.',
};
