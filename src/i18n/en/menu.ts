export const menu = {
  settings: 'Settings',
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
