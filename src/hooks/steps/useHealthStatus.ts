import { useStore } from 'zustand';
import type { HealthStatus } from '../../services/steps/StepService';
import { useAccount } from '../account/useAccount';

export function useHealthStatus(): HealthStatus {
  return useStore(useAccount().steps.store, ({ healthStatus }) => healthStatus);
}
