import firebaseConfig from '../../firebase.json';
import { FUNCTIONS_REGION } from '../../src/domain/api/callables';

export const PROJECT_ID = 'demo-sanpoint';
export const EMULATOR_HOST = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1';

/** Added to every port, so that tests can run beside the preview, or two checkouts side by side. */
export const PORT_OFFSET = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);

export const AUTH_PORT = firebaseConfig.emulators.auth.port + PORT_OFFSET;
export const FIRESTORE_PORT = firebaseConfig.emulators.firestore.port + PORT_OFFSET;
export const FUNCTIONS_PORT = firebaseConfig.emulators.functions.port + PORT_OFFSET;
export const INSPECTOR_PORT = 9229 + PORT_OFFSET;
export const METRO_PORT = 8081 + PORT_OFFSET;

export function getFunctionUrl(functionName: string): string {
  return `http://${EMULATOR_HOST}:${FUNCTIONS_PORT}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}
