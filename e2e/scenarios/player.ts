import type {Page} from 'playwright-core';
import {
  loadSampleData,
  pressControl,
  scrollToEnd,
  type Scenario,
} from '../scenario';

const LONGEST_NAME = 'Wwwwonderful winter weekend 🌧️!';

async function playSampleMix(page: Page) {
  await loadSampleData(page);
  await pressControl(page, 'Play Rain night');
}

async function openPlayerSheet(page: Page) {
  await playSampleMix(page);
  await pressControl(page, /^Open player/);
}

async function openSaveSheet(page: Page, name: string) {
  await playSampleMix(page);
  await pressControl(page, /Custom Mixer/);
  await pressControl(page, 'Save');
  await page.getByLabel('Mix name').fill(name);
  await pressControl(page, 'Save');
}

const CATEGORY_NAMES = [
  'Kids Zone',
  'Tinnitus Relief',
  'Focus & Study',
  'Zen & Mindfulness',
  'Travel Mode',
  'Pet Calming',
];

export const scenarios: Scenario[] = [
  {name: 'home-empty', setUp: async () => {}},
  {name: 'home-playing', setUp: playSampleMix},
  {name: 'home-landscape', sizes: ['landscape'], setUp: playSampleMix},
  {
    name: 'home-tools',
    async setUp(page) {
      await playSampleMix(page);
      await page.evaluate(
        "preview.actions.setPermissions({notifications: 'granted'})",
      );
      await scrollToEnd(page);
    },
  },
  {
    name: 'home-longest-name',
    async setUp(page) {
      await openSaveSheet(page, LONGEST_NAME);
      await pressControl(page, 'Back');
    },
  },
  {
    name: 'home-damaged-data',
    options: {storedEntries: {'slice/mixes': '{"records":[{"id'}},
    setUp: async () => {},
  },
  {
    name: 'home-mix-options',
    async setUp(page) {
      await loadSampleData(page);
      await pressControl(page, 'Options for Rain night');
    },
  },
  {
    name: 'home-mix-delete',
    async setUp(page) {
      await loadSampleData(page);
      await pressControl(page, 'Options for Nap time');
      await pressControl(page, 'Delete');
    },
  },
  {
    name: 'category-relax',
    async setUp(page) {
      await pressControl(page, /Relax & Sleep/);
      await pressControl(page, /^Play Gentle rain/);
    },
  },
  {
    name: 'category-mix-full',
    async setUp(page) {
      await playSampleMix(page);
      await pressControl(page, /Relax & Sleep/);
      await pressControl(page, 'Add Ocean waves to mix');
    },
  },
  {
    name: 'category-undo',
    async setUp(page) {
      await pressControl(page, /Relax & Sleep/);
      await pressControl(page, 'Add Gentle rain to mix');
      await pressControl(page, 'Add Ocean waves to mix');
      await pressControl(page, /^Play Crackling fire/);
    },
  },
  ...CATEGORY_NAMES.map(name => ({
    name: `category-${name.split(' ')[0].toLowerCase()}`,
    setUp: (page: Page) => pressControl(page, new RegExp(name)),
  })),
  {name: 'mixer-empty', setUp: page => pressControl(page, /Custom Mixer/)},
  {
    name: 'mixer-full',
    async setUp(page) {
      await openPlayerSheet(page);
      await pressControl(page, '30 min', 'radio');
      await pressControl(page, 'Open Mixer');
    },
  },
  {
    name: 'mixer-picker',
    async setUp(page) {
      await pressControl(page, /Custom Mixer/);
      await pressControl(page, 'Add a sound');
      await pressControl(page, 'Gentle rain', 'radio');
      await pressControl(page, 'Add a sound');
    },
  },
  {name: 'mixer-save-blank', setUp: page => openSaveSheet(page, '  ')},
  {name: 'mixer-save-replace', setUp: page => openSaveSheet(page, 'nap time')},
  {
    name: 'player-sheet',
    async setUp(page) {
      await openPlayerSheet(page);
      await pressControl(page, '30 min', 'radio');
    },
  },
  {
    name: 'player-custom-timer-invalid',
    async setUp(page) {
      await openPlayerSheet(page);
      await pressControl(page, 'Custom', 'radio');
      await page.getByLabel('Minutes').fill('481');
      await pressControl(page, 'Set timer');
    },
  },
];
