export const en = {
  mode: 'Source',
  modes: { dictate: 'Dictate', file: 'Audio file' },
  transcribe: 'Transcribe',
  splitSentences: 'One sentence per line',
  transcript: 'Transcript',
  placeholder: 'Your words appear here.',
  start: 'Start dictation',
  stop: 'Stop dictation',
  listening: 'Listening…',
  hint: 'Tap to dictate. It uses no credit.',
  failed: 'Dictation stopped. Your text is kept; tap the microphone to go on.',
  unavailable:
    'This phone has no speech recognition. You can still transcribe an audio file.',
};
