import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Browser, Page} from 'playwright-core';
import {launchChromium} from '../scripts/launchChromium';

export const PHONE_SIZES = {
  small: {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  medium: {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  large: {width: 430, height: 932, insets: {top: 59, bottom: 34}},
  landscape: {
    width: 844,
    height: 390,
    insets: {top: 0, bottom: 21, left: 47, right: 47},
  },
};

export interface OpenOptions {
  theme?: 'night' | 'day';
  /** Installs Playwright's clock at this time. It then runs on, and `page.clock` can move it. */
  startTime?: string;
  /** Storage entries that exist before the first launch. */
  storedEntries?: Record<string, string>;
  locale?: string;
  /** Off by default, as under Reduce Motion, because a click during a transition can miss. */
  isAnimated?: boolean;
  pixelRatio?: number;
}

export interface PreviewPage {
  page: Page;
  /** Console errors, uncaught exceptions and requests to any other host. */
  problems: string[];
}

export async function setPhoneSize(
  page: Page,
  sizeName: keyof typeof PHONE_SIZES,
) {
  const {width, height, insets} = PHONE_SIZES[sizeName];
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize({width, height});
}

export async function openApp(
  browser: Browser,
  url: string,
  options: OpenOptions = {},
): Promise<PreviewPage> {
  const {
    theme = 'night',
    startTime,
    storedEntries,
    locale = 'en-GB',
    isAnimated,
    pixelRatio = 1,
  } = options;
  const settings = {theme, isHapticsEnabled: true, isMixedWithOthers: false};
  const entries = {
    'slice/settings': JSON.stringify(settings),
    ...storedEntries,
  };
  const page = await browser.newPage({
    locale,
    timezoneId: 'Europe/London',
    deviceScaleFactor: pixelRatio,
    reducedMotion: isAnimated ? 'no-preference' : 'reduce',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: new URL(url).origin,
          localStorage: Object.entries(entries).map(([name, value]) => ({
            name,
            value,
          })),
        },
      ],
    },
  });

  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on(
    'console',
    message => message.type() === 'error' && problems.push(message.text()),
  );
  page.on('request', request => {
    if (request.url().startsWith('http') && !request.url().startsWith(url)) {
      problems.push(`Outside request to ${request.url()}`);
    }
  });

  page.setDefaultTimeout(20_000);
  await setPhoneSize(page, 'medium');
  if (startTime) {
    await page.clock.install({time: startTime});
  }
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
  return {page, problems};
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;

/** Builds the preview for production, serves it on a free port, and starts Chromium. */
export async function startPreview() {
  const vite = await import('vite');
  const outDir = mkdtempSync(join(tmpdir(), 'moonlull-preview-'));
  const config = {
    configFile: 'vite.config.mts',
    logLevel: 'error',
    build: {outDir},
    preview: {port: 0},
  } as const;
  await vite.build(config);
  const server = await vite.preview(config);
  const url = server.resolvedUrls?.local[0] ?? '';
  const browser = await launchChromium([
    '--autoplay-policy=no-user-gesture-required',
    // The microphone stand-in then hears only what a test plays into it.
    '--deny-permission-prompts',
  ]);

  return {
    url,
    browser,
    openApp: (options?: OpenOptions) => openApp(browser, url, options),
    async stop() {
      await browser.close();
      await server.close();
      rmSync(outDir, {recursive: true});
    },
  };
}
