import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError, type CallableFunction, type CallableRequest } from 'firebase-functions/https';
import * as deployedFunctions from '../../functions/src';
import { FUNCTIONS_PORT, PROJECT_ID } from './addresses';
import { setEmulatorEnvironment } from './adminContext';

export const CALLABLE_NAMES = Object.entries(deployedFunctions)
  .filter(([, { __endpoint }]) => __endpoint.callableTrigger)
  .map(([name]) => name);

interface CallableHttpRequest {
  url: string;
  body: string;
  authorization: string | null;
}

/**
 * Makes the functions in this process use the Firestore data of `projectId`. They use the default
 * project's Auth users, because the Auth emulator signs every client in to that project.
 */
export function connectCallables(projectId: string): void {
  setEmulatorEnvironment();
  const parameters = parseEnv(readFileSync(`functions/.env.${PROJECT_ID}`, 'utf8'));
  Object.assign(process.env, parameters, { GCLOUD_PROJECT: PROJECT_ID });
  getFirestore(initializeApp()).settings({ projectId });
}

function getFunctionName(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}

export function isCallableUrl(url: string): boolean {
  return url.includes(`:${FUNCTIONS_PORT}/`) && CALLABLE_NAMES.includes(getFunctionName(url));
}

/** Like the Functions emulator, this does not verify the token. */
function decodeCaller(authorization: string | null): Partial<CallableRequest['auth']> {
  const payload = authorization?.split('.')[1];
  if (payload === undefined) return undefined;
  const token = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return { uid: token.sub, token };
}

/** The callable protocol sends `undefined` as null. */
function createReply(body: object, status: number): Response {
  const json = JSON.stringify(body, (_key, value: unknown) => value ?? null);
  return new Response(json, { status });
}

/** Runs a deployed callable in this process. The Functions emulator can serve only one project. */
export async function runCallable(httpRequest: CallableHttpRequest): Promise<Response> {
  const { url, body, authorization } = httpRequest;
  const callable: CallableFunction<unknown, unknown> = Reflect.get(
    deployedFunctions,
    getFunctionName(url),
  );
  const request = { data: JSON.parse(body).data, auth: decodeCaller(authorization) };
  try {
    return createReply({ result: await callable.run(request as CallableRequest) }, 200);
  } catch (error) {
    if (error instanceof HttpsError) return createReply({ error }, error.httpErrorCode.status);
    console.error(error);
    return createReply({ error: new HttpsError('internal', 'INTERNAL') }, 500);
  }
}
