import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath = directories
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
    .find(path => existsSync(path));
  if (!executablePath) {
    throw new Error(
      `PATH has no ${EXECUTABLE_NAMES.join(' or ')}. Install Chromium, or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function launchChromium(args: string[] = []) {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args,
  });
}
