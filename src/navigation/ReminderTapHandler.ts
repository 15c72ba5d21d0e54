import { StackActions, useNavigation, usePreventRemoveContext } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../hooks/ui/useServices';
import { useToast } from '../hooks/ui/useToast';
import type { NotificationTarget } from '../platform/notifications/Notifications';
import type { StackParams } from './routes';

/**
 * Mount it in the navigator's `layout`, where the forms with unsaved input are known, and only once
 * navigation is ready: the tap that launched the app is delivered on subscription.
 */
export function ReminderTapHandler(): null {
  const { t } = useTranslation();
  const { notifications } = useServices().platform;
  const { showToast } = useToast();
  const navigation = useNavigation();
  const { preventedRoutes } = usePreventRemoveContext();

  /** An open Add Record form is reused with its input. Saving it would close any other form. */
  function openBloodPressureForm(): void {
    const hasOtherUnsavedForm = navigation
      .getState()
      ?.routes.some(({ key, name }) => name !== 'AddRecord' && preventedRoutes[key]?.preventRemove);
    if (hasOtherUnsavedForm) showToast({ tone: 'info', message: t('recordForm.finishOtherForm') });
    else navigation.navigate('AddRecord', { type: 'bp' }, { pop: true });
  }

  const openTarget = useEffectEvent((target: NotificationTarget) => {
    if (target.type === 'bloodPressure') return openBloodPressureForm();
    if (target.type === 'weeklySummary') return navigation.navigate('WeeklySummary');
    const { eventId, month } = target;
    navigation.dispatch(
      StackActions.push('Event', { eventId, month } satisfies StackParams['Event']),
    );
  });

  useEffect(() => notifications.subscribeToTaps((target) => openTarget(target)), [notifications]);
  return null;
}
