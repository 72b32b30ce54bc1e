import type {Page} from 'playwright-core';
import {pressControl, type Scenario} from '../scenario';

const SCREEN_TRANSITION_MS = 1000;
const options = {isAnimated: true};

const openBreathe = (page: Page) => pressControl(page, 'Breathe');

async function runSession(page: Page, elapsedMs: number) {
  await openBreathe(page);
  await page.clock.runFor(SCREEN_TRANSITION_MS);
  await pressControl(page, 'Start');
  await page.clock.fastForward(elapsedMs);
}

async function completeSession(page: Page) {
  await runSession(page, 76_000);
  await page.getByText('4 cycles completed').waitFor();
}

export const scenarios: Scenario[] = [
  {name: 'breathe-ready', setUp: openBreathe},
  {name: 'breathe-inhale', options, setUp: page => runSession(page, 19_000)},
  {name: 'breathe-hold', options, setUp: page => runSession(page, 24_000)},
  {name: 'breathe-reduced-motion', setUp: page => runSession(page, 24_000)},
  {name: 'breathe-exhale', options, setUp: page => runSession(page, 34_000)},
  {name: 'breathe-done', setUp: completeSession},
  {name: 'breathe-landscape-ready', sizes: ['landscape'], setUp: openBreathe},
  {
    name: 'breathe-landscape-running',
    options,
    sizes: ['landscape'],
    setUp: page => runSession(page, 24_000),
  },
  {
    name: 'breathe-landscape-done',
    sizes: ['landscape'],
    setUp: completeSession,
  },
];
