import { FIRESTORE_PORT } from '../../../dev/emulators/addresses';
import { uploadRules } from '../../../dev/emulators/projects';
import { seedMunicipalities } from '../../../dev/seed/seedMunicipalities';
import { network, waitForIdleNetwork } from '../phone/network';
import { createTestContext, TEST_PROJECT_ID } from '../server/contexts';
import { checkQueryRequest } from './failOnUnindexedQuery';
import { MIDNIGHT_WAIT_TIMEOUT_MS, waitPastMidnight } from './waitPastMidnight';

const nodeFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  if (/:run(Aggregation)?Query/.test(String(input))) checkQueryRequest(JSON.parse(init.body));

  if (String(input).includes(`:${FIRESTORE_PORT}/`)) return nodeFetch(input, init);

  // Loading modules can block for longer than the other emulators keep an idle connection open.
  const headers = new Headers(init?.headers);
  headers.set('connection', 'close');
  return nodeFetch(input, { ...init, headers });
};
network.install();

// gifted-charts and the query persister leave timers running, which must not outlive the file.
const timeouts = new Set<ReturnType<typeof setTimeout>>();
const nodeSetTimeout = globalThis.setTimeout;
globalThis.setTimeout = Object.assign((...timerArguments) => {
  const timeout = nodeSetTimeout(...timerArguments).unref();
  timeouts.add(timeout);
  return timeout;
}, nodeSetTimeout);

beforeAll(waitPastMidnight, MIDNIGHT_WAIT_TIMEOUT_MS);
beforeAll(() => uploadRules(TEST_PROJECT_ID));
beforeAll(() => seedMunicipalities(createTestContext()));

beforeEach(() => {
  network.requests = [];
  network.interceptor = null;
  network.setConnected(true);
});

afterAll(async () => {
  jest.useRealTimers();
  await waitForIdleNetwork();
  timeouts.forEach(clearTimeout);
});
