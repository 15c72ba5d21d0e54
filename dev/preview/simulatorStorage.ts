import {
  DEFAULT_SIMULATOR_STATE,
  SIMULATOR_STORAGE_KEY,
  type SimulatorState,
} from './PreviewControls';

export function readSimulatorState(): SimulatorState {
  const json = localStorage.getItem(SIMULATOR_STORAGE_KEY) ?? '{}';
  return { ...DEFAULT_SIMULATOR_STATE, ...(JSON.parse(json) as Partial<SimulatorState>) };
}

export function writeSimulatorState(state: SimulatorState): void {
  localStorage.setItem(SIMULATOR_STORAGE_KEY, JSON.stringify(state));
}
