import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import { version } from '../../package.json';
import type { AppConfig } from '../../src/platform/AppConfig';
import { readCourse, readPrefectureMap } from '../../src/platform/prefectureFiles';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '../../src/services/backend/firebaseClients';
import {
  AUTH_PORT,
  EMULATOR_HOST,
  FIRESTORE_PORT,
  FUNCTIONS_PORT,
  getFunctionUrl,
  PROJECT_ID,
} from './addresses';

export const EMULATOR_APP_CONFIG: AppConfig = {
  firebase: { apiKey: 'demo-api-key', projectId: PROJECT_ID, appId: 'demo-app' },
  prefecture: { name: '山口県', nameEn: 'Yamaguchi Prefecture' },
  map: readPrefectureMap(),
  course: readCourse(),
  contactEmail: 'sanpoint@pref.example',
  bloodPressurePageUrl: getFunctionUrl('serveStaticPage/blood-pressure'),
  invitationPageUrl: getFunctionUrl('serveStaticPage/join'),
  appVersion: version,
  storeUrl: 'https://store.example/sanpoint',
};

export function createEmulatorClients(
  persistence: Persistence,
  projectId: string = PROJECT_ID,
  appName?: string,
): FirebaseClients {
  const options = { ...EMULATOR_APP_CONFIG.firebase, projectId };
  const clients = createFirebaseClients(options, persistence, appName);
  connectAuthEmulator(clients.auth, `http://${EMULATOR_HOST}:${AUTH_PORT}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, EMULATOR_HOST, FIRESTORE_PORT);
  connectFunctionsEmulator(clients.functions, EMULATOR_HOST, FUNCTIONS_PORT);
  return clients;
}
