import type { Page } from '@playwright/test';
import type { FakeOutcome } from '../../dev/stand-ins/fake-billing';
import { createEmail, getButton, getText, openApp } from '../helpers';
import { sendInvite } from '../family-helpers';
import { defineScene } from './define-scene';

const LOCKED_TOOL = { path: '/apps/contract-analyzer', account: 'free' };
const FULL_FAMILY = { path: '/account', account: 'premium-family-full' };

async function attemptPurchase(
  page: Page,
  outcome: FakeOutcome,
): Promise<void> {
  await page.evaluate(
    value => void (window.previewServices.billing.outcome = value),
    outcome,
  );
  await getButton(page, 'Continue with Pro').click();
  await getButton(page, /^Subscribe for/).click();
}

defineScene('plans-paywall', LOCKED_TOOL);
defineScene('plans-paywall-guest', { path: '/plans' });
defineScene('plans-paywall-trial', { path: '/plans', account: 'trial' });
defineScene('plans-paywall-offline', { ...LOCKED_TOOL, network: 'offline' });
defineScene('plans-payment-sheet', {
  path: '/plans',
  account: 'trial',
  prepare: page => getButton(page, 'Continue with Pro').click(),
});
for (const outcome of ['cancel', 'failure', 'pending'] as const) {
  defineScene(`plans-purchase-${outcome}`, {
    ...LOCKED_TOOL,
    prepare: page => attemptPurchase(page, outcome),
  });
}

defineScene('plans-account-guest', { path: '/account' });
defineScene('plans-account-trial', { path: '/account', account: 'trial' });
defineScene('plans-account-family', FULL_FAMILY);
defineScene('plans-account-family-full', {
  ...FULL_FAMILY,
  async prepare(page) {
    await sendInvite(page, 'kim@sundry.test');
    await getText(page, 'Family is full').waitFor();
  },
});
defineScene('plans-account-invite-sent', {
  path: '/account',
  account: 'premium',
  prepare: page => sendInvite(page, 'sam@sundry.test'),
});
defineScene('plans-account-invite-received', {
  path: '/account',
  account: 'premium',
  async prepare(page) {
    const email = createEmail();
    await sendInvite(page, email);
    await getText(page, 'Invite sent').waitFor();
    await openApp(page, '/account', { account: 'starter', email });
    await getButton(page, 'Join').waitFor();
  },
});
defineScene('plans-account-delete', {
  ...FULL_FAMILY,
  prepare: page => getButton(page, 'Delete account').click(),
});
