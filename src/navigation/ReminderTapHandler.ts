import { StackActions, useNavigation, type StackActionType } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/ui/useServices';
import type { NotificationTarget } from '../platform/notifications/Notifications';
import type { StackParams } from './routes';

/** Pushes a new screen, so that a form that is already open keeps its input. */
function createPushAction(target: NotificationTarget): StackActionType {
  if (target.type === 'bloodPressure') {
    return StackActions.push('AddRecord', { type: 'bp' } satisfies StackParams['AddRecord']);
  }
  const { eventId, month } = target;
  return StackActions.push('Event', { eventId, month } satisfies StackParams['Event']);
}

/** Mount it once navigation is ready: the tap that launched the app is delivered on subscription. */
export function ReminderTapHandler(): null {
  const { notifications } = useServices().platform;
  const navigation = useNavigation();
  useEffect(
    () => notifications.subscribeToTaps((target) => navigation.dispatch(createPushAction(target))),
    [navigation, notifications],
  );
  return null;
}
