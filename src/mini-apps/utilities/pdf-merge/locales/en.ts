export const en = {
  introTitle: 'Combine PDFs into one',
  introMessage: 'Bookmarks, links and filled-in forms are kept.',
  choose: 'Choose PDFs',
  add: 'Add PDFs',
  order: 'Order',
  needsSecond: 'Add at least one more PDF.',
  merge: 'Merge',
  fileName: '{{name}} (merged)',
  done: '{{pages}} in one PDF',
};
