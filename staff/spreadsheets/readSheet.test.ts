import { randomBytes } from 'node:crypto';
import { truncateSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { writeCsv, writeTemporaryFile } from '../../tests/support/staff/temporaryFiles';
import { readSheet } from './readSheet';

const RELATIONSHIP_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

async function readCells(filePath, sheetName?) {
  return (await readSheet(filePath, sheetName)).rows.map(({ cells }) => cells);
}

/** Each sheet has `rows` and `footer` as XML. Cell style 1 is a date format. */
function createWorkbookBytes(sheets) {
  const listTags = (createTag) => sheets.map(createTag).join('');
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP_URL}"><sheets>${listTags(
      ({ name = 'Sheet', state = 'visible' }, index) =>
        `<sheet name="${name}" sheetId="${index + 1}" state="${state}" r:id="rId${index}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${listTags(
      (_, index) =>
        `<Relationship Id="rId${index}" Type="${RELATIONSHIP_URL}/worksheet" Target="${index}.xml"/>`,
    )}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
  };
  sheets.forEach(({ rows, footer = '' }, index) => {
    parts[`xl/${index}.xml`] = `<worksheet><sheetData>${rows}</sheetData>${footer}</worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
}

function writeWorkbook(...sheets) {
  return writeTemporaryFile('.xlsx', createWorkbookBytes(sheets));
}

function createRow(address, value, attributes = '') {
  const rowNumber = address.replace(/\D/g, '');
  return `<row r="${rowNumber}"><c r="${address}" ${attributes}><v>${value}</v></c></row>`;
}

it('refuses a missing file', async () => {
  await expect(readSheet('missing.xlsx')).rejects.toThrow('There is no file at');
});

describe('CSV', () => {
  it.each([
    ['UTF-8', Buffer.from('店名,髙①')],
    ['UTF-8 with a byte-order mark', Buffer.from('\ufeff店名,髙①')],
    ['Shift_JIS', Buffer.from('935896bc2cfbfc8740', 'hex')],
    ['tab-separated UTF-16', Buffer.from('\ufeff店名\t髙①', 'utf16le')],
  ])('decodes %s', async (_, bytes) => {
    expect(await readCells(writeTemporaryFile('.csv', bytes))).toEqual([['店名', '髙①']]);
  });

  it('numbers rows as a spreadsheet does, and omits empty ones', async () => {
    const { rows } = await readSheet(writeCsv(['"a\r\nb",c\r', ',', '', 'd,e']));
    expect(rows).toEqual([
      { rowNumber: 1, cells: ['a\nb', 'c'] },
      { rowNumber: 4, cells: ['d', 'e'] },
    ]);
  });

  it('refuses an unbalanced quotation mark', async () => {
    await expect(readSheet(writeCsv(['a,b', '"c,d', 'e,f']))).rejects.toThrow(
      'Row 2 has an unbalanced',
    );
  });

  it('refuses 30,000 rows', async () => {
    await expect(readSheet(writeCsv(Array(30_000).fill('a,b')))).rejects.toThrow(
      'more than 20,000 rows',
    );
  });

  it('refuses a file of more than 20 MB', async () => {
    const filePath = writeCsv([]);
    truncateSync(filePath, 20_000_001);
    await expect(readSheet(filePath)).rejects.toThrow('larger than 20 MB');
  });
});

describe('workbook', () => {
  const SHEETS = [
    { name: '旧', state: 'hidden', rows: createRow('A1', 1) },
    { name: '4月', rows: createRow('A1', 2) },
    { name: '５月', rows: createRow('A1', 3) },
  ];

  it.each([
    [46480, '2027-04-03'],
    [46480.5625, '2027-04-03 13:30'],
    [0.4166666666666666, '10:00'],
    [1, '24:00'],
  ])('reads the date cell %d as %s', async (value, expected) => {
    expect(await readCells(writeWorkbook({ rows: createRow('A1', value, 's="1"') }))).toEqual([
      [expected],
    ]);
  });

  it('reads the first visible sheet, and names the others', async () => {
    expect(await readSheet(writeWorkbook(...SHEETS))).toMatchObject({
      name: '4月',
      otherSheetNames: ['旧', '５月'],
    });
  });

  it('reads a sheet by its name in either width', async () => {
    expect(await readCells(writeWorkbook(...SHEETS), '5月')).toEqual([['3']]);
  });

  it('lists the sheets for an unknown name', async () => {
    await expect(readSheet(writeWorkbook(...SHEETS), '6月')).rejects.toThrow('"旧", "4月", "５月"');
  });

  it('applies a merged cell to each of its rows', async () => {
    const rows = createRow('A1', 7) + createRow('B2', 8);
    const footer = '<mergeCells><mergeCell ref="A1:A2"/></mergeCells>';
    expect((await readCells(writeWorkbook({ rows, footer })))[1]).toEqual(['7', '8']);
  });

  it('distinguishes a formula error from an empty cell', async () => {
    const rows = createRow('A1', '#N/A', 't="e"') + createRow('A2', 1);
    expect(await readCells(writeWorkbook({ rows }))).toEqual([['#ERROR!'], ['1']]);
  });

  it('refuses a value in the last cell of the grid', async () => {
    const filePath = writeWorkbook({ rows: createRow('XFD1048576', 1) });
    await expect(readSheet(filePath)).rejects.toThrow('extends to cell XFD1048576');
  });

  it('refuses an archive that expands to more than 100 MB', async () => {
    // Setting the size in the central directory avoids compressing 100 MB.
    const bytes = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(100_000) }));
    bytes.writeUInt32LE(100_000_001, bytes.lastIndexOf('PK\x01\x02') + 24);
    await expect(readSheet(writeTemporaryFile('.xlsx', bytes))).rejects.toThrow(
      'expands to more than 100 MB',
    );
  });

  it.each([
    ['.xlsx', 'remove any password'],
    ['.xls', 'Save it as .xlsx or .csv'],
  ])('refuses an unreadable %s file with a remedy', async (extension, expected) => {
    await expect(readSheet(writeTemporaryFile(extension, 'not a workbook'))).rejects.toThrow(
      expected,
    );
  });
});
