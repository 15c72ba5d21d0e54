import { Query } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { ShopCache } from '../../../functions/src/benefits/ShopCache';
import { MINUTE_MS } from '../../../src/domain/dates';
import { createIsolatedContext } from '../../support/server/contexts';

jest.mock('firebase-functions/logger');

const BAKERY = { name: 'Bakery', municipalityId: '35204', benefitText: '5% off' };

let context;
let cache;

function storeShop(id, fields = {}) {
  return context.firestore.doc(`shops/${id}`).set({ ...BAKERY, ...fields });
}

function listShops(elapsedMs = 0) {
  return cache.listShops({ ...context, now: context.now + elapsedMs });
}

beforeEach(async () => {
  context = createIsolatedContext();
  cache = new ShopCache();
  warn.mockClear();
  await storeShop('bakery');
});
afterEach(() => jest.restoreAllMocks());

it('omits a field that staff added', async () => {
  await storeShop('bakery', { contractNote: 'Renew in April' });
  expect(await listShops()).toEqual([{ id: 'bakery', ...BAKERY }]);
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
