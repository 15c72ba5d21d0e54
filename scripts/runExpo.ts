import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const PROJECT_ROOT = path.join(__dirname, '..');

/** Runs the Expo CLI offline, with `.env.example` in place of `.env`, and returns its stdout. */
export function runExpo(commandArguments: string[]): string {
  const exampleSettings = parseEnv(readFileSync(path.join(PROJECT_ROOT, '.env.example'), 'utf8'));
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...exampleSettings,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
}
