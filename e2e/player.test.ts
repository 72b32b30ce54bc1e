import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {
  installAudioProbe,
  readAudioProbe,
  waitForSilence,
  waitForSound,
} from './audioProbe';
import {startPreview} from './preview';
import {pressControl} from './scenario';

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

async function openWithProbe(context) {
  const {page} = await preview.openApp();
  context.after(() => page.context().close());
  await installAudioProbe(page);
  return page;
}

async function playPinkNoise(page) {
  await pressControl(page, /Tinnitus Relief/);
  await pressControl(page, /^Play Pink noise/);
  await waitForSound(page);
  await pressControl(page, /^Open player/);
}

test('a mix of three sounds is saved, and plays after a reload', async context => {
  const page = await openWithProbe(context);
  await pressControl(page, /Custom Mixer/);
  for (const name of ['Gentle rain', 'Night wind', 'Crackling fire']) {
    await pressControl(page, 'Add a sound');
    await pressControl(page, name, 'radio');
  }
  await pressControl(page, 'Save');
  await page.getByLabel('Mix name').fill('Rain night');
  await page.keyboard.press('Enter');
  await page.getByText('Saved “Rain night”').waitFor();

  await page.reload();
  await pressControl(page, 'Play Rain night');
  await waitForSound(page);

  await pressControl(page, /^Open player/);
  assert.equal(await page.getByRole('slider', {name: / volume$/}).count(), 3);
});

test('the volume follows the pointer before it is released', async context => {
  const page = await openWithProbe(context);
  await playPinkNoise(page);
  const slider = page.getByRole('slider', {name: 'Pink noise volume'});
  await slider.hover();
  const box = await slider.boundingBox();

  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, {steps: 5});
  await waitForSilence(page);

  assert.equal(await slider.getAttribute('aria-valuenow'), '0');
});

test('a one-minute timer fades the sound out and stops it', async context => {
  const page = await openWithProbe(context);
  await playPinkNoise(page);
  await pressControl(page, 'Custom', 'radio');
  await page.getByLabel('Minutes').fill('1');
  await pressControl(page, 'Set timer');
  const {level: fullLevel} = await readAudioProbe(page);

  await page.waitForFunction(
    "preview.store.getState().player.status === 'fading'",
    null,
    {timeout: 90_000},
  );
  await page.waitForTimeout(15_000);
  const {level: midFadeLevel} = await readAudioProbe(page);
  await waitForSilence(page, 60_000);

  assert.ok(
    midFadeLevel > 0.1 * fullLevel && midFadeLevel < 0.8 * fullLevel,
    `${midFadeLevel} of ${fullLevel}`,
  );
  await page.getByText('Stopped').last().waitFor();
});

test('an alarm sounds, and Stop silences it', async context => {
  const page = await openWithProbe(context);
  await page.getByRole('heading').first().waitFor();
  await page.evaluate('preview.actions.ringAlarm()');
  await waitForSound(page);

  await pressControl(page, 'Stop');
  await waitForSilence(page);

  assert.equal(
    await page.evaluate('preview.store.getState().alarms.ringing'),
    null,
  );
});
