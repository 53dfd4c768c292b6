export const en = {
  scope: 'Kind of text',
  scopes: { component: 'One value', form: 'Form data', url: 'Whole address' },
};
