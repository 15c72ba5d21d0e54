export const editProfile = {
  municipality: 'Municipality',
  saved: 'Profile saved',
};

export const deleteAccount = {
  warningTitle: 'This cannot be undone',
  warningMessage: 'Your transfer and recovery codes stop working too.',
  categoriesTitle: 'What you will lose',
  categories: {
    records: {
      title: 'All steps and health records',
      detail: 'Blood pressure, weight, diet and check-ups',
    },
    points: {
      title: '{{points, number}} pt and your benefit card',
      detail: 'With your points history and event check-ins',
    },
    profile: {
      title: 'Your profile and reminders',
      detail: 'You also leave your group and the rankings',
    },
  },
  alternativesTitle: 'Before you delete',
  transferTitle: 'Changing phones?',
  transferDetail: 'Use Transfer and keep everything',
  submit: 'Delete my account',
  confirmTitle: 'Delete your account?',
  confirmMessage:
    'All records of “{{nickname}}” and {{points, number}} pt will be deleted for good.',
  confirm: 'Delete permanently',
  keep: 'Keep my account',
};

export const scheduledDeletion = {
  title: 'Your account will be deleted on {{date}}',
  message: 'We received a request by email. Cancel it to keep your records and points.',
  cancel: 'Cancel the deletion',
  cancelled: 'The deletion is cancelled',
  notScheduled: 'This deletion was cancelled',
};

export const appUpdate = {
  title: 'Please update Sanpoint',
  message:
    'This version is no longer supported. Your records, including any that are not uploaded yet, are kept when you update.',
  openStore: 'Update in the store',
  storeUnavailable: 'The store could not be opened. Search for Sanpoint in your store app.',
};

export const termsUpdate = {
  title: 'Updated terms',
  description:
    'We have revised the terms of use or the privacy policy. Please read the changes and agree to continue.',
  changes: 'What changed',
  alternatives: 'Available without agreeing',
  postpone: 'Ask me later',
};

export const profile = {
  nickname: 'Nickname',
  nicknameHint: 'Please don’t use your real name.',
  birthYear: 'Birth year',
  birthYearWithEra: '{{year}} ({{eras}})',
  eraYear: '{{era}}\u00a0{{eraYear}}',
  firstEraYear: '{{era}}\u00a01',
  eras: { meiji: 'Meiji', taisho: 'Taisho', showa: 'Showa', heisei: 'Heisei', reiwa: 'Reiwa' },
  sex: 'Sex',
  sexes: { m: 'Male', f: 'Female', other: 'Other' },
  demographicsHint: 'Birth year and sex set your suggested goal and your age-group comparison.',
  height: 'Height',
  heightHint: 'We use your height to work out how far you walk.',
};
