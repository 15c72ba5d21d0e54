export const menu = {
  profile: 'Profile',
  cardNumber: 'Card number {{cardNumber}}',
  settings: 'Settings',
  accountAndHelp: 'Account and help',
  transfer: 'Transfer',
  transferDetail: 'Move to a new phone',
  recoveryCode: 'Recovery code',
  recoveryCodeDetail: 'In case this phone is lost or broken',
  exportData: 'Export my data',
  exportDataDetail: 'Keep a copy of your records',
  help: 'Help',
  deleteAccount: 'Delete account',
  about: 'About this app',
  version: 'Version {{version}}',
};

export const display = {
  title: 'Display',
  theme: 'Theme',
  themes: { dark: 'Dark', light: 'Light', system: 'System' },
  themeHint: 'System follows your phone’s setting.',
  language: 'Language',
  languages: { ja: '日本語', en: 'English' },
  textSize: 'Text size',
  textSizes: { standard: 'Standard', large: 'Large', extraLarge: 'Largest' },
  textSizeHint: 'This adds to the text size set on your phone.',
};

export const legal = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
};
