import { useEffect, useState } from 'react';
import type { HealthAccess } from '../../platform/health/HealthStore';
import { useServices } from '../ui/useServices';

export interface HealthAccessControls {
  /** False when the phone has no usable health store. */
  canRequestAccess: boolean;
  /** Never rejects: a failed prompt must not block the resident, and Home offers it again. */
  requestAccess: () => Promise<void>;
}

export function useHealthAccess(): HealthAccessControls {
  const { healthStore, crashReporter } = useServices().platform;
  const [access, setAccess] = useState<HealthAccess>('notRequested');

  useEffect(() => {
    healthStore.getAccess().then(setAccess, (error: unknown) => crashReporter.reportError(error));
  }, [healthStore, crashReporter]);

  async function requestAccess(): Promise<void> {
    await healthStore.requestAccess().catch((error: unknown) => crashReporter.reportError(error));
  }

  return { canRequestAccess: access !== 'unsupported' && access !== 'needsInstall', requestAccess };
}
