import type { Page } from '@playwright/test';
import { getButton, getField } from './helpers';

/** Starts on the Account screen. */
export async function sendInvite(page: Page, email: string): Promise<void> {
  await getButton(page, /^Invite by email/).click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send invite').click();
}
