import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../../functions/src/runtime/serverContext';

/** Uses the Admin SDK's application default credentials. */
export function createProjectContext(projectId: string): ServerContext {
  const app = initializeApp({ projectId });
  return { firestore: getFirestore(app), auth: getAuth(app), now: Date.now() };
}
