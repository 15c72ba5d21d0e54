import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { openCalendarForm } from './calendarForm';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const TEXTS = { title: 'Morning walk', location: 'Central Park', notes: 'Bring water.' };
const ENTRY = { ...TEXTS, startsAt: 1000, endsAt: 2000 };

function setIosVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setIosVersion('17.0');
});

it('fills in the form', async () => {
  await openCalendarForm(ENTRY);
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...TEXTS,
    startDate: new Date(1000),
    endDate: new Date(2000),
  });
});

it('requests no permission on iOS 17', async () => {
  await openCalendarForm(ENTRY);
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it.each([true, false])('returns %s on iOS 16 when granted has that value', async (granted) => {
  setIosVersion('16.4');
  requestCalendarPermissionsAsync.mockResolvedValue({ granted });
  expect(await openCalendarForm(ENTRY)).toBe(granted);
});
