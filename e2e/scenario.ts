import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import type {Page} from 'playwright-core';
import {
  setPhoneSize,
  type OpenOptions,
  type PHONE_SIZES,
  type Preview,
} from './preview';

/** One state of one screen. Each is photographed by `npm run screenshots` and checked by axe. */
export interface Scenario {
  name: string;
  options?: OpenOptions;
  /** The sizes to photograph, if not the three portrait ones. */
  sizes?: Array<keyof typeof PHONE_SIZES>;
  /** Exempts the scenario from the contrast check, for text that the user has chosen to dim. */
  isDimmed?: boolean;
  /** A console error that the scenario causes on purpose. */
  expectedProblem?: RegExp;
  /** Takes the app from Home to the state. */
  setUp(page: Page): Promise<unknown>;
}

const START_TIME = '2027-01-14T22:47:00Z';
const ANIMATION_SETTLE_MS = 600;

/** Loads the `scenarios` export of every file in e2e/scenarios. */
export function loadScenarios(): Scenario[] {
  const directory = join(__dirname, 'scenarios');
  return readdirSync(directory).flatMap(
    fileName => require(join(directory, fileName)).scenarios,
  );
}

/** Opens `scenario` and pauses the page's clock, so that a toast or a countdown holds still. */
export async function openScenario(
  preview: Preview,
  scenario: Scenario,
  options?: OpenOptions,
) {
  const previewPage = await preview.openApp({
    startTime: START_TIME,
    ...scenario.options,
    ...options,
  });
  const {page} = previewPage;
  await scenario.setUp(page);
  await page.mouse.move(0, 0);
  // A sheet becomes a dialog only once its CSS fade, which takes real time, has ended.
  await page.locator('[aria-modal]:not([role])').waitFor({state: 'detached'});
  await page.clock.runFor(ANIMATION_SETTLE_MS);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
  return previewPage;
}

/** Presses the last control with this name, which is the one in an open sheet. */
export function pressControl(
  page: Page,
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' | 'checkbox' = 'button',
) {
  return page.getByRole(role, {name, exact: true}).last().click();
}

/** Scrolls at the smallest size, so that the end stays in view at the larger ones. */
export async function scrollToEnd(page: Page) {
  await setPhoneSize(page, 'small');
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 10_000);
  await page.waitForTimeout(500);
}

export function loadSampleData(page: Page) {
  return page.evaluate('preview.actions.loadSampleData()');
}
