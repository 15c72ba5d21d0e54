import { openURL } from 'expo-linking';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type Permission,
} from 'react-native-health-connect';
import type { HealthAccess, HealthStore } from './HealthStore';
import { readHealthConnectSteps } from './readHealthConnectSteps';

const READ_STEPS: Permission = { accessType: 'read', recordType: 'Steps' };
const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

async function hasStepPermission(): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  return permissions.some(
    ({ accessType, recordType }) =>
      accessType === READ_STEPS.accessType && recordType === READ_STEPS.recordType,
  );
}

async function openSettings(): Promise<void> {
  // openHealthConnectSettings throws a native exception when Health Connect is not installed.
  if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) {
    openHealthConnectSettings();
  } else {
    await openURL(PLAY_STORE_URL);
  }
}

export function createHealthStore(): HealthStore {
  let isInitialized = false;
  let pendingRequest: Promise<HealthAccess> | null = null;

  async function getAccess(): Promise<HealthAccess> {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unsupported';
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'needsInstall';

    if (!isInitialized) isInitialized = await initialize();
    return (await hasStepPermission()) ? 'granted' : 'denied';
  }

  async function promptForAccess(): Promise<HealthAccess> {
    const access = await getAccess();
    if (access !== 'denied') return access;

    await requestPermission([READ_STEPS]);
    return getAccess();
  }

  return {
    provider: 'healthConnect',
    getAccess,
    requestAccess() {
      // Concurrent calls share one dialog: after two refusals, Health Connect stops showing it.
      pendingRequest ??= promptForAccess().finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
    async readDailySteps(range) {
      const access = await getAccess();
      if (access !== 'granted') throw new Error(`access must be granted, received ${access}`);
      return readHealthConnectSteps(range);
    },
    openSettings,
  };
}
