import { storeEvent } from '../../support/events/storeEvent';
import { parseJapanTime } from '../../support/parseJapanTime';
import { callAsNewUser } from '../../support/server/callFunction';
import { createTestContext } from '../../support/server/contexts';

it('listEvents returns neither checkInCode nor a field that staff added', async () => {
  const startsAt = parseJapanTime('2020-05-10T09:00');
  const endsAt = parseJapanTime('2020-05-10T12:00');
  const id = await storeEvent(createTestContext(), { startsAt, endsAt, memo: 'Code: WALK25' });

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

it('getEvent returns the optional fields, and no checkInCode', async () => {
  const fields = {
    startsAt: parseJapanTime('2020-06-10T09:00'),
    endsAt: parseJapanTime('2020-06-10T12:00'),
    category: 'walk',
    address: '萩市江向552-2',
    url: 'http://example.jp/',
    phone: '083-000-0100',
    feeText: '300円',
    applicationText: '電話で申込',
    cancelledAt: parseJapanTime('2020-06-09T12:00'),
    cancellationReason: '台風のため',
  };
  const eventId = await storeEvent(createTestContext(), { ...fields, municipalityId: undefined });

  const { event } = await callAsNewUser('getEvent', { eventId });

  expect(event).toEqual({
    ...fields,
    id: eventId,
    title: 'Morning walk',
    titleEn: null,
    description: 'An easy 4 km walk.',
    descriptionEn: null,
    venue: 'Central Park',
    venueEn: null,
    municipalityId: null,
    points: 20,
  });
});
