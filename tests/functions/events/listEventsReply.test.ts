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
