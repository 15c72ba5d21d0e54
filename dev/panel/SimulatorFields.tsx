import { useState, type ReactNode } from 'react';
import type { PreviewControls, SimulatorState } from '../preview/PreviewControls';
import { readSimulatorState } from '../preview/simulatorStorage';

type SelectField = {
  [Name in keyof SimulatorState]: { name: Name; label: string; values: SimulatorState[Name][] };
}[keyof SimulatorState];

const SELECT_FIELDS: SelectField[] = [
  { name: 'healthProvider', label: 'Health store', values: ['healthConnect', 'healthKit'] },
  {
    name: 'healthAccess',
    label: 'Health permission',
    values: ['granted', 'notRequested', 'denied', 'needsInstall', 'unsupported'],
  },
  { name: 'healthReadResult', label: 'Health read result', values: ['steps', 'empty', 'error'] },
  {
    name: 'notificationPermission',
    label: 'Notification permission',
    values: ['granted', 'undetermined', 'denied'],
  },
  { name: 'cameraPermission', label: 'Camera permission', values: ['granted', 'denied'] },
  { name: 'network', label: 'Network', values: ['online', 'offline', 'unresponsive'] },
];

export function SimulatorFields({ controls }: { controls: PreviewControls }): ReactNode {
  const [state, setState] = useState(readSimulatorState);

  function updateSimulator(changes: Partial<SimulatorState>): void {
    setState({ ...state, ...changes });
    controls.updateSimulator(changes);
  }

  return (
    <>
      <form action={(formData) => updateSimulator({ todaySteps: Number(formData.get('steps')) })}>
        <label>
          Steps today (press Enter)
          <input
            key={state.todaySteps}
            name="steps"
            type="number"
            min={0}
            defaultValue={state.todaySteps}
          />
        </label>
      </form>
      {SELECT_FIELDS.map(({ name, label, values }) => (
        <label key={name}>
          {label}
          <select
            value={state[name]}
            onChange={({ target }) => updateSimulator({ [name]: target.value })}
          >
            {values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </>
  );
}
