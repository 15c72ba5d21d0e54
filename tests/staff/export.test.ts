import { Timestamp } from 'firebase-admin/firestore';
import { handleCheckIn } from '../../functions/src/events/checkIn';
import { COLLECTION_NAMES } from '../../staff/layouts/collectionNames';
import { createTestUsers } from '../support/account/testUsers';
import { storeEvent } from '../support/events/storeEvent';
import { parseJapanTime } from '../support/parseJapanTime';
import {
  createStaffProject,
  readWorkbook,
  runStaff,
  runStaffOrThrow,
} from '../support/staff/staffCommands';
import { createTemporaryPath } from '../support/staff/temporaryFiles';

/** As staff might write them in the console. */
const DOCUMENTS = {
  'tiers/gold': { name: 'ゴールド', nameEn: null, minPoints: 0, validUntil: '2028-03-31' },
  'tiers/gold2027': {
    name: 'ゴールド',
    minPoints: 3000,
    validUntil: '2028-09-30',
    fiscalYear: 2027,
  },
  'shops/001': {
    name: '=HYPERLINK("x")',
    municipalityId: '35204',
    benefitText: '-10%',
    phone: '０８３８（００）０００１',
  },
  'shops/chain': {
    name: ' 県内\nチェーン ',
    address: '萩市1',
    category: '書店',
    benefitText: '粗品',
    benefitsByTier: { ゴールド: '+1杯' },
  },
  'notices/open': {
    title: '台風',
    body: '1行目\r\n2行目',
    startsAt: Timestamp.fromMillis(1_800_000_012_345),
  },
  'notices/local': {
    title: '健診',
    body: '-',
    municipalityId: '35204',
    isUrgent: false,
    startsAt: new Date('2027-04-01'),
    endsAt: new Date('2027-05-01'),
  },
  'contests/spring': {
    title: '春',
    startDate: '2026-05-01',
    endDate: '2026-05-31',
    minMemberCount: 3,
    maxMemberCount: 9,
    dailyStepCap: 20_000,
  },
  'contests/autumn': {
    title: '秋',
    description: '',
    startDate: '2027-10-01',
    endDate: '2027-11-30',
    minMemberCount: 3,
    maxMemberCount: 9,
    dailyStepCap: 20_000,
  },
};

async function exportCollection(context, collection, extension = '.xlsx') {
  const filePath = createTemporaryPath(extension);
  await runStaffOrThrow(context, 'export', collection, '--output', filePath);
  return filePath;
}

describe.each(['.csv', '.xlsx'])('an export as %s', (extension) => {
  let context;

  beforeAll(async () => {
    context = await createStaffProject();
    await Promise.all([
      ...Object.entries(DOCUMENTS).map(([path, data]) => context.firestore.doc(path).set(data)),
      storeEvent(context, {
        startsAt: context.now + 1234,
        cancelledAt: context.now,
        category: 'walk',
      }),
      storeEvent(context, {
        description: '',
        municipalityId: undefined,
        startsAt: parseJapanTime('2026-12-05T00:00'),
        endsAt: parseJapanTime('2026-12-06T00:00'),
      }),
    ]);
  });

  it.each(COLLECTION_NAMES)('of %s imports again with no change', async (collection) => {
    const filePath = await exportCollection(context, collection, extension);
    const { output } = await runStaff(context, 'import', collection, filePath);
    expect(output).toContain('0 new, 0 changed, 2 unchanged, 0 refused');
  });
});

it("includes an event's attendance and check-in code", async () => {
  const context = await createStaffProject();
  const eventId = await storeEvent(context);
  for (const user of await createTestUsers(context, 2))
    await handleCheckIn(user, { eventId, code: 'WALK25' });

  const { イベント: rows } = await readWorkbook(await exportCollection(context, 'events'));

  expect(rows.map((cells) => cells.slice(-3, -1))).toEqual([
    ['参加者数', 'チェックインコード'],
    [2, 'WALK25'],
  ]);
});

it('gives a template for an empty collection', async () => {
  const filePath = await exportCollection(await createStaffProject(), 'tiers');
  expect(await readWorkbook(filePath)).toEqual({
    特典ランク: [
      ['さんポイントID', 'ランク名', '必要ポイント', '有効期限', '対象年度', 'ランク名_英語'],
    ],
  });
});
