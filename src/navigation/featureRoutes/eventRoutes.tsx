import type { ReactNode } from 'react';
import type { MonthKey } from '../../domain/dates';
import { BloodPressurePageScreen } from '../../screens/bloodPressurePage/BloodPressurePageScreen';
import { CheckInScreen } from '../../screens/events/CheckInScreen';
import { EventScreen } from '../../screens/events/EventScreen';
import { NotificationsScreen } from '../../screens/reminders/NotificationsScreen';
import { FORM_OPTIONS, Stack } from '../Stack';

export type EventParams = {
  /** `month` is any month that the event overlaps. */
  Event: { eventId: string; month: MonthKey };
  CheckIn: { eventId: string; eventTitle: string };
  Notifications: undefined;
  BloodPressurePage: undefined;
};

export function renderEventRoutes(): ReactNode {
  return (
    <>
      <Stack.Screen name="Event" component={EventScreen} />
      <Stack.Screen name="CheckIn" component={CheckInScreen} options={FORM_OPTIONS} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="BloodPressurePage" component={BloodPressurePageScreen} />
    </>
  );
}
