/** How to take each AI tool from its form to its result. Flows and scenes share it. */
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { LEASE_TEXT } from './fixtures';
import { chooseFile, getButton, getField } from './helpers';

interface AiToolScript {
  fillForm?(page: Page): Promise<unknown>;
  submitLabel?: string;
  expectedText: string | RegExp;
}

function buildPhoto(): Buffer {
  const image = new PNG({ width: 600, height: 600 });
  for (let index = 0; index < 600 * 600; index++) {
    image.data.set(
      [40 + (index % 600) / 3, 90 + index / 3000, 200, 255],
      index * 4,
    );
  }
  return PNG.sync.write(image);
}

function fillField(label: string, text: string): AiToolScript['fillForm'] {
  return page => getField(page, label).fill(text);
}

async function createProfile(page: Page): Promise<void> {
  await getButton(page, 'Create profile').click();
  await getField(page, 'Full name').fill('Mia Example');
  await getField(page, 'Contact details (optional)').fill(
    'mia@example.com · Lisbon',
  );
  await getField(page, 'Experience').fill(
    'Product designer, Northwind\nLed the checkout redesign\nBuilt the design system',
  );
  await getField(page, 'Skills (optional)').fill('Research, Prototyping');
  await getButton(page, 'Save').click();
  await page
    .getByRole('textbox', { name: 'Job posting' })
    .fill('Senior product designer');
}

export const AI_TOOL_SCRIPTS: Record<string, AiToolScript> = {
  translator: {
    async fillForm(page) {
      await getButton(page, /^To /).click();
      await page.getByRole('dialog').getByRole('textbox').fill('arab');
      await page.getByRole('dialog').getByText('Arabic').click();
      await getField(page, 'Text').fill('Where is the station?');
    },
    submitLabel: 'Translate',
    expectedText: 'هذا نص تجريبي',
  },
  summarizer: {
    fillForm: fillField('Text', LEASE_TEXT),
    expectedText: 'Key points',
  },
  'caption-generator': {
    fillForm: fillField('What is the post about?', 'Sunrise hike with friends'),
    expectedText: 'Worth the early alarm',
  },
  'resume-builder': {
    fillForm: createProfile,
    expectedText: '• Led the checkout redesign',
  },
  'cover-letter-writer': {
    fillForm: createProfile,
    expectedText: 'Dear hiring team',
  },
  'investment-advisor': {
    async fillForm(page) {
      await getField(page, 'Your goal').fill('A deposit for a flat');
      await getField(page, 'Monthly amount (USD)').fill('300');
    },
    expectedText: 'You pay in $36,000',
  },
  'tax-calculator': {
    fillForm: fillField('Annual pay before tax (USD)', '100,000'),
    submitLabel: 'Explain with AI',
    expectedText: 'Income tax: $13,170.00',
  },
  'speech-to-text': {
    async fillForm(page) {
      await page.getByRole('radio', { name: 'Audio file' }).click();
      await chooseFile(
        page,
        getButton(page, /Choose a recording/),
        'memo.wav',
        'RIFF0000WAVEfmt ',
        'audio/wav',
      );
    },
    submitLabel: 'Transcribe',
    expectedText: 'Sample output for a recording',
  },
  'image-generator': {
    fillForm: fillField('What should it show?', 'A lighthouse at dusk'),
    expectedText: 'A lighthouse at dusk',
  },
  'logo-maker': {
    fillForm: fillField('Name', 'Northwind'),
    expectedText: 'On light and dark',
  },
  'background-remover': {
    async fillForm(page) {
      await getButton(page, /Add a photo/).click();
      await chooseFile(
        page,
        getButton(page, 'Choose a photo'),
        'photo.png',
        buildPhoto(),
        'image/png',
      );
    },
    submitLabel: 'Remove background',
    expectedText: 'PNG · 600 × 600',
  },
  'video-script-writer': {
    fillForm: fillField('What is the video about?', 'Better coffee at home'),
    expectedText: /–1:00/,
  },
  'presentation-maker': {
    fillForm: fillField('What is it about?', 'The four-day week'),
    expectedText: 'Welcome everyone',
  },
  'music-composer': { expectedText: 'Share as MIDI' },
  'travel-planner': {
    fillForm: fillField('Where to?', 'Lisbon'),
    expectedText: '$400',
  },
  'workout-planner': { expectedText: '0 of 27 sets' },
};

export async function generateResult(page: Page, id: string): Promise<void> {
  const { fillForm, submitLabel = 'Generate' } = AI_TOOL_SCRIPTS[id];
  await fillForm?.(page);
  await getButton(page, submitLabel).click();
  await getButton(page, 'Regenerate').waitFor();
}
