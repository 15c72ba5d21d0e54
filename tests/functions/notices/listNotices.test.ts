import { Query } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { handleListNotices, readNoticesRevision } from '../../../functions/src/notices/listNotices';
import { sendMessage } from '../../../functions/src/notices/sendMessage';
import { MINUTE_MS } from '../../../src/domain/dates';
import { createIsolatedUser, createTestUser, readUser } from '../../support/account/testUsers';
import { storeNotice } from '../../support/notices/storeNotice';
import { parseJapanTime } from '../../support/parseJapanTime';

jest.mock('firebase-functions/logger');

const NOW = parseJapanTime('2027-01-08T12:00');

let caller;

async function createOwnerContext(elapsedMs = 0) {
  return { ...caller, now: NOW + elapsedMs, user: await readUser(caller) };
}

async function listNotices() {
  return (await handleListNotices(await createOwnerContext(), {})).notices;
}

async function readRevision(elapsedMs = 0) {
  return readNoticesRevision(await createOwnerContext(elapsedMs));
}

function sendReply({ userId }) {
  return caller.firestore.runTransaction(async (transaction) =>
    sendMessage(caller, transaction, userId, { title: 'Reply', body: 'Thank you.' }),
  );
}

beforeEach(async () => {
  caller = await createIsolatedUser();
  warn.mockClear();
});
afterEach(() => jest.restoreAllMocks());

describe('listNotices', () => {
  it.each([
    ['for the prefecture', 1, {}],
    ['for the caller’s municipality', 1, { municipalityId: '35204' }],
    ['for another municipality', 0, { municipalityId: '35202' }],
    ['that starts in 1 ms', 0, { startsAt: new Date(NOW + 1) }],
    ['that ends now', 1, { endsAt: new Date(NOW) }],
    ['that ended 1 ms ago', 0, { startsAt: new Date(NOW - 2), endsAt: new Date(NOW - 1) }],
  ])('returns a notice %s %i times', async (_, expectedCount, fields) => {
    await storeNotice(caller, fields);
    expect(await listNotices()).toHaveLength(expectedCount);
  });

  it('omits a field that staff added', async () => {
    await storeNotice(caller, { id: 'typhoon', url: 'https://example.jp/', memo: 'Draft by Sato' });
    expect(await listNotices()).toEqual([
      {
        id: 'typhoon',
        title: 'Typhoon warning',
        body: 'The walk is cancelled.',
        startsAt: NOW,
        url: 'https://example.jp/',
      },
    ]);
  });

  it('orders notices and messages together, newest first', async () => {
    await storeNotice(caller, { startsAt: new Date(NOW - 1) });
    await sendReply(caller);
    expect(await listNotices()).toMatchObject([
      { title: 'Reply', isPrivate: true },
      { title: 'Typhoon warning' },
    ]);
  });

  it('omits a message to another resident', async () => {
    await sendReply(await createTestUser(caller));
    expect(await listNotices()).toEqual([]);
  });

  it('returns an added notice before the cache expires', async () => {
    await listNotices();
    await storeNotice(caller);
    expect(await listNotices()).toHaveLength(1);
  });

  it('logs a notice without startsAt', async () => {
    await caller.firestore.doc('notices/undated').set({ title: 'Title', body: 'Body' });
    await listNotices();
    expect(warn.mock.lastCall[1]).toMatchObject({ id: 'undated', field: 'startsAt' });
  });
});

describe.each([
  ['url', 'http://example.jp/'],
  ['url', 'javascript:alert(1)'],
  ['title', ''],
  ['startsAt', '2027-01-08'],
])('a notice whose %s is %j', (field, value) => {
  beforeEach(() => storeNotice(caller, { id: 'malformed', [field]: value }));

  it('is skipped, and the others are listed', async () => {
    await storeNotice(caller, { id: 'valid' });
    expect(await listNotices()).toMatchObject([{ id: 'valid' }]);
  });

  it('is logged with its id and field only', async () => {
    await listNotices();
    expect(warn.mock.calls).toEqual([
      ['invalid_staff_document', { collectionName: 'notices', id: 'malformed', field }],
    ]);
  });
});

describe('readNoticesRevision', () => {
  it('changes at once after a message', async () => {
    const revision = await readRevision();
    await sendReply(caller);
    expect(await readRevision()).not.toBe(revision);
  });

  it('changes within five minutes of an edit', async () => {
    await storeNotice(caller, { id: 'typhoon' });
    const revision = await readRevision();
    await storeNotice(caller, { id: 'typhoon', body: 'The walk goes ahead.' });
    expect(await readRevision(5 * MINUTE_MS)).not.toBe(revision);
  });

  it('runs no query while the cache is fresh', async () => {
    await readRevision();
    const spies = ['get', 'count'].map((method) => jest.spyOn(Query.prototype, method));
    await readRevision(3 * MINUTE_MS);
    expect(spies.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });
});
