import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {launchChromium} from '../scripts/launchChromium';
import {openApp} from './preview';
import {loadSampleData, pressControl} from './scenario';

// React reports mistakes only in development builds, which the other tests do not use.

let server;
let browser;
before(async () => {
  const vite = await import('vite');
  server = await vite.createServer({
    configFile: 'vite.config.mts',
    logLevel: 'error',
    server: {port: 0, watch: null},
  });
  await server.listen();
  browser = await launchChromium();
});
after(async () => {
  await browser.close();
  await server.close();
});

test('every screen opens with no console error or outside request', async () => {
  const {page, problems} = await openApp(browser, server.resolvedUrls.local[0]);
  await loadSampleData(page);
  await pressControl(page, 'Play Rain night');

  for (const name of [
    /Relax & Sleep/,
    /Custom Mixer/,
    'Breathe',
    'Focus',
    'Moon Postcard',
    'Baby Monitor',
    /^Alarm/,
    'Settings',
  ]) {
    await pressControl(page, name);
    await pressControl(page, 'Back');
  }
  await pressControl(page, /^Open player/);
  await pressControl(page, 'Close');
  await pressControl(page, 'Clock');
  await page.waitForTimeout(1000);

  assert.deepEqual(problems, []);
});

test('a wide window frames the app beside a panel that fires phone events', async () => {
  const page = await browser.newPage({viewport: {width: 1280, height: 900}});
  await page.goto(server.resolvedUrls.local[0]);
  const app = page.frameLocator('iframe');
  await page.getByRole('button', {name: 'Load sample data'}).click();
  await app.getByRole('button', {name: 'Play Rain night'}).click();

  await page.getByRole('button', {name: 'Call starts'}).click();

  await app.getByText('Paused').waitFor();
  assert.equal(
    await page
      .locator('iframe')
      .evaluate(frame => frame.contentWindow.innerWidth),
    390,
  );
});
