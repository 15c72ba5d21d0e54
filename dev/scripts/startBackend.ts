import { MINUTE_MS } from '../../src/domain/dates';
import { createEmulatorContext } from '../emulators/adminContext';
import { runRankingJob } from '../emulators/runRankingJob';
import { startEmulators } from '../emulators/startEmulators';
import { seedPrefecture } from '../seed/seedPrefecture';
import { startProcess } from './processes';

/** Starts and seeds the emulators, and rebuilds the functions whenever their source changes. */
export async function startBackend(): Promise<void> {
  await startEmulators();
  await seedPrefecture(createEmulatorContext());
  startProcess('npm', ['run', '--silent', 'watch', '--workspace', 'functions']);
  console.log('Backend ready');
}

/** Stands in for the hourly schedule. */
export function scheduleRankingJob(): void {
  setInterval(() => void runRankingJob().catch(console.error), MINUTE_MS);
}
