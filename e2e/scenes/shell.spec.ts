import { createEmail, getButton, getField, getText } from '../helpers';
import { defineScene } from './define-scene';

defineScene('shell-sign-in', { path: '/', account: '' });
defineScene('shell-code-wrong', {
  path: '/',
  account: '',
  async prepare(page) {
    await getField(page, 'Email').fill(createEmail());
    await getButton(page, 'Send code').click();
    await getField(page, 'Code').fill('482917');
    await getText(page, /attempts left/).waitFor();
  },
});
defineScene('shell-home-guest', { path: '/' });
defineScene('shell-home-trial', {
  path: '/',
  account: 'trial',
  data: 'sample',
});
defineScene('shell-drawer', {
  path: '/',
  account: 'trial',
  prepare: page => getButton(page, 'Open menu').click(),
});
defineScene('shell-search', {
  path: '/',
  data: 'sample',
  prepare: page => page.getByRole('textbox').fill('tra'),
});
defineScene('shell-favorites', {
  path: '/',
  data: 'sample',
  prepare: page => getButton(page, 'Edit').click(),
});
defineScene('shell-today', { path: '/today', account: 'pro', data: 'sample' });
defineScene('shell-today-empty', { path: '/today' });
defineScene('shell-history-empty', { path: '/history' });
defineScene('shell-settings', { path: '/settings' });
