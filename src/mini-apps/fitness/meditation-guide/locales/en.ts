export const en = {
  timer: 'Silent timer',
  end: 'End session',
  minutes: '{{value}} min',
  streak: 'Day streak',
  bestStreak: 'Best streak',
  today: 'Today',
  view: 'View',
  practice: 'Practice',
  history: 'History',
  empty: 'No entries yet. Finished sessions appear here.',
  guidedTitle: 'Guided',
  unguidedTitle: 'Breathing and timer',
  length: 'Length',
  endedTitle: 'Your session has ended',
  endedBody: 'Take a moment before you move on.',
  phases: { inhale: 'Breathe in', hold: 'Hold', exhale: 'Breathe out' },
  patterns: {
    even: 'Even breathing, 5–5',
    box: 'Box breathing, 4–4–4–4',
    relax: 'Long exhale, 4–7–8',
  },
  guided: {
    arrive: {
      name: 'Arrive',
      script:
        'Sit comfortably, and let your eyes close.\nFeel where your body meets the seat and the floor.\nNotice the sounds around you, near and far.\nTake one slower breath, and let your shoulders drop.\nThere is nothing to finish right now.\nWhen you are ready, open your eyes.',
    },
    breath: {
      name: 'Follow the breath',
      script:
        'Settle in, and let your breath find its own pace.\nFind the spot where you feel it most clearly.\nFollow one breath from its beginning to its end.\nIf your mind has wandered, simply come back.\nCount each breath out, up to ten, then begin again.\nLet go of the counting, and just breathe.\nWiden your attention to the room, and open your eyes.',
    },
    body: {
      name: 'Body scan',
      script:
        'Lie down or lean back, and feel your weight.\nBring your attention to your feet and toes.\nMove up through your calves, knees and thighs.\nFeel your belly rise and fall.\nNotice your back and chest, and anything that is tight.\nTravel down your arms to your fingertips.\nSoften your jaw, your eyes and your forehead.\nFeel your whole body at once.\nMove your fingers, and come back slowly.',
    },
    stress: {
      name: 'Ease stress',
      script:
        'Put both feet on the floor, and breathe out fully.\nNotice where the stress sits in your body.\nGive it a plain name, such as worry or hurry.\nBreathe in gently, and breathe out for a little longer.\nMake fists for a moment, then let your hands open.\nChoose one small next step. The rest can wait.\nTake a last long breath, and carry on.',
    },
    focus: {
      name: 'Find focus',
      script:
        'Sit upright, and rest your gaze on one point.\nFeel the air as it enters your nose.\nWhen a thought arrives, note it, and return.\nEach return is the practice, not a failure.\nStay for five whole breaths.\nThink of the one task that matters next.\nTake this steadiness to it now.',
    },
    kindness: {
      name: 'Kindness',
      script:
        'Rest a hand on your chest, and feel its warmth.\nPicture someone who is easy to love.\nWish them silently: may you be safe, may you be at ease.\nNow offer the same words to yourself.\nThink of someone you hardly know, and wish them well.\nLet the wish reach everyone around you.\nRest in that feeling, then open your eyes.',
    },
    gratitude: {
      name: 'Gratitude',
      script:
        'Take a few easy breaths.\nRecall one small thing that went well today.\nRemember how it looked, sounded and felt.\nThink of a person who has made your life easier.\nThank your body for one thing that it does for you.\nChoose one of these to carry with you.\nSmile a little, and open your eyes.',
    },
    sleep: {
      name: 'Wind down',
      script:
        'Lie down, and let the bed hold you.\nThe day is over. Whatever is left can wait.\nLet your legs grow heavy and warm.\nLet your arms grow heavy and warm.\nWith each breath out, sink a little deeper.\nCount slowly down from twenty, one number a breath.\nIf you lose count, that is fine.\nLet my voice fade, and rest.',
    },
  },
};
