import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

/** The headless shell comes first: it opens a page without also rendering a browser window. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium'];

const CHROMIUM_FLAGS = [
  // A page is open for seconds, so the optimising compilers cost more CPU than they save.
  '--js-flags=--max-opt=1',
  // These let Chromium run without a GPU or internet access.
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findExecutablePath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory: string) => path.join(directory, name)),
  ).find(existsSync);
  if (executablePath === undefined) throw new Error('chromium was not found on PATH');
  return executablePath;
}

/** Launches the system's Chromium, headless and with an empty profile. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findExecutablePath(), args: CHROMIUM_FLAGS });
}
