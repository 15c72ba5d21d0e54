import { createEmulatorContext } from '../emulators/adminContext';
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
