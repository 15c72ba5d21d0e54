import { FUNCTIONS_PORT } from '../../../dev/emulators/addresses';
import { TEST_PROJECT_ID } from '../server/contexts';

jest.mock('../../../functions/src/runtime/serverContext', () => ({
  createServerContext: () => jest.requireActual('../server/contexts').createTestContext(),
}));

let callables;

/** Loaded on first use, so that the test file's own `jest.mock` calls apply to the functions. */
function loadCallables() {
  if (callables === undefined) {
    callables = jest.requireActual('../../../dev/emulators/inProcessCallables');
    callables.connectCallables(TEST_PROJECT_ID);
  }
  return callables;
}

const nodeFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  const url = String(input);
  const isCallable = url.includes(`:${FUNCTIONS_PORT}/`) && loadCallables().isCallableUrl(url);
  if (!isCallable) return nodeFetch(input, init);
  const authorization = new Headers(init.headers).get('authorization');
  return callables.runCallable({ url, body: init.body, authorization });
};
