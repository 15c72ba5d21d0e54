export const editProfile = {
  municipality: 'Municipality',
  nicknameNotPublished: 'This name cannot be shown to others. You would appear anonymously.',
  saved: 'Profile saved',
};

export const deleteAccount = {
  warningTitle: 'This cannot be undone',
  warningMessage: 'Your transfer and recovery codes stop working too.',
  lossesTitle: 'What you will lose',
  losses: {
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

export const profile = {
  nickname: 'Nickname',
  nicknameHint: 'Please don’t use your real name.',
  birthYear: 'Birth year',
  birthYearWithEra: '{{year}} ({{eras}})',
  eraYear: '{{era}} {{eraYear}}',
  firstEraYear: '{{era}} 1',
  eras: { meiji: 'Meiji', taisho: 'Taisho', showa: 'Showa', heisei: 'Heisei', reiwa: 'Reiwa' },
  sex: 'Sex',
  sexes: { m: 'Male', f: 'Female', other: 'Other' },
  demographicsHint: 'Birth year and sex set your suggested goal and your age-group comparison.',
  height: 'Height',
  heightHint: 'We use your height to work out how far you walk.',
};
