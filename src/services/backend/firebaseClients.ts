import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, setLogLevel, type Firestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../../domain/api/callables';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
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
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
