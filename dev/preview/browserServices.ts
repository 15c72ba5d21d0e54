import type { Sharing, SystemLinks } from '../../src/platform/PlatformServices';

const fileUrls: string[] = [];

async function showSystemAction(description: string): Promise<void> {
  alert(`On a phone, this opens ${description}`);
}

function createFileUrl(content: string, type: string): string {
  const url = URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` }));
  fileUrls.push(url);
  return url;
}

export const browserLinks: SystemLinks = {
  openAppSettings: () => showSystemAction('the system settings'),
  openUrl: showSystemAction,
  openMap: (query) => showSystemAction(`the map at ${query}`),
  async openCalendarForm({ title, location }) {
    await showSystemAction(`the calendar's form for ${title} at ${location}`);
    return true;
  },
};

export const browserSharing: Sharing = {
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: (text) => showSystemAction(`the share sheet with:\n\n${text}`),
  async shareCsv(fileName, content) {
    const link = document.createElement('a');
    link.href = createFileUrl(content, 'text/csv');
    link.download = fileName;
    link.click();
  },
  async sharePdf(fileName, html) {
    open(createFileUrl(html, 'text/html'), fileName);
  },
  async deleteSharedFiles() {
    fileUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
