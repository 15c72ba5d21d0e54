import { createEmulatorContext } from '../../dev/emulators/adminContext';
import { expectRefusal, parseJapanTime } from '../support/backend';
import { storeEvent } from '../support/events';
import { callAsNewUser } from '../support/httpCallable';

it('listEvents returns neither checkInCode nor a field that staff added', async () => {
  const startsAt = parseJapanTime('2020-05-10T09:00');
  const endsAt = parseJapanTime('2020-05-10T12:00');
  const id = await storeEvent(createEmulatorContext(), { startsAt, endsAt, memo: 'Code: WALK25' });

  const { events } = await callAsNewUser('listEvents', { month: '2020-05' });

  expect(events.find((event) => event.id === id)).toEqual({
    id,
    title: 'Morning walk',
    titleEn: null,
    description: 'An easy 4 km walk.',
    descriptionEn: null,
    venue: 'Central Park',
    venueEn: null,
    municipalityId: '35204',
    startsAt,
    endsAt,
    points: 20,
  });
});

it.each([
  ['listEvents', 'month 13', { month: '2027-13' }],
  ['listEvents', 'a date', { month: '2027-01-08' }],
  ['listEvents', 'year 0', { month: '0000-01' }],
  ['listEvents', 'a number', { month: 202701 }],
  ['checkIn', 'a path as eventId', { eventId: 'walk/notes/1', code: 'WALK25' }],
  ['checkIn', 'an oversized eventId', { eventId: 'a'.repeat(129), code: 'WALK25' }],
  ['checkIn', 'an oversized code', { eventId: 'walk', code: 'A'.repeat(65) }],
  ['checkIn', 'a numeric code', { eventId: 'walk', code: 123456 }],
  ['checkIn', 'a null code', { eventId: 'walk', code: null }],
])('%s refuses %s with invalid_argument', async (functionName, _, input) => {
  await expectRefusal(callAsNewUser(functionName, input), 'invalid_argument');
});
