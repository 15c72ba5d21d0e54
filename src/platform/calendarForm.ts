import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEntry } from './PlatformServices';

/** From this version, and on Android, the system's form needs no permission. */
const PERMISSIONLESS_IOS_VERSION = 17;

export async function openCalendarForm({
  startsAt,
  endsAt,
  ...texts
}: CalendarEntry): Promise<boolean> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < PERMISSIONLESS_IOS_VERSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return false;
  await createEventInCalendarAsync({
    ...texts,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
  });
  return true;
}
