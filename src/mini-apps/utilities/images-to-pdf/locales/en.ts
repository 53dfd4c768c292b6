export const en = {
  introTitle: 'Turn pictures into a PDF',
  introMessage: 'Each picture becomes a page.',
  camera: 'Camera',
  photos: 'Photos',
  files: 'Files',
  order: 'Order',
  pageSize: 'Page size',
  pageSizes: { a4: 'A4', letter: 'Letter', fit: 'Fit picture' },
  orientation: 'Orientation',
  orientations: {
    auto: 'Automatic',
    portrait: 'Portrait',
    landscape: 'Landscape',
  },
  create: 'Create PDF',
  fileName: 'Pictures {{date}}',
  done: '{{pages}} in one PDF',
  unreadable:
    "“{{name}}” is damaged or isn't a JPEG or PNG. Remove it and try again.",
};
