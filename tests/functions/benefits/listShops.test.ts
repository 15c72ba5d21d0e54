import { Query } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { seedBenefits } from '../../../dev/seed/seedBenefits';
import { handleListShops } from '../../../functions/src/benefits/listShops';
import { MINUTE_MS } from '../../../src/domain/dates';
import { createIsolatedContext } from '../../support/server/contexts';

jest.mock('firebase-functions/logger');

const BAKERY = { name: 'Bakery', municipalityId: '35204', benefitText: '5% off' };

let context;

function storeShop(id, fields = {}) {
  return context.firestore.doc(`shops/${id}`).set({ ...BAKERY, ...fields });
}

async function listShops(elapsedMs = 0) {
  return (await handleListShops({ ...context, now: context.now + elapsedMs }, {})).shops;
}

beforeEach(async () => {
  context = createIsolatedContext();
  warn.mockClear();
  await storeShop('bakery');
});
afterEach(() => jest.restoreAllMocks());

it('omits a field that staff added', async () => {
  await storeShop('bakery', { contractNote: 'Renew in April' });
  expect(await listShops()).toEqual([{ id: 'bakery', ...BAKERY }]);
});

it('returns the optional fields of a shop without a municipality', async () => {
  const fields = {
    name: 'Spa',
    benefitText: '¥100 off',
    category: 'any text',
    address: '1-2-3',
    phone: '000-000-0000',
    hoursText: '9–17',
    url: 'https://spa.example/',
    benefitsByTier: { ゴールド: '¥300 off' },
  };
  await context.firestore.doc('shops/bakery').set(fields);
  expect(await listShops()).toEqual([{ id: 'bakery', ...fields }]);
});

it('returns a shop for every municipality of the demo seed', async () => {
  await seedBenefits(context);
  const municipalityIds = (await listShops()).flatMap(({ municipalityId }) => municipalityId ?? []);
  expect(new Set(municipalityIds).size).toBe(19);
});

it('omits the shops when knownVersion is current', async () => {
  const { version } = await handleListShops(context, {});
  expect(await handleListShops(context, { knownVersion: version })).toEqual({ isUnchanged: true });
});

describe('a malformed document', () => {
  beforeEach(() => storeShop('malformed', { municipalityId: 35204 }));

  it('is skipped, and the others are listed', async () => {
    expect(await listShops()).toMatchObject([{ id: 'bakery' }]);
  });

  it('is logged with its id and field only', async () => {
    await listShops();
    expect(warn.mock.calls).toEqual([
      [
        'invalid_staff_document',
        { collectionName: 'shops', id: 'malformed', field: 'municipalityId' },
      ],
    ]);
  });
});

describe('the cache', () => {
  beforeEach(() => listShops());

  it('reads no shop document within ten minutes', async () => {
    const runQuery = jest.spyOn(Query.prototype, 'get');
    await listShops(10 * MINUTE_MS - 1);
    expect(runQuery).not.toHaveBeenCalled();
  });

  it('lists an added shop at once', async () => {
    await storeShop('cafe');
    expect(await listShops()).toHaveLength(2);
  });

  it('returns an edit after ten minutes', async () => {
    await storeShop('bakery', { benefitText: '10% off' });
    expect(await listShops(10 * MINUTE_MS)).toMatchObject([{ benefitText: '10% off' }]);
  });
});
