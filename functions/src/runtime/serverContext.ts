import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { EpochMs } from '../../../src/domain/dates';

/** The dependencies of every handler. Tests supply their own `now`; a request cannot. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  now: EpochMs;
}

/** The claims of a verified ID token. */
export interface Caller {
  userId: string;
  tokenVersion: number;
}

/** The context of a signed-in request. */
export type CallerContext = ServerContext & Caller;

// The Firebase CLI's function discovery process does not inherit this variable from the shell.
if (process.env.FUNCTIONS_EMULATOR === 'true') process.env.METADATA_SERVER_DETECTION = 'none';

export function createServerContext(): ServerContext {
  // Repeated calls without options return the existing default app.
  const app = initializeApp();
  return { firestore: getFirestore(app), auth: getAuth(app), now: Date.now() };
}
