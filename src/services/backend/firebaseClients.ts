import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { beforeAuthStateChanged, initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/api/callables';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** A sign-in that timed out can still succeed, and must not replace the user of a later attempt. */
function blockLateAnonymousSignIn(auth: Auth): void {
  beforeAuthStateChanged(auth, (nextUser) => {
    if (nextUser?.isAnonymous && auth.currentUser && auth.currentUser.uid !== nextUser.uid) {
      throw new Error('auth.currentUser is another user');
    }
  });
}

/** `appName` is part of the key under which Auth stores the user: it must never change on a phone. */
export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  // Firestore logs a failed request with its body, which holds health values.
  setLogLevel('silent');
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  blockLateAnonymousSignIn(auth);
  return {
    auth,
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
