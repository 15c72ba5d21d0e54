import { readFileSync } from 'node:fs';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getFirestore,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore/lite';
import { EMULATOR_HOST, FIRESTORE_PORT } from '../../dev/emulators/addresses';
import { createProjectId } from '../../dev/emulators/projects';
import { createUserDocument } from '../../functions/src/firestore/userDocument';
import { TEST_ACCOUNT_INPUT } from './account/testUsers';

/** Importing this module gives each test a database that holds only these two users. */
const USER_IDS = ['owner', 'otherUser'];
const EMULATOR_ADMIN_TOKEN = 'owner';

let environment: RulesTestEnvironment;
const projectId = createProjectId();
const databasesByToken = new Map();

/** Uses the app's REST SDK. The full one reopens a stream after every denial, which is slow. */
function connectDatabase(mockUserToken) {
  const appName = JSON.stringify(mockUserToken ?? null);
  if (!databasesByToken.has(appName)) {
    const database = getFirestore(initializeApp({ projectId }, appName));
    connectFirestoreEmulator(database, EMULATOR_HOST, FIRESTORE_PORT, { mockUserToken });
    databasesByToken.set(appName, database);
  }
  return databasesByToken.get(appName);
}

/** `actor` is one of `USER_IDS`, or `signedOut`. */
export function getDatabase(actor: string, claims = {}) {
  return connectDatabase(actor === 'signedOut' ? undefined : { ...claims, sub: actor });
}

/** Writes as the server does, without the rules. */
export function seedDocument(path: string, data: object) {
  return setDoc(doc(connectDatabase(EMULATOR_ADMIN_TOKEN), path), data);
}

export function createUserData(userId: string) {
  return { ...createUserDocument(userId, TEST_ACCOUNT_INPUT, 0), createdAt: new Date() };
}

export function seedUser(userId: string, fields = {}) {
  return seedDocument(`users/${userId}`, { ...createUserData(userId), ...fields });
}

/** Resolves to whether the rules allowed `request`. Any other failure rejects. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

export function isGetAllowed(actor: string, path: string, claims = {}) {
  return isAllowed(getDoc(doc(getDatabase(actor, claims), path)));
}

export function isSetAllowed(actor: string, path: string, data: object, options = {}) {
  return isAllowed(setDoc(doc(getDatabase(actor), path), data, options));
}

export function isUpdateAllowed(actor: string, path: string, fields: object) {
  return isAllowed(updateDoc(doc(getDatabase(actor), path), fields));
}

export function isDeleteAllowed(actor: string, path: string) {
  return isAllowed(deleteDoc(doc(getDatabase(actor), path)));
}

export function isUserUpdateAllowed(fields: object, actor = 'owner') {
  return isUpdateAllowed(actor, 'users/owner', fields);
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId,
    firestore: {
      host: EMULATOR_HOST,
      port: FIRESTORE_PORT,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

beforeEach(async () => {
  await environment.clearFirestore();
  await Promise.all(USER_IDS.map((userId) => seedUser(userId)));
});

afterAll(() => environment.cleanup());
