export const en = {
  mood: 'How do you feel?',
  text: 'Entry',
  placeholder: "What's on your mind?",
  getInsight: 'Get an AI insight',
  reflecting: 'Reflecting…',
  insight: 'Insight',
  advice: 'If you are struggling, talk to a doctor or therapist.',
  privacy:
    'Saved as you type. This entry leaves your phone only if you ask for an insight.',
  help: "It sounds like things are very hard right now. You don't have to face this alone: a helpline is free and confidential. If you are in danger, call your emergency number.",
  findHelp: 'Find a helpline',
  averageMood: 'Average mood this month',
  outOfFive: '{{value}} of 5',
  empty: 'Note your mood and a few lines, and see how your days add up.',
};
