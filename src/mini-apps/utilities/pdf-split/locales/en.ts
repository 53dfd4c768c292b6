export const en = {
  introTitle: 'Take pages out of a PDF',
  introMessage: 'Pick ranges, equal parts or single pages.',
  mode: 'Split by',
  modes: { ranges: 'Ranges', every: 'Equal parts', single: 'Single pages' },
  pages: 'Pages',
  combine: 'Put them in one PDF',
  partSize: 'Pages per file',
  preview: 'You get',
  fileCount_one: '1 file',
  fileCount_other: '{{count}} files',
  part_one: 'Page {{label}}',
  part_other: 'Pages {{label}}',
  more: 'and {{remaining}} more',
  split: 'Split',
  done_one: 'Your PDF is ready',
  done_other: '{{count}} PDFs are ready',
  errors: {
    invalidRange: 'Enter pages such as 1, 3-4, 8-',
    pageOutOfRange: 'This PDF has pages 1 to {{pageCount}}.',
    tooManyParts:
      'That would be more than {{maxCount}} files. Choose larger parts.',
  },
};
