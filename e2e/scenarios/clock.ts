import type {Page} from 'playwright-core';
import {loadSampleData, pressControl, type Scenario} from '../scenario';

const HINT_DURATION_MS = 5000;

function setLocationPermission(page: Page, status: 'granted' | 'denied') {
  return page.evaluate(
    `preview.actions.setPermissions({location: '${status}'})`,
  );
}

async function allowWeather(page: Page) {
  await setLocationPermission(page, 'granted');
  await page.evaluate(
    "preview.store.dispatch({type: 'clock/updateClockPrefs', payload: {hasWeatherConsent: true}})",
  );
}

async function openClock(page: Page) {
  await pressControl(page, 'Clock');
  await page.clock.runFor(HINT_DURATION_MS);
}

function showControls(page: Page) {
  return page.getByRole('heading', {name: /^\d+:\d+/}).click();
}

/** With weather, and a sound playing on a 30-minute timer. */
async function openFullClock(page: Page) {
  await allowWeather(page);
  await loadSampleData(page);
  await pressControl(page, 'Play Rain night');
  await pressControl(page, /^Open player/);
  await pressControl(page, '30 min', 'radio');
  await pressControl(page, 'Close');
  await openClock(page);
}

async function openControls(page: Page) {
  await openFullClock(page);
  await showControls(page);
}

async function openTimerSheet(page: Page) {
  await openControls(page);
  await pressControl(page, 'Timer');
  await page.getByRole('dialog').waitFor();
}

async function openWeatherSheet(page: Page) {
  await openClock(page);
  await showControls(page);
  await pressControl(page, 'Weather', 'switch');
  await page.getByRole('dialog').waitFor();
}

function createStoredClock(fields: Record<string, unknown>) {
  const clock = {
    colorHex: '#FF9F5A',
    brightness: 80,
    showWeather: true,
    hasWeatherConsent: true,
    weatherCache: null,
    lastWeatherAttemptAt: null,
    ...fields,
  };
  return {storedEntries: {'slice/clock': JSON.stringify(clock)}};
}

export const scenarios: Scenario[] = [
  {name: 'clock-first-use', setUp: page => pressControl(page, 'Clock')},
  {name: 'clock-full', setUp: openFullClock},
  {name: 'clock-controls', setUp: openControls},
  {name: 'clock-timer', setUp: openTimerSheet},
  {name: 'clock-landscape', sizes: ['landscape'], setUp: openFullClock},
  {name: 'clock-landscape-controls', sizes: ['landscape'], setUp: openControls},
  {name: 'clock-landscape-timer', sizes: ['landscape'], setUp: openTimerSheet},
  {
    name: 'clock-12-hour',
    options: {
      ...createStoredClock({colorHex: '#80A8FF', brightness: 100}),
      locale: 'en-US',
      startTime: '2027-09-15T21:08:00Z',
    },
    setUp: openFullClock,
  },
  {
    name: 'clock-dimmed',
    isDimmed: true,
    options: createStoredClock({colorHex: '#FF5A4D', brightness: 10}),
    setUp: openControls,
  },
  {
    name: 'clock-weather-off',
    options: createStoredClock({colorHex: '#EFE6D5', showWeather: false}),
    async setUp(page) {
      await openClock(page);
      await showControls(page);
    },
  },
  {
    name: 'clock-weather-loading',
    async setUp(page) {
      await page.evaluate(
        'void (preview.services.location.getCoordinates = () => new Promise(() => {}))',
      );
      await allowWeather(page);
      await openClock(page);
    },
  },
  {
    name: 'clock-weather-offline',
    options: createStoredClock({
      colorHex: '#7FDC9A',
      weatherCache: {
        lat: -33.87,
        lon: 151.21,
        tempC: -12.4,
        conditionCode: 73,
        iconCode: 'snow',
        fetchedAt: Date.parse('2027-01-14T21:10:00Z'),
      },
    }),
    async setUp(page) {
      await page.evaluate('preview.services.network.isConnected = false');
      await openFullClock(page);
    },
  },
  {name: 'clock-weather-reason', setUp: openWeatherSheet},
  {
    name: 'clock-weather-denied',
    async setUp(page) {
      await setLocationPermission(page, 'denied');
      await openWeatherSheet(page);
    },
  },
];
