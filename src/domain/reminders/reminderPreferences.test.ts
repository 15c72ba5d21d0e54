import { listRemindedDayParts, migrateReminderPreferences } from './reminderPreferences';

function createReminder(isEnabled, hour) {
  return { isEnabled, time: { hour, minute: 0 } };
}

describe('migrateReminderPreferences', () => {
  it.each([
    { first: [true, 6], evening: [true, 20], expectedHours: { morning: 6, evening: 20 } },
    { first: [true, 6], evening: [false, 20], expectedHours: { morning: 6 } },
    { first: [false, 6], evening: [true, 20], expectedHours: {} },
    { first: [true, 18], evening: [false, 20], expectedHours: { evening: 18 } },
    { first: [true, 18], evening: [true, 20], expectedHours: { morning: 18, evening: 20 } },
  ])(
    'enables $expectedHours for first $first and evening $evening',
    ({ first, evening, expectedHours }) => {
      const preferences = migrateReminderPreferences({
        first: createReminder(...first),
        evening: createReminder(...evening),
      });

      const hours = listRemindedDayParts(preferences).map((dayPart) => [
        dayPart,
        preferences[dayPart].time.hour,
      ]);
      expect(Object.fromEntries(hours)).toEqual(expectedHours);
    },
  );

  it('keeps the event preferences', () => {
    const eventPreferences = {
      hasMunicipalityEvents: true,
      eventOverrides: [{ eventId: 'walk', month: '2027-01', isEnabled: false }],
    };
    const reminder = createReminder(false, 7);
    expect(
      migrateReminderPreferences({ first: reminder, evening: reminder, ...eventPreferences }),
    ).toMatchObject(eventPreferences);
  });
});
