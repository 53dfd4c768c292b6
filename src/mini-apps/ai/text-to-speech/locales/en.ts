export const en = {
  placeholder: 'Type or paste what you want to hear.',
  play: 'Read aloud',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  voice: 'Voice',
  ratePercent: 'Speed',
  pitchPercent: 'Pitch',
  progress: 'Progress',
  noVoices: 'Your phone has no voice installed. Add one in its settings.',
};
