import { Query } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { handleListEvents } from '../../../functions/src/events/listEvents';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/dates';
import { storeEvent } from '../../support/events/storeEvent';
import { parseJapanTime } from '../../support/parseJapanTime';
import { createIsolatedContext } from '../../support/server/contexts';

jest.mock('firebase-functions/logger');

let context;

async function listTitles(elapsedMs = 0) {
  const now = context.now + elapsedMs;
  const { events } = await handleListEvents({ ...context, now }, { month: '2027-01' });
  return events.map(({ title }) => title);
}

function storeEventBetween(start, end, fields = {}) {
  return storeEvent(context, {
    startsAt: parseJapanTime(start),
    endsAt: parseJapanTime(end),
    ...fields,
  });
}

beforeEach(() => {
  context = createIsolatedContext();
  warn.mockClear();
});
afterEach(() => jest.restoreAllMocks());

describe('the events of 2027-01', () => {
  it.each([
    ['2026-12-31T22:00', '2026-12-31T23:59', 0],
    ['2026-12-31T22:00', '2027-01-01T00:30', 1],
    ['2026-11-01T09:00', '2027-03-31T17:00', 1],
    ['2027-01-31T23:59', '2027-02-01T09:00', 1],
    ['2027-02-01T00:00', '2027-02-01T09:00', 0],
  ])('include an event from %s to %s %i times', async (start, end, expectedCount) => {
    await storeEventBetween(start, end);
    expect(await listTitles()).toHaveLength(expectedCount);
  });

  it('are ordered by startsAt', async () => {
    await storeEventBetween('2027-01-10T09:00', '2027-01-10T10:00', { title: 'Second' });
    await storeEventBetween('2027-01-05T09:00', '2027-01-20T10:00', { title: 'First' });
    expect(await listTitles()).toEqual(['First', 'Second']);
  });

  it('include an event whose description is empty', async () => {
    await storeEvent(context, { description: '' });
    expect(await listTitles()).toEqual(['Morning walk']);
  });
});

describe.each([
  ['title', { title: undefined }],
  ['venue', { venue: '' }],
  ['municipalityId', { municipalityId: 35204 }],
  ['points', { points: '20' }],
  ['points', { points: -1 }],
  ['points', { points: 10_001 }],
  ['checkInCode', { checkInCode: undefined }],
  ['checkInCode', { checkInCode: null }],
  ['checkInCode', { checkInCode: 123456 }],
  ['startsAt', { startsAt: '2027-01-08 09:00' }],
  ['category', { category: 'party' }],
  ['url', { url: 'javascript:alert(1)' }],
  ['cancelledAt', { cancelledAt: true }],
  ['endsAt', { endsAt: undefined }],
  ['endsAt', { endsAt: '17:00' }],
  ['endsAt', { endsAt: parseJapanTime('2027-01-07T09:00') }],
])('a document with an invalid %s, %p', (field, fields) => {
  beforeEach(async () => {
    await storeEvent(context, { title: 'Valid' });
    await storeEvent(context, { id: 'malformed', ...fields });
  });

  it('is skipped, and the others are listed', async () => {
    expect(await listTitles()).toEqual(['Valid']);
  });

  it('is logged with its id and field only', async () => {
    await listTitles();
    expect(warn.mock.calls).toEqual([
      ['invalid_staff_document', { collectionName: 'events', id: 'malformed', field }],
    ]);
  });
});

describe('a call with knownVersion', () => {
  let input;

  beforeEach(async () => {
    await storeEvent(context);
    const { version } = await handleListEvents(context, { month: '2027-01' });
    input = { month: '2027-01', knownVersion: version };
  });

  it('omits the events when they are unchanged', async () => {
    expect(await handleListEvents(context, input)).toEqual({ isUnchanged: true });
  });

  it('returns the events after one is added', async () => {
    await storeEvent(context);
    expect((await handleListEvents(context, input)).events).toHaveLength(2);
  });
});

describe('the cache', () => {
  beforeEach(async () => {
    await storeEvent(context, { id: 'walk' });
    await listTitles();
  });

  it('reads no event document on a second call', async () => {
    const runQuery = jest.spyOn(Query.prototype, 'get');
    await listTitles(MINUTE_MS - 1);
    expect(runQuery).not.toHaveBeenCalled();
  });

  it('lists an added event at once', async () => {
    await storeEvent(context);
    expect(await listTitles()).toHaveLength(2);
  });

  it('omits a removed event at once', async () => {
    await context.firestore.doc('events/walk').delete();
    expect(await listTitles()).toEqual([]);
  });

  it('returns an edit after a minute', async () => {
    await storeEvent(context, { id: 'walk', title: 'Renamed' });
    expect(await listTitles(MINUTE_MS)).toEqual(['Renamed']);
  });

  it('logs an edit that removed startsAt after an hour', async () => {
    await storeEvent(context, { id: 'walk', startsAt: undefined });
    await listTitles(HOUR_MS);
    expect(warn.mock.lastCall[1]).toMatchObject({ id: 'walk', field: 'startsAt' });
  });
});
