import type { Page } from '@playwright/test';
import { getButton, getHeading } from '../helpers';
import {
  addPicture,
  answerExercise,
  chooseAnkiExport,
  chooseCity,
  completeFirstQuiz,
  getRadio,
  matchPairs,
  searchFlights,
  searchHotels,
  startFirstQuiz,
} from '../learning-helpers';
import { defineScene } from './define-scene';

const DEALS = { path: '/apps/travel-deals', account: 'pro' };
const CLOCK = { path: '/apps/world-clock' };
const LANGUAGE = { path: '/apps/language-learner', account: 'pro' };
const CARDS = { path: '/apps/flashcards', account: 'pro' };
const PORTFOLIO = { path: '/apps/portfolio-builder', account: 'pro' };

function pressButtons(
  ...names: (string | RegExp)[]
): (page: Page) => Promise<void> {
  return async page => {
    for (const name of names) {
      await getButton(page, name).click();
    }
  };
}

async function editProject(page: Page): Promise<void> {
  await getButton(page, /^Harbor Coffee/).click();
  await addPicture(page);
}

defineScene('travel-deals-search', DEALS);
defineScene('travel-deals-offline', { ...DEALS, network: 'offline' });
defineScene('travel-deals-flights', { ...DEALS, prepare: searchFlights });
defineScene('travel-deals-hotels', {
  ...DEALS,
  async prepare(page) {
    await searchHotels(page, 'Lisbon');
    await getButton(page, /Harbor House/).waitFor();
  },
});
defineScene('travel-deals-no-offers', {
  ...DEALS,
  async prepare(page) {
    await searchHotels(page, 'Nowhere');
    await getHeading(page, 'No offers found').waitFor();
  },
});
defineScene('travel-deals-provider-error', {
  ...DEALS,
  async prepare(page) {
    await searchHotels(page, 'Outage');
    await getButton(page, 'Try again').waitFor();
  },
});
defineScene('travel-deals-browser', {
  ...DEALS,
  async prepare(page) {
    await searchHotels(page, 'Lisbon');
    await getButton(page, /Harbor House/).click();
  },
});
defineScene('world-clock-empty', CLOCK);
defineScene('world-clock-cities', {
  ...CLOCK,
  async prepare(page) {
    for (const name of ['New York', 'Berlin', 'Reykjavik']) {
      await chooseCity(page, 'Add a city', name);
    }
  },
});
defineScene('language-learner-path', { ...LANGUAGE, data: 'sample' });
defineScene('language-learner-lesson', {
  ...LANGUAGE,
  prepare: pressButtons('Start: Greetings'),
});
defineScene('language-learner-match', { ...LANGUAGE, prepare: startFirstQuiz });
defineScene('language-learner-choice', {
  ...LANGUAGE,
  async prepare(page) {
    await startFirstQuiz(page);
    await matchPairs(page);
    await answerExercise(page);
  },
});
defineScene('language-learner-type', {
  ...LANGUAGE,
  async prepare(page) {
    await startFirstQuiz(page);
    await matchPairs(page);
    await answerExercise(page);
    await getButton(page, 'Continue').click();
    await answerExercise(page, false);
  },
});
defineScene('language-learner-score', {
  ...LANGUAGE,
  prepare: completeFirstQuiz,
});
defineScene('flashcards-empty', CARDS);
defineScene('flashcards-import', { ...CARDS, prepare: chooseAnkiExport });
defineScene('flashcards-decks', { ...CARDS, data: 'sample' });
defineScene('flashcards-deck', {
  ...CARDS,
  data: 'sample',
  prepare: pressButtons(/^Square numbers/),
});
defineScene('flashcards-form', {
  ...CARDS,
  data: 'sample',
  prepare: pressButtons(/^Capitals/, /Canada/),
});
defineScene('flashcards-review', {
  ...CARDS,
  data: 'sample',
  prepare: pressButtons(/^Capitals/, 'Study now', 'Show answer'),
});
defineScene('portfolio-builder-empty', PORTFOLIO);
defineScene('portfolio-builder-profile', {
  ...PORTFOLIO,
  prepare: pressButtons('Add your profile'),
});
defineScene('portfolio-builder-projects', { ...PORTFOLIO, data: 'sample' });
defineScene('portfolio-builder-form', {
  ...PORTFOLIO,
  data: 'sample',
  prepare: editProject,
});
defineScene('portfolio-builder-preview', {
  ...PORTFOLIO,
  data: 'sample',
  async prepare(page) {
    await editProject(page);
    await pressButtons('Save', 'Preview and share')(page);
    await getRadio(page, 'Editorial').click();
  },
});
