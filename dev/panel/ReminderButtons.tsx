import { useEffect, useState, type ReactNode } from 'react';
import { SECOND_MS } from '../../src/domain/dates';
import type { LocalNotification } from '../../src/platform/notifications/Notifications';
import type { PreviewControls } from '../preview/PreviewControls';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function describeTrigger(trigger: LocalNotification['trigger']): string {
  if (trigger.type === 'once') {
    return new Date(trigger.time).toLocaleString('en-GB', { timeZone: 'Asia/Tokyo' });
  }
  const days = trigger.type === 'daily' ? 'Daily' : `Every ${WEEKDAY_NAMES[trigger.weekday]}`;
  return `${days} at ${trigger.hour}:${String(trigger.minute).padStart(2, '0')}`;
}

/** Lists the pending notifications. A click acts as a tap on the delivered notification. */
export function ReminderButtons({ controls }: { controls: PreviewControls }): ReactNode {
  const [reminders, setReminders] = useState<LocalNotification[]>([]);
  useEffect(() => {
    const interval = setInterval(() => setReminders(controls.listReminders()), SECOND_MS);
    return () => clearInterval(interval);
  }, [controls]);

  return (
    <details>
      <summary>Scheduled reminders ({reminders.length})</summary>
      {reminders.map(({ id, title, trigger, target }) => (
        <p key={id}>
          <button
            type="button"
            style={{ width: '100%' }}
            onClick={() => controls.tapReminder(target)}
          >
            {title}
            <br />
            <small>{describeTrigger(trigger)}</small>
          </button>
        </p>
      ))}
    </details>
  );
}
