import type { Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';
import lessons from '../assets/lessons/lessons.json';
import { chooseFile, getButton, getField, getHeading } from './helpers';

const GREETINGS = lessons[0].items;
const ANKI_EXPORT =
  '#separator:tab\n#html:true\n#deck column:1\nBiology\tWhat makes <b>ATP</b>?\tMitochondria\nBiology\t<img src="cell.png">\tA cell\n';

export function getRadio(page: Page, name: string | RegExp): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export async function chooseCity(
  page: Page,
  trigger: string | RegExp,
  name: string,
): Promise<void> {
  await getButton(page, trigger).click();
  await getField(page, 'Search').fill(name);
  await getRadio(page, new RegExp(`^${name}`))
    .first()
    .click();
}

export async function searchFlights(page: Page): Promise<void> {
  await chooseCity(page, /^From/, 'Berlin');
  await chooseCity(page, /^To/, 'Lisbon');
  await getButton(page, 'Search flights').click();
  await getButton(page, /Bluejet/).waitFor();
}

export async function searchHotels(
  page: Page,
  location: string,
): Promise<void> {
  await getRadio(page, 'Hotels').click();
  await getField(page, 'City or region').fill(location);
  await getButton(page, 'Search hotels').click();
}

export async function startFirstQuiz(page: Page): Promise<void> {
  await getButton(page, 'Start: Greetings').click();
  await getButton(page, 'Start quiz').click();
  await getHeading(page, 'Match the pairs').waitFor();
}

export async function matchPairs(page: Page): Promise<void> {
  for (const prompt of await page
    .getByRole('radiogroup', { name: 'Words' })
    .getByRole('radio')
    .allInnerTexts()) {
    await getRadio(page, prompt).first().click();
    await getRadio(page, GREETINGS.find(item => item.en[0] === prompt)!.es[0])
      .last()
      .click();
  }
  await getButton(page, 'Continue').click();
}

/** Answers and checks one exercise of the first Spanish lesson. */
export async function answerExercise(
  page: Page,
  isCorrect = true,
): Promise<void> {
  if (await getButton(page, "I can't listen now").isVisible()) {
    await getButton(page, "I can't listen now").click();
  }
  const prompt = await page.getByTestId('prompt').innerText();
  const [answer] = GREETINGS.find(item => item.en[0] === prompt)!.es;
  if (await getField(page, 'Your answer').isVisible()) {
    await getField(page, 'Your answer').fill(isCorrect ? answer : 'gato');
  } else {
    await getRadio(page, answer).click();
  }
  await getButton(page, 'Check').click();
}

/** Misses the first typed word, which returns as a ninth exercise. */
export async function completeFirstQuiz(page: Page): Promise<void> {
  await startFirstQuiz(page);
  await matchPairs(page);
  for (let index = 0; index < 9; index++) {
    await answerExercise(page, index !== 1);
    await getButton(page, 'Continue').click();
  }
}

export async function chooseAnkiExport(page: Page): Promise<void> {
  await getButton(page, 'Import cards').click();
  await chooseFile(
    page,
    getButton(page, 'Choose a file'),
    'notes.txt',
    ANKI_EXPORT,
  );
}

/** Adds a drawn gradient to the open project form. */
export async function addPicture(page: Page): Promise<void> {
  const png = new PNG({ width: 240, height: 160 });
  for (let index = 0; index < 240 * 160; index++) {
    png.data.set(
      [240, 60 + Math.floor(index / 240), index % 240, 255],
      index * 4,
    );
  }
  await chooseFile(
    page,
    getButton(page, 'Add a picture'),
    'cover.png',
    PNG.sync.write(png),
    'image/png',
  );
  await getButton(page, 'Remove picture 1').waitFor();
}
