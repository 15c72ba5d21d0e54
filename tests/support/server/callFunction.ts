import { AUTH_PORT, EMULATOR_HOST, getFunctionUrl } from '../../../dev/emulators/addresses';
import { createTestUser } from '../account/testUsers';
import { createTestContext } from './contexts';

const SIGN_IN_URL = `http://${EMULATOR_HOST}:${AUTH_PORT}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo`;

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', connection: 'close', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

export async function exchangeCustomToken(token) {
  return (await postJson(SIGN_IN_URL, { token, returnSecureToken: true })).idToken;
}

export async function createIdToken(userId, claims = {}) {
  return exchangeCustomToken(await createTestContext().auth.createCustomToken(userId, claims));
}

/** Sends a callable's HTTP request. Rejects with the reply's `error` object. */
export async function callFunction(functionName, data, idToken?) {
  const headers = idToken ? { authorization: `Bearer ${idToken}` } : {};
  const reply = await postJson(getFunctionUrl(functionName), { data }, headers);
  if (reply.error) throw reply.error;
  return reply.result;
}

export async function callAsNewUser(functionName, data) {
  const { userId } = await createTestUser(createTestContext());
  return callFunction(functionName, data, await createIdToken(userId));
}
