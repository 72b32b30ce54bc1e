import type {Page} from 'playwright-core';
import {loadSampleData, pressControl, type Scenario} from '../scenario';

const GRANTED = "preview.actions.setPermissions({notifications: 'granted'})";
const DENIED =
  "preview.actions.setPermissions({notifications: 'denied', exactAlarms: 'denied'})";
const MORNING = {startTime: '2027-01-15T06:30:00Z'};

async function openSampleAlarms(page: Page, permissionScript = GRANTED) {
  await loadSampleData(page);
  await page.evaluate(permissionScript);
  await pressControl(page, /^Alarm/);
}

async function ringAlarm(page: Page) {
  await page.evaluate('preview.actions.ringAlarm()');
  await page.getByRole('button', {name: 'Stop'}).waitFor();
}

async function typeLabel(page: Page, label: string) {
  await openSampleAlarms(page);
  await pressControl(page, /^06:30/);
  await page.getByLabel('Label').fill(label);
}

export const scenarios: Scenario[] = [
  {name: 'alarm-empty', setUp: page => pressControl(page, /^Alarm/)},
  {name: 'alarm-list', setUp: page => openSampleAlarms(page)},
  {
    name: 'alarm-list-12-hour',
    options: {locale: 'en-US'},
    setUp: page => openSampleAlarms(page),
  },
  {name: 'alarm-denied', setUp: page => openSampleAlarms(page, DENIED)},
  {
    name: 'alarm-snoozed',
    options: MORNING,
    async setUp(page) {
      await page.evaluate(GRANTED);
      await pressControl(page, /^Alarm/);
      await ringAlarm(page);
      await pressControl(page, 'Snooze 9 min');
    },
  },
  {
    name: 'alarm-editor',
    async setUp(page) {
      await openSampleAlarms(page);
      await pressControl(page, /^06:30/);
    },
  },
  {
    name: 'alarm-editor-long-label',
    setUp: page => typeLabel(page, 'The early train to Edinburgh'),
  },
  {
    name: 'alarm-editor-discard',
    async setUp(page) {
      await typeLabel(page, 'Gym');
      await pressControl(page, 'Back');
    },
  },
  {name: 'alarm-ringing-start', options: MORNING, setUp: ringAlarm},
  {
    name: 'alarm-ringing-end',
    options: MORNING,
    sizes: ['small', 'large', 'landscape', 'medium'],
    async setUp(page) {
      await ringAlarm(page);
      await page.clock.fastForward('01:00');
    },
  },
];
