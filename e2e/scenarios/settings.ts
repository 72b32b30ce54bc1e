import type {Page} from 'playwright-core';
import {pressControl, type Scenario} from '../scenario';

const openSettings = (page: Page) => pressControl(page, 'Settings');

async function openRow(page: Page, name: string | RegExp) {
  await openSettings(page);
  await pressControl(page, name);
}

async function deleteAllData(page: Page) {
  await openRow(page, 'Delete all my data');
  await pressControl(page, 'Delete all');
}

export const scenarios: Scenario[] = [
  {name: 'settings-default', setUp: openSettings},
  {name: 'settings-landscape', sizes: ['landscape'], setUp: openSettings},
  {name: 'settings-timer', setUp: page => openRow(page, /^Default timer/)},
  {
    name: 'settings-changed',
    async setUp(page) {
      await openRow(page, /^Default timer/);
      await pressControl(page, '45 min', 'radio');
      await pressControl(page, 'Play alongside other apps', 'switch');
      await pressControl(page, 'Haptics', 'switch');
      await pressControl(page, 'Match phone', 'radio');
    },
  },
  {
    name: 'settings-delete-confirm',
    setUp: page => openRow(page, 'Delete all my data'),
  },
  {name: 'settings-delete-done', setUp: deleteAllData},
  {
    name: 'settings-delete-failed',
    async setUp(page) {
      await page.evaluate(
        `void (preview.services.imageFiles.deleteAllImages = () =>
          Promise.reject(new Error('File is locked')))`,
      );
      await deleteAllData(page);
    },
  },
  {name: 'settings-about', setUp: page => openRow(page, /^About/)},
  {
    name: 'settings-about-credits',
    sizes: ['medium'],
    async setUp(page) {
      await openRow(page, /^About/);
      await page
        .getByRole('button', {name: /^Open-Meteo/})
        .evaluate(row => row.scrollIntoView());
    },
  },
];
