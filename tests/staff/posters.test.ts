import { readFileSync } from 'node:fs';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import decodeQrCode from 'jsqr';
import { handleCheckIn } from '../../functions/src/events/checkIn';
import { createTestUser } from '../support/account/testUsers';
import { storeEvent } from '../support/events/storeEvent';
import { parseJapanTime } from '../support/parseJapanTime';
import {
  createStaffProject,
  readCollection,
  runStaff,
  runStaffOrThrow,
} from '../support/staff/staffCommands';
import { createTemporaryPath, writeCsv } from '../support/staff/temporaryFiles';

let pdfium;
let context;

beforeAll(async () => {
  pdfium = await PDFiumLibrary.init();
});

beforeEach(async () => {
  context = await createStaffProject();
});

async function printPages(...options) {
  const filePath = createTemporaryPath('.pdf');
  await runStaffOrThrow(
    context,
    'print-posters',
    '--month',
    '2027-01',
    '--output',
    filePath,
    ...options,
  );
  return [...(await pdfium.loadDocument(readFileSync(filePath))).pages()];
}

it('prints a QR code with which a resident checks in to an imported event', async () => {
  const filePath = writeCsv([
    'イベント名,開始日,会場,市町村,ポイント',
    '朝の散歩,2027/1/8,中央公園,萩市,25',
  ]);
  await runStaffOrThrow(context, 'import', 'events', filePath, '--apply');
  const [{ id: eventId }] = await readCollection(context, 'events');

  const [page] = await printPages();
  const { data, width, height } = await page.render({ scale: 0.5, render: 'bitmap' });
  const code = decodeQrCode(data, width, height).data;

  expect(await handleCheckIn(await createTestUser(context), { eventId, code })).toMatchObject({
    points: 25,
  });
});

it('prints the points, title, time, venue and code as text', async () => {
  await storeEvent(context, { title: '朝の散歩', venue: '中央公園', checkInCode: 'walk-25' });
  const [page] = await printPages();
  expect(page.getText()).toMatch(
    /20\s+ポイント\s+朝の散歩.+1月8日（金）11:00〜13:00.+中央公園.+WALK25/s,
  );
});

it('shrinks a title whose second line would be one character', async () => {
  const title = `${'健康'.repeat(8)} A`;
  await storeEvent(context, { title });
  const [page] = await printPages();
  expect(page.getText()).toContain(title);
});

it('keeps very long texts on one A4 page', async () => {
  await storeEvent(context, { title: '健康教室'.repeat(200), venue: 'W'.repeat(500) });
  const sizes = (await printPages()).map((page) => page.getOriginalSize());
  expect(sizes).toEqual([
    { originalWidth: expect.closeTo(595, 0), originalHeight: expect.closeTo(842, 0) },
  ]);
});

it.each([
  [[], 3],
  [['--municipality', '35204'], 1],
  [['--municipality', 'all'], 1],
])('with the options %j prints %d of five events', async (options, expected) => {
  await Promise.all([
    storeEvent(context),
    storeEvent(context, { municipalityId: '35203' }),
    storeEvent(context, { municipalityId: undefined }),
    storeEvent(context, { cancelledAt: context.now }),
    storeEvent(context, {
      startsAt: parseJapanTime('2026-12-31T20:00'),
      endsAt: parseJapanTime('2027-01-01T00:00'),
    }),
  ]);
  expect(await printPages(...options)).toHaveLength(expected);
});

it('exits with 2 for a month without events', async () => {
  expect(
    await runStaff(
      context,
      'print-posters',
      '--month',
      '2027-01',
      '--output',
      createTemporaryPath('.pdf'),
    ),
  ).toEqual({
    exitCode: 2,
    output: expect.stringContaining('2027-01 has no event'),
  });
});
