import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from './PlatformServices';

const A4_SIZE_POINTS = { width: 595, height: 842 };
// 12 mm. Only iOS reads this option; Android takes its margins from the document's `@page` rule.
const MARGINS_POINTS = { top: 34, right: 34, bottom: 34, left: 34 };
const CSV_FILE_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PDF_FILE_TYPE = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

// Files outlive the share sheet, because an Android app may read them after it has closed.
function ensureExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

export const sharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsv(fileName, content) {
    const file = new File(ensureExportDirectory(), fileName);
    file.write(content);
    await shareAsync(file.uri, CSV_FILE_TYPE);
  },

  async sharePdf(fileName, html) {
    const printResult = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: MARGINS_POINTS,
    });
    const file = new File(ensureExportDirectory(), fileName);
    await new File(printResult.uri).move(file, { overwrite: true });
    await shareAsync(file.uri, PDF_FILE_TYPE);
  },

  async deleteSharedFiles() {
    ensureExportDirectory().delete();
  },
};
