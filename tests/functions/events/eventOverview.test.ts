import { readEventVersions, readNextEvent } from '../../../functions/src/events/eventOverview';
import { handleListEvents } from '../../../functions/src/events/listEvents';
import { HOUR_MS } from '../../../src/domain/dates';
import { storeEvent } from '../../support/events/storeEvent';
import { createIsolatedContext } from '../../support/server/contexts';

let context;

function storeEventInHours(startHours, endHours, fields) {
  const [startsAt, endsAt] = [startHours, endHours].map((hours) => context.now + hours * HOUR_MS);
  return storeEvent(context, { startsAt, endsAt, ...fields });
}

beforeEach(() => {
  context = { ...createIsolatedContext(), user: { municipalityId: '35204' } };
});

describe('readNextEvent', () => {
  it('returns null without events', async () => {
    expect(await readNextEvent(context)).toBeNull();
  });

  it.each([
    ['is running', 'other', -1, 1, {}],
    ['is prefecture-wide', 'other', 24, 26, { municipalityId: undefined }],
    ['is in another municipality', 'february', 24, 26, { municipalityId: '35202' }],
    ['is cancelled', 'february', 24, 26, { cancelledAt: 1 }],
    ['has ended', 'february', -3, -1, {}],
    ['has run since yesterday', 'february', -24, 100, {}],
  ])(
    'when an earlier event %s, returns %j',
    async (_, expectedId, startHours, endHours, fields) => {
      await storeEventInHours(720, 722, { id: 'february' });
      await storeEventInHours(startHours, endHours, { id: 'other', ...fields });
      expect(await readNextEvent(context)).toMatchObject({ id: expectedId });
    },
  );
});

it('readEventVersions returns the version that listEvents accepts as current', async () => {
  await storeEvent(context);
  const knownVersion = (await readEventVersions(context))['2027-01'];
  expect(await handleListEvents(context, { month: '2027-01', knownVersion })).toEqual({
    isUnchanged: true,
  });
});
