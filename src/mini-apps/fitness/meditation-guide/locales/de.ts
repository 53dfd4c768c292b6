import type { en } from './en';

export const de: typeof en = {
  timer: 'Stiller Timer',
  end: 'Sitzung beenden',
  minutes: '{{value}} Min.',
  streak: 'Tage in Folge',
  bestStreak: 'Beste Serie',
  today: 'Heute',
  view: 'Ansicht',
  practice: 'Üben',
  history: 'Verlauf',
  empty: 'Noch keine Einträge. Beendete Sitzungen erscheinen hier.',
  guidedTitle: 'Geführt',
  unguidedTitle: 'Atmen und Timer',
  length: 'Dauer',
  endedTitle: 'Deine Sitzung ist zu Ende',
  endedBody: 'Lass dir einen Moment Zeit.',
  phases: { inhale: 'Einatmen', hold: 'Halten', exhale: 'Ausatmen' },
  patterns: {
    even: 'Gleichmäßig, 5–5',
    box: 'Box-Atmung, 4–4–4–4',
    relax: 'Langes Ausatmen, 4–7–8',
  },
  guided: {
    arrive: {
      name: 'Ankommen',
      script:
        'Setz dich bequem hin und schließe die Augen.\nSpüre, wo dein Körper Sitz und Boden berührt.\nNimm die Geräusche um dich wahr, nah und fern.\nAtme einmal langsamer und lass die Schultern sinken.\nGerade gibt es nichts zu erledigen.\nWenn du so weit bist, öffne die Augen.',
    },
    breath: {
      name: 'Dem Atem folgen',
      script:
        'Komm an und lass den Atem sein Tempo finden.\nSuche die Stelle, an der du ihn am deutlichsten spürst.\nFolge einem Atemzug von Anfang bis Ende.\nWenn du abgeschweift bist, komm einfach zurück.\nZähle jedes Ausatmen bis zehn und beginne dann neu.\nLass das Zählen los und atme nur.\nNimm den Raum wieder wahr und öffne die Augen.',
    },
    body: {
      name: 'Körperreise',
      script:
        'Leg dich hin oder lehn dich an und spüre dein Gewicht.\nRichte die Aufmerksamkeit auf Füße und Zehen.\nWandere durch Waden, Knie und Oberschenkel.\nSpüre, wie sich dein Bauch hebt und senkt.\nNimm Rücken und Brust wahr, und was dort eng ist.\nWandere die Arme hinab bis in die Fingerspitzen.\nLockere Kiefer, Augen und Stirn.\nSpüre deinen ganzen Körper auf einmal.\nBewege die Finger und komm langsam zurück.',
    },
    stress: {
      name: 'Stress lösen',
      script:
        'Stell beide Füße auf den Boden und atme ganz aus.\nSpüre, wo der Stress in deinem Körper sitzt.\nGib ihm einen einfachen Namen, etwa Sorge oder Eile.\nAtme sanft ein und etwas länger aus.\nBalle kurz die Fäuste und öffne dann die Hände.\nWähle einen kleinen nächsten Schritt. Der Rest kann warten.\nAtme noch einmal lang aus und mach weiter.',
    },
    focus: {
      name: 'Fokus finden',
      script:
        'Sitz aufrecht und lass den Blick auf einem Punkt ruhen.\nSpüre die Luft, die in deine Nase strömt.\nKommt ein Gedanke, bemerke ihn und kehre zurück.\nJede Rückkehr ist die Übung, kein Fehler.\nBleib fünf ganze Atemzüge dabei.\nDenk an die eine Aufgabe, die jetzt zählt.\nNimm diese Ruhe dorthin mit.',
    },
    kindness: {
      name: 'Freundlichkeit',
      script:
        'Leg eine Hand auf die Brust und spüre ihre Wärme.\nStell dir jemanden vor, den du leicht lieben kannst.\nWünsche still: Mögest du sicher und gelassen sein.\nSchenke dieselben Worte nun dir selbst.\nDenk an jemanden, den du kaum kennst, und wünsche Gutes.\nLass den Wunsch alle um dich erreichen.\nVerweile darin und öffne dann die Augen.',
    },
    gratitude: {
      name: 'Dankbarkeit',
      script:
        'Atme ein paar Mal entspannt.\nErinnere dich an eine Kleinigkeit, die heute gut war.\nWie sah sie aus, wie klang sie, wie fühlte sie sich an?\nDenk an einen Menschen, der dein Leben leichter gemacht hat.\nDanke deinem Körper für etwas, das er für dich tut.\nWähle eines davon und nimm es mit.\nLächle ein wenig und öffne die Augen.',
    },
    sleep: {
      name: 'Zur Ruhe kommen',
      script:
        'Leg dich hin und lass dich vom Bett tragen.\nDer Tag ist vorbei. Was übrig ist, kann warten.\nLass deine Beine schwer und warm werden.\nLass deine Arme schwer und warm werden.\nSinke mit jedem Ausatmen etwas tiefer.\nZähle langsam von zwanzig rückwärts, eine Zahl pro Atemzug.\nWenn du dich verzählst, ist das in Ordnung.\nLass meine Stimme verklingen und ruh dich aus.',
    },
  },
};
