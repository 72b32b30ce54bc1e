import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import type {Page} from 'playwright-core';
import {launchChromium} from '../launchChromium';
import {
  createMoonViewport,
  createSilhouette,
  createSvg,
  FULL_VIEWPORT,
  ICON_VIEWPORT,
  MOON_LAYER,
  SKY_LAYER,
} from './drawings';

const ANDROID_RES = 'android/app/src/main/res';
const IOS_APP = 'ios/Moonlull';
const IOS_IMAGES = `${IOS_APP}/Images.xcassets`;

const ICON = createSvg([SKY_LAYER, MOON_LAYER], ICON_VIEWPORT);
const LAUNCH_MOON = createSvg([MOON_LAYER], createMoonViewport(72));

/** Android derives the other screen densities from xxxhdpi. */
const IMAGES = [
  {path: `${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`, svg: ICON, size: 1024},
  {
    path: `${IOS_IMAGES}/LaunchMoon.imageset/LaunchMoon@2x.png`,
    svg: LAUNCH_MOON,
    size: 400,
  },
  {
    path: `${IOS_IMAGES}/LaunchMoon.imageset/LaunchMoon@3x.png`,
    svg: LAUNCH_MOON,
    size: 600,
  },
  {path: `${IOS_APP}/now_playing.png`, svg: ICON, size: 600},
  {path: `${ANDROID_RES}/drawable-nodpi/now_playing.png`, svg: ICON, size: 512},
  {
    path: `${ANDROID_RES}/mipmap-xxxhdpi/ic_launcher_background.png`,
    svg: createSvg([SKY_LAYER], FULL_VIEWPORT),
    size: 432,
  },
  {
    path: `${ANDROID_RES}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    svg: createSvg([MOON_LAYER], FULL_VIEWPORT),
    size: 432,
  },
];

const VECTOR_DRAWABLES = {
  ic_launcher_monochrome: createSilhouette(108, createMoonViewport(108)),
  ic_notification: createSilhouette(24, createMoonViewport(44)),
};

/** Chromium writes an opaque image without an alpha channel, as the App Store requires. */
async function renderPng(page: Page, svg: string, size: number) {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(
    `<style>body{margin:0}svg{display:block}</style>${svg}`,
  );
  return page.screenshot({omitBackground: true});
}

async function writeOutput(path: string, content: string | Buffer) {
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, content);
  console.log(path);
}

async function main() {
  for (const [name, xml] of Object.entries(VECTOR_DRAWABLES)) {
    await writeOutput(`${ANDROID_RES}/drawable/${name}.xml`, xml);
  }
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const {path, svg, size} of IMAGES) {
      await writeOutput(path, await renderPng(page, svg, size));
    }
  } finally {
    await browser.close();
  }
}

main();
