import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAME = 'chromium';

/** Lets Chromium run without a GPU or internet access. */
const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findExecutablePath(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory: string) => path.join(directory, EXECUTABLE_NAME))
    .find(existsSync);
  if (executablePath === undefined) throw new Error(`${EXECUTABLE_NAME} was not found on PATH`);
  return executablePath;
}

/** Launches the system's Chromium, headless and with an empty profile. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findExecutablePath(), args: CHROMIUM_FLAGS });
}
