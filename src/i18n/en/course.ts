export const course = {
  nextStamp: 'Next stamp: {{name}}',
  cardTitle: '{{name}}',
  distancePrefix: 'in',
  lengthUnit: 'km / {{lengthKm, number}}\u00a0km',
  lap: 'Lap {{lap}}',
  start: 'Start: {{name}}',
  mapSummary:
    'Course map. You started in {{start}} and are between {{last}} and {{next}}, with {{reachedCount}} of {{stampCount}} stamps.',
  nextWaypoint: '{{name}} in {{distance}}\u00a0km',
  stepEstimate: 'About {{steps, number}} steps',
  nextStampDistance: '{{name}} stamp in {{distance}}\u00a0km',
  dayEstimate_one: 'About {{count, number}} day at your pace',
  dayEstimate_other: 'About {{count, number}} days at your pace',
  noPace: 'Every step brings it closer',
  note: 'Wherever you walk, you move the same distance on the map. It is not a route to follow.',
};

export const stampBook = {
  title: 'Stamp book',
  heading: 'Stamp book {{reachedCount}}\u00a0/\u00a0{{stampCount}}',
  seeAll: 'See all',
  reached: 'collected',
  notReached: 'not collected yet',
  firstDate: 'Stamp collected',
  lapDate: 'Collected on lap {{lap}}',
  remaining: '{{distance}}\u00a0km to go',
  remainingHint: 'You get this stamp when you arrive',
  shops: 'Partner shops in {{name}}',
};

export const newStamp = {
  label: 'New stamp',
  title: 'You reached {{name}}',
  lapTitle: 'Lap {{lap}} complete',
  ordinal: 'Stamp no. {{number}}',
  otherStamps_one: 'You also collected {{count}} more stamp',
  otherStamps_other: 'You also collected {{count}} more stamps',
  openShops: 'Shops in {{name}}',
  openStampBook: 'Open stamp book',
};
