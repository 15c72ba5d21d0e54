import { deleteApp, getApps } from 'firebase/app';
import { connectAuthEmulator, signInAnonymously } from 'firebase/auth';
import { AUTH_PORT, EMULATOR_HOST, PROJECT_ID } from '../../../dev/emulators/addresses';
import { createFakeSecureStorage, FakeStorage } from '../../../dev/fakes/FakeStorage';
import { createAuthPersistence } from '../../../src/services/backend/authPersistence';
import { getFailureReason } from '../../../src/services/backend/failure';
import { createFirebaseClients } from '../../../src/services/backend/firebaseClients';
import { delayNextRequest } from '../../support/phone/delayNextRequest';

let keychain: FakeStorage;

function deleteApps() {
  return Promise.all(getApps().map(deleteApp));
}

async function startAuth(apiKey: string) {
  await deleteApps();
  const persistence = createAuthPersistence(createFakeSecureStorage(keychain));
  const { auth } = createFirebaseClients({ apiKey, projectId: PROJECT_ID }, persistence);
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${AUTH_PORT}`, { disableWarnings: true });
  await auth.authStateReady();
  return auth;
}

beforeEach(() => {
  keychain = new FakeStorage();
});

afterEach(deleteApps);

it('keeps the sign-in when apiKey changes', async () => {
  const { user } = await signInAnonymously(await startAuth('first-api-key'));

  const auth = await startAuth('second-api-key');

  expect(auth.currentUser?.uid).toBe(user.uid);
});

it('keeps the sign-in when the reply to an earlier attempt arrives late', async () => {
  const auth = await startAuth('first-api-key');
  const delayedRequest = delayNextRequest(({ url }) => url.includes('accounts:signUp'));
  const firstAttempt = signInAnonymously(auth);
  const sendFirstRequest = await delayedRequest;
  const { user } = await signInAnonymously(auth);

  sendFirstRequest();
  await Promise.allSettled([firstAttempt]);

  expect(auth.currentUser?.uid).toBe(user.uid);
});

it('reports storage_failed when the sign-in cannot be stored', async () => {
  const auth = await startAuth('first-api-key');
  keychain.shouldFailWrite = () => true;

  expect(await signInAnonymously(auth).catch(getFailureReason)).toBe('storage_failed');
});

// A release that reads another key, for example after an SDK upgrade, loses every account.
it('stores the sign-in under the key of the first release', async () => {
  await signInAnonymously(await startAuth('first-api-key'));
  expect([...keychain.items.keys()]).toEqual(['secure/firebase_3aauthUser_3a_5bDEFAULT_5d']);
});
