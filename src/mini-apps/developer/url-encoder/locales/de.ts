import type { en } from './en';

export const de: typeof en = {
  scope: 'Art des Textes',
  scopes: {
    component: 'Ein Wert',
    form: 'Formulardaten',
    url: 'Ganze Adresse',
  },
};
