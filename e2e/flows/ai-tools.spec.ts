import { readFileSync } from 'node:fs';
import { AI_TOOL_SCRIPTS, generateResult } from '../ai-tools';
import {
  expect,
  getButton,
  getField,
  getText,
  openApp,
  test,
} from '../helpers';

async function openResult(page, id) {
  await openApp(page, `/apps/${id}`, { account: 'pro' });
  await generateResult(page, id);
}

async function downloadBytes(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return readFileSync(await download.path());
}

for (const [id, { expectedText }] of Object.entries(AI_TOOL_SCRIPTS)) {
  test(`${id} runs from form to result`, async ({ page }) => {
    await openResult(page, id);
    await expect(getText(page, expectedText)).toBeVisible();
  });
}

test('an edited résumé is exported as DOCX', async ({ page }) => {
  await openResult(page, 'resume-builder');
  await getButton(page, /Led the checkout/).click();
  await getField(page, 'Text').fill('Led 東京');
  await getButton(page, 'Done').click();
  const request = page.waitForRequest('**/documents');
  expect((await downloadBytes(page, 'DOCX')).toString('latin1')).toContain(
    'word/document.xml',
  );
  expect((await request).postData()).toContain('Led 東京');
});

test('History keeps its own copy of a deck', async ({ page }) => {
  await openResult(page, 'presentation-maker');
  await getButton(page, 'Save').click();
  await getButton(page, 'Saved').waitFor();
  await page.goto('/history?network=offline');
  await getButton(page, /The four-day week/).click();
  expect((await downloadBytes(page, 'Share')).toString('latin1')).toContain(
    'ppt/slides/slide8.xml',
  );
});

test('a composition plays', async ({ page }) => {
  await openResult(page, 'music-composer');
  await getButton(page, 'Play').click();
  await expect(getText(page, '90 BPM · 0:01')).toBeVisible();
});

test('ticked sets are kept in History', async ({ page }) => {
  await openResult(page, 'workout-planner');
  await page.getByRole('checkbox', { name: 'Squat, set 1' }).click();
  await getText(page, 'Rest 0:59').waitFor();
  await page.goto('/history');
  await getButton(page, /Sample week/).click();
  await expect(getText(page, '1 of 27 sets')).toBeVisible();
});

test('Text to Speech reads sentence by sentence', async ({ page }) => {
  await openApp(page, '/apps/text-to-speech', { account: 'starter' });
  await getField(page, 'Input').fill(
    'Hello. This is the second sentence of the text.',
  );
  await getButton(page, 'Read aloud').click();
  await expect(getText(page, /^This is the second/)).toBeVisible();
});
