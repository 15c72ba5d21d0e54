import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { sharing } from './sharing';

// jest-expo replaces the native part of expo-file-system with an in-memory file system.
jest.mock('expo-print');
jest.mock('expo-sharing');

function getSharedFile() {
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

afterEach(() => sharing.deleteSharedFiles());

it.each([
  ['shareCsv', 'steps.csv', 'text/csv'],
  ['sharePdf', 'report.pdf', 'application/pdf'],
])('%s shares %s as %s', async (methodName, fileName, mimeType) => {
  await sharing[methodName](fileName, 'content');

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringContaining(`/${fileName}`),
    expect.objectContaining({ mimeType }),
  );
});

it('keeps the byte-order mark of CSV content', async () => {
  await sharing.shareCsv('steps.csv', '\uFEFFa');

  expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});

it('prints at A4 size', async () => {
  await sharing.sharePdf('report.pdf', '<p>Report</p>');

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>Report</p>', width: 595, height: 842 }),
  );
});

it('replaces a PDF of the same name', async () => {
  await sharing.sharePdf('report.pdf', 'first');

  await sharing.sharePdf('report.pdf', 'second');

  expect(await getSharedFile().text()).toBe('second');
});

it('leaves no file in the cache after deleteSharedFiles', async () => {
  await sharing.shareCsv('steps.csv', 'content');
  await sharing.sharePdf('report.pdf', 'content');

  await sharing.deleteSharedFiles();

  expect(Paths.cache.list()).toEqual([]);
});
