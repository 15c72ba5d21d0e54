import { WriteBatch } from 'firebase-admin/firestore';
import { handleListEvents } from '../../functions/src/events/listEvents';
import { readSheet } from '../../staff/spreadsheets/readSheet';
import { parseJapanTime } from '../support/parseJapanTime';
import {
  createStaffProject,
  readCollection,
  runStaff,
  runStaffOrThrow,
} from '../support/staff/staffCommands';
import { createTemporaryPath, writeCsv } from '../support/staff/temporaryFiles';

const EVENT_HEADER = '行事名,開催日,開始時間,会場,市町村';
const EVENT_ROW = '朝の散歩,4月3日（土）,９：００,中央公園,萩市';
const SHOP_HEADER = '店舗名,住所,特典';
const VALID_ROW = 'みかん堂,萩市呉服町1,5%引き';
const INVALID_ROW = '湯の宿,長門市湯本2,';

let context;

beforeEach(async () => {
  context = await createStaffProject();
});

afterEach(() => jest.restoreAllMocks());

function importEvents(lines, ...options) {
  return runStaffOrThrow(
    context,
    'import',
    'events',
    writeCsv(lines),
    '--fiscal-year',
    '2027',
    '--apply',
    ...options,
  );
}

function importShops(rows, ...options) {
  return runStaff(context, 'import', 'shops', writeCsv([SHOP_HEADER, ...rows]), ...options);
}

it('writes nothing without --apply', async () => {
  await importShops([VALID_ROW]);
  const collections = await context.firestore.listCollections();
  expect(collections.map(({ id }) => id)).toEqual(['municipalities']);
});

it('stores an event that listEvents returns', async () => {
  await importEvents(
    [EVENT_HEADER, EVENT_ROW],
    '--default',
    'points=20',
    '--default',
    'category=walk',
  );
  const { events } = await handleListEvents(context, { month: '2027-04' });
  expect(events).toMatchObject([
    {
      title: '朝の散歩',
      startsAt: parseJapanTime('2027-04-03T09:00'),
      municipalityId: '35204',
      points: 20,
      category: 'walk',
    },
  ]);
});

it('keeps the id, the check-in code and the cancellation of a changed event', async () => {
  await importEvents([EVENT_HEADER, EVENT_ROW], '--default', 'points=20');
  const [{ id }] = await readCollection(context, 'events');
  await runStaffOrThrow(context, 'cancel-event', id, '--reason', '台風のため', '--apply');
  const [event] = await readCollection(context, 'events');

  await importEvents([`${EVENT_HEADER},ポイント`, `${EVENT_ROW},30`]);

  expect(await readCollection(context, 'events')).toEqual([{ ...event, points: 30 }]);
});

it('removes a field for （削除）', async () => {
  await importEvents(
    [EVENT_HEADER, EVENT_ROW],
    '--default',
    'points=20',
    '--default',
    'feeText=無料',
  );
  await importEvents([`${EVENT_HEADER},料金`, `${EVENT_ROW},（削除）`]);
  expect((await readCollection(context, 'events'))[0]).not.toHaveProperty('feeText');
});

it('writes the valid rows beside a refused one', async () => {
  await importShops([INVALID_ROW, VALID_ROW], '--apply');
  expect(await readCollection(context, 'shops')).toMatchObject([{ name: 'みかん堂' }]);
});

it('deletes no document that the sheet omits', async () => {
  await importShops([VALID_ROW], '--apply');
  await importShops(['湯の宿,長門市湯本2,粗品'], '--apply');
  expect(await readCollection(context, 'shops')).toHaveLength(2);
});

it.each([
  [0, [VALID_ROW]],
  [1, [VALID_ROW, INVALID_ROW]],
  [2, [INVALID_ROW]],
])('exits with %d for the rows %j', async (expected, rows) => {
  expect((await importShops(rows)).exitCode).toBe(expected);
});

it('logs who imported which documents', async () => {
  await importShops([VALID_ROW], '--apply');
  const [{ id }] = await readCollection(context, 'shops');
  expect(await readCollection(context, 'staffLog')).toMatchObject([
    {
      operator: 'sato@office',
      command: 'import',
      collection: 'shops',
      documents: [{ id, name: 'みかん堂', status: 'new' }],
    },
  ]);
});

it('completes an interrupted import when it is repeated', async () => {
  const rows = Array.from({ length: 120 }, (_, index) => `店${index},萩市${index},粗品`);
  const { commit } = WriteBatch.prototype;
  jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockImplementationOnce(commit)
    .mockRejectedValueOnce(new Error('connection lost'));
  await importShops(rows, '--apply');

  const { output } = await importShops(rows, '--apply');

  expect(output).toContain('20 new, 0 changed, 100 unchanged, 0 refused');
});

describe.each(['.csv', '.xlsx'])('--output as %s', (extension) => {
  async function importWithOutput(filePath) {
    const outputPath = createTemporaryPath(extension);
    await runStaff(context, 'import', 'shops', filePath, '--apply', '--output', outputPath);
    return outputPath;
  }

  it("returns the sender's rows with ids and Japanese results", async () => {
    const outputPath = await importWithOutput(
      writeCsv(['一覧', '', SHOP_HEADER, VALID_ROW, INVALID_ROW]),
    );
    const [{ id }] = await readCollection(context, 'shops');
    expect((await readSheet(outputPath)).rows).toEqual([
      { rowNumber: 1, cells: ['一覧', '', '', '', ''] },
      { rowNumber: 3, cells: ['店舗名', '住所', '特典', 'さんポイントID', '取込結果'] },
      { rowNumber: 4, cells: ['みかん堂', '萩市呉服町1', '5%引き', id, '追加しました'] },
      {
        rowNumber: 5,
        cells: [
          '湯の宿',
          '長門市湯本2',
          '',
          '',
          '取り込めません。特典（空欄）：必ず記入してください。',
        ],
      },
    ]);
  });

  it('reuses its two columns when it is imported again', async () => {
    const firstPath = await importWithOutput(writeCsv([SHOP_HEADER, VALID_ROW]));
    const { rows } = await readSheet(await importWithOutput(firstPath));
    expect(rows[1].cells.slice(4)).toEqual(['変更なし']);
  });
});

it('refuses an --output that is the imported file', async () => {
  const filePath = writeCsv([SHOP_HEADER, VALID_ROW]);
  expect(await runStaff(context, 'import', 'shops', filePath, '--output', filePath)).toEqual({
    exitCode: 2,
    output: expect.stringContaining('would overwrite'),
  });
});
