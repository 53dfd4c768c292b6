import { LEASE_TEXT } from '../fixtures';
import { chooseFile, getButton, getField, getText } from '../helpers';
import { defineScene } from './define-scene';

const EMAIL_COMPOSER = { path: '/apps/email-composer', account: 'free' };

function generateEmail(
  instructions: string,
  expectedText: RegExp,
): Parameters<typeof defineScene>[1]['prepare'] {
  return async page => {
    await getField(page, 'What should it say?').fill(instructions);
    await getButton(page, 'Generate').click();
    await getText(page, expectedText).waitFor();
  };
}

defineScene('email-composer-form', EMAIL_COMPOSER);
defineScene('email-composer-offline', {
  ...EMAIL_COMPOSER,
  network: 'offline',
});
defineScene('email-composer-working', {
  ...EMAIL_COMPOSER,
  prepare: generateEmail('The tap drips. #slow', /Hi,/),
});
defineScene('email-composer-failed', {
  ...EMAIL_COMPOSER,
  prepare: generateEmail('#fail', /No credit was used/),
});
defineScene('email-composer-result', {
  ...EMAIL_COMPOSER,
  prepare: generateEmail(
    'The kitchen tap has been dripping for a week. Ask for a repair before Friday.',
    /Regenerate/,
  ),
});
defineScene('contract-analyzer-form', {
  path: '/apps/contract-analyzer',
  account: 'pro',
});
defineScene('contract-analyzer-result', {
  path: '/apps/contract-analyzer',
  account: 'pro',
  async prepare(page) {
    await getButton(page, /Attach/).click();
    await chooseFile(
      page,
      getButton(page, 'Choose a file'),
      'lease.txt',
      LEASE_TEXT,
    );
    await getButton(page, 'Generate').click();
    await getText(page, 'High risk').waitFor();
  },
});
