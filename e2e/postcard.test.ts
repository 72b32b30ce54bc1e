import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {after, before, test} from 'node:test';
import {createStoredPostcards} from '../test/postcard/storedPostcards';
import {startPreview} from './preview';
import {pressControl} from './scenario';
import {generatePostcard, openGallery} from './scenarios/postcard';

const FIRST_QUARTER_DATE = '1991-06-20';
/** Points in the exported image, on the left and right of the moon's disc. */
const MOON_SAMPLE_POINTS = [
  {x: 380, y: 620},
  {x: 700, y: 620},
];

let preview;
before(async () => {
  preview = await startPreview();
});
after(() => preview.stop());

async function openApp(context, options) {
  const previewPage = await preview.openApp(options);
  context.after(() => previewPage.page.context().close());
  return previewPage;
}

async function downloadSharedImage(page) {
  const downloadEvent = page.waitForEvent('download');
  await pressControl(page, 'Share');
  return readFileSync(await (await downloadEvent).path());
}

/** Returns whether the image is bright at each of `MOON_SAMPLE_POINTS`. */
function sampleMoonlight(page, png) {
  return page.evaluate(
    async ({base64, points}) => {
      const image = new Image();
      image.src = `data:image/png;base64,${base64}`;
      await image.decode();
      const canvas = new OffscreenCanvas(image.width, image.height).getContext(
        '2d',
      );
      canvas.drawImage(image, 0, 0);
      return points.map(
        ({x, y}) => canvas.getImageData(x, y, 1, 1).data[0] > 128,
      );
    },
    {base64: png.toString('base64'), points: MOON_SAMPLE_POINTS},
  );
}

function countSavedImages(page) {
  return page.evaluate(
    async () => (await (await caches.open('postcards')).keys()).length,
  );
}

test('Share gives a PNG of 1080 by 1530 pixels', async context => {
  const {page, problems} = await openApp(context);
  await generatePostcard(page);

  const png = await downloadSharedImage(page);

  assert.equal(png.toString('ascii', 1, 4), 'PNG');
  assert.deepEqual([png.readUInt32BE(16), png.readUInt32BE(20)], [1080, 1530]);
  assert.deepEqual(problems, []);
});

for (const [query, litSide, expectedSamples] of [
  ['lisbon', 'right', [false, true]],
  ['sydney', 'left', [true, false]],
]) {
  test(`a First Quarter over ${query} is lit on the ${litSide}`, async context => {
    const {page} = await openApp(context);
    await generatePostcard(page, {birthDate: FIRST_QUARTER_DATE, query});

    const png = await downloadSharedImage(page);

    assert.deepEqual(await sampleMoonlight(page, png), expectedSamples);
  });
}

test('a saved image survives a reload, until its card is deleted', async context => {
  const {page} = await openApp(context);
  await generatePostcard(page);
  await pressControl(page, 'Save');
  await page.getByText('Saved to your postcards').waitFor();

  await page.reload();
  await openGallery(page);
  await pressControl(page, /^The night you arrived/);
  assert.equal(await countSavedImages(page), 1);
  await pressControl(page, 'Delete');
  await pressControl(page, 'Delete');
  await page.getByText('No postcards yet').waitFor();

  assert.equal(await countSavedImages(page), 0);
});

test('the city list loads only when the Postcard screen opens', async context => {
  const {page} = await openApp(context);
  const isCityList = url => /\/cities-.*\.js$/.test(url);
  const launchUrls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(entry => entry.name),
  );
  assert.deepEqual(launchUrls.filter(isCityList), []);

  const responseEvent = page.waitForResponse(response =>
    isCityList(response.url()),
  );
  await pressControl(page, 'Moon Postcard');

  assert.ok((await responseEvent).ok());
});

test('the gallery reaches its 100th card without keeping the rest mounted', async context => {
  const {page} = await openApp(context, {
    storedEntries: createStoredPostcards(100),
  });
  await openGallery(page);
  const tiles = page.getByRole('button', {name: /\d{4}/});

  for (let cardNumber = 7; cardNumber <= 99; cardNumber += 4) {
    await page
      .getByText(`Card ${cardNumber}`, {exact: true})
      .scrollIntoViewIfNeeded();
  }

  assert.ok((await tiles.count()) < 50);
});
