import { PROJECT_ID } from '../../../dev/emulators/addresses';
import { createEmulatorContext } from '../../../dev/emulators/adminContext';
import { createProjectId } from '../../../dev/emulators/projects';
import { parseJapanTime } from '../parseJapanTime';
import { getServerTime } from './serverClock';

/**
 * The project of this test file's phones and callables. Only files that use the Functions emulator
 * share one.
 */
export const TEST_PROJECT_ID = globalThis.USES_FUNCTIONS_EMULATOR ? PROJECT_ID : createProjectId();

/** Returns the context in which this test file's callables run. */
export function createTestContext() {
  const { firestore } = createEmulatorContext(TEST_PROJECT_ID);
  return { ...createEmulatorContext(), firestore, now: getServerTime() };
}

/** Returns a context on an empty emulator project, for handlers that a test calls directly. */
export function createIsolatedContext(now = parseJapanTime('2027-01-08T12:00')) {
  return { ...createEmulatorContext(createProjectId()), now };
}

/** Returns a copy of `context` at `dateTime` in Japan time. */
export function setContextTime<Context>(context: Context, dateTime: string): Context {
  return { ...context, now: parseJapanTime(dateTime) };
}
