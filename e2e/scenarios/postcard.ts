import type {Page} from 'playwright-core';
import {createStoredPostcards} from '../../test/postcard/storedPostcards';
import {pressControl, type Scenario} from '../scenario';

const LONGEST_CAPTION = 'Wwwwonderful winter welcome, Wilhelm 🌙💛!';

const PHASE_DATES = {
  'new-moon': '2000-01-06',
  'waxing-crescent': '1991-06-16',
  'first-quarter': '1991-06-20',
  'waxing-gibbous': '1991-06-23',
  'full-moon': '1991-06-27',
  'waning-gibbous': '1991-07-01',
  'last-quarter': '1991-07-04',
  'waning-crescent': '1991-07-08',
};

const LISBON_CARD = {
  birthDate: '1991-06-23',
  query: 'lisbon',
  caption: 'The night you arrived',
};

async function searchPlace(page: Page, query: string) {
  await pressControl(page, 'Moon Postcard');
  await pressControl(page, /^Birth place/);
  await page.getByRole('dialog').getByLabel('Town or city').fill(query);
}

async function fillForm(page: Page, fields: Partial<typeof LISBON_CARD>) {
  const {birthDate, query, caption} = {...LISBON_CARD, ...fields};
  await searchPlace(page, query);
  // The first button is Close, and the second is the best match.
  await page.getByRole('dialog').getByRole('button').nth(1).click();
  await page.getByLabel('Birth date').fill(birthDate);
  await page.getByLabel('Caption (optional)').fill(caption);
}

export async function generatePostcard(
  page: Page,
  fields: Partial<typeof LISBON_CARD> = {},
) {
  await fillForm(page, fields);
  await pressControl(page, 'Generate');
}

export async function openGallery(page: Page) {
  await pressControl(page, 'Moon Postcard');
  await pressControl(page, 'Your postcards');
}

async function openSavedPostcard(page: Page) {
  await openGallery(page);
  await pressControl(page, /^Card 3 /);
}

/** `preparation` is a script that sets the stand-ins up. */
function createLocationScenario(name: string, preparation: string): Scenario {
  return {
    name,
    async setUp(page) {
      await page.evaluate(preparation);
      await searchPlace(page, '');
      await pressControl(page, /^Use current location/);
    },
  };
}

const FULL_GALLERY = {storedEntries: createStoredPostcards(100)};

export const scenarios: Scenario[] = [
  {name: 'postcard-form', setUp: page => pressControl(page, 'Moon Postcard')},
  {name: 'postcard-form-filled', setUp: page => fillForm(page, {})},
  {
    name: 'postcard-form-invalid',
    async setUp(page) {
      await pressControl(page, 'Moon Postcard');
      await page.getByLabel('Caption (optional)').fill(`${LONGEST_CAPTION}!`);
      await pressControl(page, 'Generate');
      await pressControl(page, 'Close');
    },
  },
  {name: 'postcard-place', setUp: page => searchPlace(page, '')},
  {name: 'postcard-place-results', setUp: page => searchPlace(page, 'spring')},
  {
    name: 'postcard-place-no-match',
    setUp: page => searchPlace(page, 'Snoring'),
  },
  createLocationScenario(
    'postcard-place-denied',
    "preview.services.permissions.promptAnswer = 'denied'",
  ),
  createLocationScenario(
    'postcard-place-no-fix',
    'preview.services.location.coordinates = null',
  ),
  ...Object.entries(PHASE_DATES).map(([phase, birthDate]) => ({
    name: `postcard-phase-${phase}`,
    setUp: (page: Page) => generatePostcard(page, {birthDate}),
  })),
  {
    name: 'postcard-card-southern',
    setUp: page => generatePostcard(page, {query: 'sydney', caption: ''}),
  },
  {
    name: 'postcard-card-longest',
    setUp: page =>
      generatePostcard(page, {
        birthDate: '1991-09-30',
        query: 'chak two hundred',
        caption: LONGEST_CAPTION,
      }),
  },
  {
    name: 'postcard-card-landscape',
    sizes: ['landscape'],
    setUp: generatePostcard,
  },
  {
    name: 'postcard-card-saved',
    async setUp(page) {
      await generatePostcard(page);
      await pressControl(page, 'Save');
      await page.getByText('Saved to your postcards').waitFor();
    },
  },
  {name: 'postcard-gallery-empty', setUp: openGallery},
  {name: 'postcard-gallery-full', options: FULL_GALLERY, setUp: openGallery},
  {name: 'postcard-saved', options: FULL_GALLERY, setUp: openSavedPostcard},
  {
    name: 'postcard-saved-delete',
    options: FULL_GALLERY,
    async setUp(page) {
      await openSavedPostcard(page);
      await pressControl(page, 'Delete');
      await page.getByRole('dialog').waitFor();
    },
  },
];
