export const en = {
  add: 'Add {{amount}} ml',
  ofGoal: 'of {{goal}}',
  goal: 'Daily goal',
  water: 'water',
  empty: 'No entries yet. Tap an amount when you drink.',
};
