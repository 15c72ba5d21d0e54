import type { ReactNode } from 'react';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { SwitchRow, type SwitchRowProps } from '../ui/form/SwitchRow';

/** A switch that is on only while notifications are allowed, and prompts when it is turned on. */
export function ReminderSwitchRow({
  isOn,
  onChange,
  ...row
}: Omit<SwitchRowProps, 'isDisabled'>): ReactNode {
  const { reminders } = useServices();
  const { permission } = useReminders();
  const { showError } = useToast();

  async function applyChange(shouldBeOn: boolean): Promise<void> {
    if (permission === 'granted' || (await reminders.requestPermission())) onChange(shouldBeOn);
  }

  return (
    <SwitchRow
      {...row}
      isOn={isOn && permission === 'granted'}
      isDisabled={permission === 'denied'}
      onChange={(shouldBeOn) => void applyChange(shouldBeOn).catch(showError)}
    />
  );
}
