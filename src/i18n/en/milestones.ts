export const milestones = {
  title: 'Milestones',
  empty: 'Meet your goal, log your blood pressure or earn a card, and it will appear here.',
  tier: {
    title: '{{name}} card unlocked',
    message: 'You reached {{points, number}} points. Your points stay yours when you use the card.',
  },
  bloodPressureDays: {
    title: 'Blood pressure logged on {{days}}\u00a0days',
    message: 'Well done. You can make a report for your doctor from the chart.',
  },
  firstGoalDay: {
    title: 'Your first goal day',
    message: 'Well done. Every goal day counts, in a row or not.',
  },
  openCard: 'See your card',
  later: 'Later',
  dismiss: 'Carry on',
};
