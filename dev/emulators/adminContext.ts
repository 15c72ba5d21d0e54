import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../../functions/src/runtime/serverContext';
import { AUTH_PORT, EMULATOR_HOST, FIRESTORE_PORT, PROJECT_ID } from './addresses';

export function setEmulatorEnvironment(): void {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${FIRESTORE_PORT}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${AUTH_PORT}`;
}

/** Connects the Admin SDK to the emulators. Each `projectId` has its own data. */
export function createEmulatorContext(projectId: string = PROJECT_ID): ServerContext {
  setEmulatorEnvironment();
  const app = initializeApp({ projectId }, projectId);
  return { firestore: getFirestore(app), auth: getAuth(app), now: Date.now() };
}
