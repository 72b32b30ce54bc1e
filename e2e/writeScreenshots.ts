import type {Page} from 'playwright-core';
import {setPhoneSize, startPreview} from './preview';
import {loadScenarios, openScenario} from './scenario';

// Usage: npm run screenshots [-- NAME_PREFIX...]

const OUTPUT_DIRECTORY = 'build/screenshots';
const LARGE_TEXT_SCALE = 1.5;

/** Imitates the phone's text size setting, from which pictures and numerals (40 px and up) are exempt. */
function enlargeText(page: Page) {
  return page.evaluate(scale => {
    const sizes = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir="auto"]:not([role="img"] *)',
      ),
    ].map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {
        element,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    });
    for (const {element, fontSize, lineHeight} of sizes.filter(
      size => size.fontSize < 40,
    )) {
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = lineHeight ? `${lineHeight * scale}px` : '';
    }
  }, LARGE_TEXT_SCALE);
}

async function writeScreenshot(page: Page, name: string) {
  // Layout takes real time to be observed, and clock time to be applied.
  await page.waitForTimeout(150);
  await page.clock.runFor(50);
  await page.screenshot({path: `${OUTPUT_DIRECTORY}/${name}.png`});
}

async function writeScreenshots(namePrefixes: string[]) {
  const scenarios = loadScenarios().filter(
    ({name}) =>
      namePrefixes.length === 0 ||
      namePrefixes.some(prefix => name.startsWith(prefix)),
  );
  const preview = await startPreview();
  try {
    for (const scenario of scenarios) {
      for (const theme of ['night', 'day'] as const) {
        const {page, problems} = await openScenario(preview, scenario, {
          theme,
          pixelRatio: 2,
        });
        for (const size of scenario.sizes ??
          (['small', 'large', 'medium'] as const)) {
          await setPhoneSize(page, size);
          await writeScreenshot(page, `${scenario.name}.${theme}.${size}`);
        }
        await enlargeText(page);
        await writeScreenshot(page, `${scenario.name}.${theme}.largeText`);
        await page.context().close();
        console.log(`${scenario.name} (${theme})`, ...problems);
      }
    }
  } finally {
    await preview.stop();
  }
  console.log(`Wrote ${OUTPUT_DIRECTORY}/`);
}

writeScreenshots(process.argv.slice(2));
