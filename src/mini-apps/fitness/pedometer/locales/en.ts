export const en = {
  startTitle: 'Count your steps',
  startMessage:
    'Your phone counts them even while Sundry is closed. They stay on this phone.',
  start: 'Start counting',
  ofGoal: 'of {{goal}} steps',
  steps: 'steps',
  distance: 'Distance',
  goalsMet: 'Goals met',
  goal: 'Daily goal',
  history: 'History',
};
