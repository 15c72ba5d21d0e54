import { recordTypes } from './records';

export const pointReasons = {
  ...recordTypes,
  steps: 'Steps',
  event: 'Event',
  adjustment: 'Adjustment by staff',
  other: 'Other',
};

export const points = {
  title: 'Points',
  balance: 'Balance',
  capReached: 'The daily limit of {{cap}} pt was reached.',
  deferredTitle: '{{points}} pt still to come',
  deferredMessage:
    'The rest of your check-up points: up to {{limit}} pt on each later day that you open the app.',
  emptyTitle: 'No history yet',
  noRecentTitle: 'No recent history',
  emptyMessage: 'Take a walk or add a record to earn points.',
  entryDetails: {
    steps: '{{steps, number}} steps or more',
    bp: 'First reading of the day',
    weight: 'First entry of the day',
    checkup: '{{points}} of its {{total}} pt',
    event: 'Event, outside the daily limit',
  },
};

export const earningGuide = {
  title: 'How to earn points',
  capNote:
    'A day earns at most {{cap}} pt, not counting events. Check-up points over that limit follow on later days.',
  cardNote: 'Using your benefit card does not use up points.',
};

export const recordTiles = {
  hints: {
    bp: 'Log for +{{points}} pt',
    weight: 'Log for +{{points}} pt',
    diet: 'Up to +{{points}} pt',
    checkup: '{{points}} pt each',
  },
  earlierCheckup: 'From an earlier visit',
  label: 'Log: {{type}}',
};
