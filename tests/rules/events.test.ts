import {
  collection,
  getCount,
  getDocs,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore/lite';
import { getDatabase, isAllowed, isSetAllowed, seedDocument } from '../support/rules';

beforeEach(() => seedDocument('events/walk', { title: 'Morning walk', checkInCode: 'WALK25' }));

it.each([
  ['query', getDocs],
  ['count', getCount],
])('denies a resident a %s of events by checkInCode', async (_, runQuery) => {
  const events = collection(getDatabase('owner'), 'events');
  expect(await isAllowed(runQuery(query(events, where('checkInCode', '==', 'WALK25'))))).toBe(
    false,
  );
});

it('denies the owner a well-formed check-in', async () => {
  const checkIn = { userId: 'owner', eventId: 'walk', checkedInAt: serverTimestamp() };
  expect(await isSetAllowed('owner', 'users/owner/checkIns/walk', checkIn)).toBe(false);
});

it('denies the owner a well-formed event point entry', async () => {
  const date = '2027-01-08';
  const entry = {
    id: 'event_walk',
    userId: 'owner',
    date,
    reason: 'event',
    refId: 'walk',
    points: 20,
    awardedOn: date,
  };
  expect(await isSetAllowed('owner', 'users/owner/points/event_walk', entry)).toBe(false);
});
