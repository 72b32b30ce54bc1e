import type {Page} from 'playwright-core';
import {
  loadSampleData,
  pressControl,
  scrollToEnd,
  type Scenario,
} from '../scenario';

async function openMonitor(page: Page) {
  await pressControl(page, 'Baby Monitor');
  await pressControl(page, 'Allow microphone');
}

async function openWithSampleData(page: Page) {
  await loadSampleData(page);
  await openMonitor(page);
}

async function startListening(page: Page) {
  await openWithSampleData(page);
  await pressControl(page, 'Start listening');
  await page.getByRole('status').getByText('Listening').waitFor();
}

export const scenarios: Scenario[] = [
  {name: 'monitor-intro', setUp: page => pressControl(page, 'Baby Monitor')},
  {
    name: 'monitor-denied',
    async setUp(page) {
      await page.evaluate(
        "preview.services.permissions.promptAnswer = 'denied'",
      );
      await openMonitor(page);
    },
  },
  {name: 'monitor-no-mix', setUp: openMonitor},
  {name: 'monitor-ready', setUp: openWithSampleData},
  {
    name: 'monitor-mix-sheet',
    async setUp(page) {
      await openWithSampleData(page);
      await pressControl(page, /^Soothing mix/);
    },
  },
  {name: 'monitor-listening', setUp: startListening},
  {
    name: 'monitor-soothing',
    async setUp(page) {
      await startListening(page);
      await page.evaluate('preview.actions.playCry()');
      await page.getByRole('status').getByText('Soothing').waitFor();
    },
  },
  {
    name: 'monitor-log',
    async setUp(page) {
      await openWithSampleData(page);
      await page.getByText('Yesterday').waitFor();
      await scrollToEnd(page);
    },
  },
  {
    name: 'monitor-log-playback-failed',
    async setUp(page) {
      await openWithSampleData(page);
      await page.evaluate(
        `preview.store.dispatch({
          type: 'monitor/upsertMonitorEvent',
          payload: {id: 'failed', detectedAt: Date.now(), durationSec: 32, action: 'playback_failed'},
        })`,
      );
      await page.getByText('Couldn’t play').waitFor();
      await scrollToEnd(page);
    },
  },
  {
    name: 'monitor-lost',
    async setUp(page) {
      await startListening(page);
      await page.evaluate('preview.services.microphone.isStalled = true');
      await page.getByRole('status').getByText('Microphone lost').waitFor();
    },
  },
  {
    name: 'monitor-interrupted',
    async setUp(page) {
      await startListening(page);
      await page.evaluate(
        "preview.services.audioSession.emitInterruption('began')",
      );
    },
  },
  {
    name: 'monitor-on-home',
    async setUp(page) {
      await startListening(page);
      await pressControl(page, 'Back');
      await page
        .getByRole('heading', {name: 'Good evening'})
        .scrollIntoViewIfNeeded();
    },
  },
];
