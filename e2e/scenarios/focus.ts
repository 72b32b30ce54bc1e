import type {Page} from 'playwright-core';
import {MINUTE_MS} from '../../src/domain/time';
import {pressControl, type Scenario} from '../scenario';

const openFocus = (page: Page) => pressControl(page, 'Focus');

async function openSoundSheet(page: Page) {
  await openFocus(page);
  await pressControl(page, /^Background sound/);
}

async function openSettingsSheet(page: Page) {
  await openFocus(page);
  await pressControl(page, 'Focus settings');
}

/** Runs the default set for `elapsedMin` minutes. */
async function runSet(
  page: Page,
  elapsedMin: number,
  soundName = 'White noise',
) {
  await openSoundSheet(page);
  await pressControl(page, soundName, 'radio');
  await pressControl(page, 'Start');
  await page.clock.fastForward(elapsedMin * MINUTE_MS);
}

async function startWithDeniedPermission(page: Page, permissionName: string) {
  await page.evaluate(
    `preview.actions.setPermissions({${permissionName}: 'denied'})`,
  );
  await runSet(page, 7);
}

async function showHomeTile(page: Page, elapsedMin: number) {
  await runSet(page, elapsedMin);
  await pressControl(page, 'Back');
  await page
    .getByRole('button', {name: /^Alarm/})
    .evaluate(tile => tile.scrollIntoView());
}

const LONGEST_SET = {
  focusMin: 120,
  shortBreakMin: 30,
  longBreakMin: 60,
  cyclesBeforeLong: 8,
  soundId: null,
  run: null,
  lastPhaseEndAt: null,
};

export const scenarios: Scenario[] = [
  {name: 'focus-ready', setUp: openFocus},
  {name: 'focus-running', setUp: page => runSet(page, 37)},
  {name: 'focus-short-break', setUp: page => runSet(page, 57)},
  {name: 'focus-long-break', setUp: page => runSet(page, 118)},
  {name: 'focus-complete', setUp: page => runSet(page, 131)},
  {
    name: 'focus-paused',
    async setUp(page) {
      await runSet(page, 37);
      await pressControl(page, 'Pause');
    },
  },
  {
    name: 'focus-longest-text',
    options: {storedEntries: {'slice/focus': JSON.stringify(LONGEST_SET)}},
    async setUp(page) {
      await runSet(page, 11, 'Mask for high ringing');
      await page.evaluate(
        'preview.services.audioSession.emitHeadphonesDisconnect()',
      );
    },
  },
  {
    name: 'focus-notifications-denied',
    setUp: page => startWithDeniedPermission(page, 'notifications'),
  },
  {
    name: 'focus-exact-alarms-denied',
    setUp: page => startWithDeniedPermission(page, 'exactAlarms'),
  },
  {name: 'focus-settings', setUp: openSettingsSheet},
  {
    name: 'focus-settings-running',
    async setUp(page) {
      await runSet(page, 26);
      await pressControl(page, 'Focus settings');
    },
  },
  {name: 'focus-sounds', setUp: openSoundSheet},
  {
    name: 'focus-home-tile',
    sizes: ['medium'],
    setUp: page => showHomeTile(page, 7),
  },
  {
    name: 'focus-home-tile-break',
    sizes: ['medium'],
    setUp: page => showHomeTile(page, 118),
  },
  {
    name: 'focus-landscape',
    sizes: ['landscape'],
    setUp: page => runSet(page, 37),
  },
  {
    name: 'focus-landscape-denied',
    sizes: ['landscape'],
    setUp: page => startWithDeniedPermission(page, 'notifications'),
  },
  {
    name: 'focus-landscape-settings',
    sizes: ['landscape'],
    setUp: openSettingsSheet,
  },
];
