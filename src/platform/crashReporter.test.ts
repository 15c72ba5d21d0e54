jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

// The SDK starts an interval at import, which would keep the Jest worker alive.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = jest.requireActual('@sentry/react-native');
const { createSentryCrashReporter } = jest.requireActual('./crashReporter');

const PERSONAL_DATA = 'users/resident-1/records/weight-64.2';
const fetchMock = jest.spyOn(globalThis, 'fetch');
let crashReporter;

async function readSentEnvelopes() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, request]) => request.body);
}

async function readSentEvents() {
  const envelopes = await readSentEnvelopes();
  // An envelope's lines are its header, the item's header and the item.
  return envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));
}

beforeAll(() => {
  // In development mode, the SDK sends each stack to Metro for symbolication.
  jest.replaceProperty(globalThis, '__DEV__', false);
  crashReporter = createSentryCrashReporter('https://key@sentry.example/1');
});

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue(new Response());
});

it('sends an error with its type, stack, release and operating system', async () => {
  crashReporter.reportError(new RangeError('stepCount is negative'));

  const [event] = await readSentEvents();
  expect(event).toMatchObject({
    release: 'sanpoint@1.2.3',
    tags: { 'os.name': 'ios' },
    exception: {
      values: [
        {
          type: 'RangeError',
          stacktrace: {
            frames: expect.arrayContaining([
              expect.objectContaining({ lineno: expect.any(Number) }),
            ]),
          },
        },
      ],
    },
  });
});

it('sends a failure with its tags, grouped by code', async () => {
  crashReporter.reportFailure('sync_failed', { reason: 'unavailable' });

  expect(await readSentEvents()).toMatchObject([
    { message: 'sync_failed', fingerprint: ['sync_failed'], tags: { reason: 'unavailable' } },
  ]);
});

it.each([
  ['an error message', new Error(`No document at ${PERSONAL_DATA}`)],
  [
    'a multi-line error message',
    new Error(`Request failed\n${PERSONAL_DATA} at https://host.example/`),
  ],
  ['the cause of an error', new Error('Upload failed', { cause: new Error(PERSONAL_DATA) })],
  ['a thrown string', PERSONAL_DATA],
  ['a thrown object', { path: PERSONAL_DATA }],
])('omits personal data in %s', async (_description, error) => {
  crashReporter.reportError(error);

  expect(await readSentEnvelopes()).toEqual([expect.not.stringMatching(/resident-1|weight-64/)]);
});

it('omits the user, contexts and breadcrumbs of the scope', async () => {
  Sentry.withScope((scope) => {
    scope.setUser({ id: PERSONAL_DATA });
    scope.setContext('device', { name: PERSONAL_DATA });
    scope.addBreadcrumb({ message: PERSONAL_DATA });
    crashReporter.reportFailure('upload_refused', {});
  });

  expect(await readSentEnvelopes()).toEqual([expect.not.stringContaining(PERSONAL_DATA)]);
});

it('tells Sentry not to infer the IP address', async () => {
  crashReporter.reportFailure('storage_failed', {});

  expect(await readSentEvents()).toMatchObject([{ sdk: { settings: { infer_ip: 'never' } } }]);
});

it('does not resend an event whose request failed', async () => {
  fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
  crashReporter.reportFailure('reported_offline', {});
  await Sentry.flush();

  crashReporter.reportFailure('reported_online', {});

  expect(await readSentEvents()).toMatchObject([
    { message: 'reported_offline' },
    { message: 'reported_online' },
  ]);
});
