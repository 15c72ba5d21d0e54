import { readFileSync } from 'node:fs';
import { createTemporaryPath } from '../../tests/support/staff/temporaryFiles';
import { listWorksheets } from './workbookArchive';
import { writeSheet } from './writeSheet';

async function writeCell(extension, text) {
  const filePath = createTemporaryPath(extension);
  await writeSheet(filePath, { name: '協力店', rows: [['店舗名'], [text]], headerRowNumber: 1 });
  return readFileSync(filePath);
}

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1', '\t=1', '=A1\n+A2'])(
  'escapes %j in a CSV file',
  async (text) => {
    expect(String(await writeCell('.csv', text))).toBe(`\ufeff店舗名\r\n"'${text}"\r\n`);
  },
);

it('stores text that starts with = in a workbook as a string', async () => {
  const [{ xml }] = listWorksheets(await writeCell('.xlsx', '=1+1'));
  expect(xml).toMatch(/<c r="A2"[^>]* t="s"[^>]*><v>/);
});
