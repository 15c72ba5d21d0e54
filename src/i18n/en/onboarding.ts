export const welcome = {
  headline: 'Every walk earns\nsomething back',
  operator: 'The health points app of {{prefecture}}',
  stepsTitle: 'Steps count themselves',
  stepsDetail: 'Up to {{points}} points a day',
  recordsTitle: 'Keep your health records',
  recordsDetail: 'Blood pressure, weight, diet and check-ups',
  benefitsTitle: 'Get benefits at local shops',
  benefitsDetail: 'Show your card at the till',
  start: 'Get started',
};

export const onboarding = {
  progress: '{{stepNumber}} of {{stepCount}}',
  terms: {
    title: 'Before you start',
    description:
      'Please agree to the terms of use and the privacy policy. These are the main points.',
    publicTitle: 'Your nickname and steps are public',
    publicDetail:
      'Other residents see them in rankings and in your group. You can go anonymous later.',
    privateTitle: 'Your health records are private',
    privateDetail: 'Other residents and shops never see your blood pressure or weight.',
    accountTitle: 'No name or email needed',
    accountDetail: 'A recovery code from the Menu protects your records if you lose your phone.',
    accept: 'Agree and continue',
  },
  profile: {
    title: 'About you',
    description: 'Others see only your nickname and steps.',
    missing: { birthYear: 'Choose your birth year', sex: 'Choose your sex' },
  },
  municipality: {
    title: 'Where you live',
    description: 'We use it for your area’s ranking, and for events and shops near you.',
    missing: 'Choose your municipality',
    emptyTitle: 'No municipalities yet',
    emptyMessage: 'Please try again later.',
  },
  health: {
    title: 'Count your steps',
    description: 'The next screen asks whether Sanpoint may read your steps from {{provider}}.',
    unavailable: 'This phone can’t share its steps right now. Home will show you what to do.',
    readTitle: 'We read only your steps',
    readDetail: 'Never your location or other health data.',
    pointsTitle: '{{points}} points for {{steps, number}} steps',
    pointsDetail: 'Daily totals are uploaded to work out your points and rank.',
    controlTitle: 'Stop at any time',
    controlDetail: 'You can change this in your phone’s settings.',
    finish: 'Create my account',
  },
};
