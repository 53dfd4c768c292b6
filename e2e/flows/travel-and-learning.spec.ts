import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import {
  expect,
  getButton,
  getField,
  getText,
  openApp,
  test,
} from '../helpers';
import {
  addPicture,
  chooseAnkiExport,
  chooseCity,
  completeFirstQuiz,
  getRadio,
  searchFlights,
} from '../learning-helpers';

test.use({ timezoneId: 'Europe/Berlin' });

async function sharePortfolio(page: Page, format: string): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  await getButton(page, format).click();
  return readFile(await (await download).path());
}

test('a filtered flight opens in the in-app browser with its address', async ({
  page,
}) => {
  await openApp(page, '/apps/travel-deals', { account: 'pro' });
  await searchFlights(page);
  await page.getByRole('checkbox', { name: 'Nonstop' }).click();
  await expect(getButton(page, /Bluejet/)).toBeHidden();
  await getButton(page, /Meridian Air.*\$189/).click();
  await expect(getText(page, /^flights\.invalid$/)).toBeVisible();
});

test('the slider shows a meeting time in another city', async ({ page }) => {
  await openApp(page, '/apps/world-clock', { now: '2027-03-15T09:00:00Z' });
  await chooseCity(page, 'Add a city', 'New York');
  const slider = page.getByRole('slider');
  const { width } = (await slider.boundingBox())!;
  await slider.click({ position: { x: (width * 60.5) / 96, y: 22 } });
  await expect(getButton(page, /New York.*−5 h.*10:00\sAM/)).toBeVisible();
});

test('a lesson repeats its missed word, scores and unlocks the next', async ({
  page,
}) => {
  await openApp(page, '/apps/language-learner', { account: 'pro' });
  await completeFirstQuiz(page);
  await expect(getText(page, '11 of 12 right on the first try')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Start: Numbers')).toBeVisible();
});

test('an imported Anki card returns until it is learned', async ({ page }) => {
  await openApp(page, '/apps/flashcards', { account: 'pro' });
  await chooseAnkiExport(page);
  await getButton(page, 'Import 1 card').click();
  await getButton(page, /^Biology/).click();
  await getButton(page, 'Study now').click();
  for (const grade of [/^Again/, /^Easy/]) {
    await getButton(page, 'Show answer').click();
    await getButton(page, grade).click();
  }
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Done for today')).toBeDisabled();
});

test('a reordered portfolio is shared as HTML and as an image', async ({
  page,
}) => {
  await openApp(page, '/apps/portfolio-builder', {
    account: 'pro',
    data: 'sample',
  });
  await getButton(page, 'Add a project').click();
  await getField(page, 'Title').fill('<b>Bold</b> & Co');
  await addPicture(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move <b>Bold</b> & Co up').click();
  await getButton(page, 'Preview and share').click();
  await getRadio(page, 'Midnight').click();
  expect(
    PNG.sync.read(await sharePortfolio(page, 'As a picture')).height,
  ).toBeGreaterThan(400);
  await page.setContent(
    (await sharePortfolio(page, 'As a web page (HTML)')).toString(),
  );
  await expect(page.locator('h2')).toHaveText([
    'Harbor Coffee',
    '<b>Bold</b> & Co',
    'Field Notes Festival',
  ]);
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 240);
});
