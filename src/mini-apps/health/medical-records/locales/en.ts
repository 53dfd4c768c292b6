export const en = {
  new: 'New record',
  edit: 'Edit record',
  title: 'Title',
  titlePlaceholder: 'Blood test',
  titleRequired: 'Give the record a title.',
  fileRequired: 'Add a PDF or a photo.',
  date: 'Date',
  search: 'Search records',
  encrypted: 'It is stored encrypted, on this phone only.',
  deleteMessage: "The record and its file are deleted. This can't be undone.",
  empty: 'Keep lab results, letters and prescriptions in one encrypted place.',
};
