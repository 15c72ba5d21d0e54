export const tiers = {
  next: 'Next: {{name}} card',
  remainingUnit: 'pt to go',
  remaining: '{{points, number}} pt to the {{name}} card',
  allReached: 'You have reached every card',
  reached: 'Reached',
  notReached: 'Not reached',
};

export const benefitCard = {
  title: 'Benefit card',
  show: 'Show benefit card',
  cardNumber: 'Card number',
  validUntil: 'Valid until',
  showToStaff: 'Show this to shop staff',
  notReachedTitle: 'No card yet',
  notReachedMessage: 'Earn points to get a card for benefits at partner shops.',
  expiredTitle: 'Your card has expired',
  expiredMessage: 'The {{name}} card was valid until {{date}}. You keep all your points.',
  noTiersMessage: 'New cards will appear here when they are issued.',
  shops: 'Partner shops',
  noShopsTitle: 'No partner shops yet',
  noShopsMessage: 'Shops will appear here as they join.',
  showAllShops: 'Show all areas',
};
