import AsyncStorage from '@react-native-async-storage/async-storage';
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
import { SECOND_MS, type DateRange, type EpochMs } from '../../domain/dates';
import type { HealthAccess, HealthStepCount, HealthStore } from './HealthStore';
import { readHealthConnectSteps } from './readHealthConnectSteps';

const READ_STEPS: Permission = { accessType: 'read', recordType: 'Steps' };
const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** Distinguishes `denied` from `notRequested`, for which Health Connect returns the same result. */
const HAS_PROMPTED_KEY = 'healthConnect/hasPrompted';
/** Health Connect has read quotas. Within this interval, a repeated read reuses the last result. */
const MIN_READ_INTERVAL_MS = 10 * SECOND_MS;

interface CompletedRead extends DateRange {
  readAt: EpochMs;
  stepCounts: HealthStepCount[];
}

function canReuseRead(read: CompletedRead, { startDate, endDate }: DateRange): boolean {
  const isRecent = Math.abs(Date.now() - read.readAt) < MIN_READ_INTERVAL_MS;
  return isRecent && read.startDate === startDate && read.endDate === endDate;
}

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
  let lastRead: CompletedRead | null = null;
  let pendingRequest: Promise<HealthAccess> | null = null;

  async function getAccess(): Promise<HealthAccess> {
    const status = await getSdkStatus();
    if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE) return 'unsupported';
    if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'needsInstall';

    if (!isInitialized) isInitialized = await initialize();
    if (await hasStepPermission()) return 'granted';
    return (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) === null ? 'notRequested' : 'denied';
  }

  async function promptForAccess(): Promise<HealthAccess> {
    const access = await getAccess();
    if (access !== 'notRequested' && access !== 'denied') return access;

    await requestPermission([READ_STEPS]);
    await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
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
      if (lastRead === null || !canReuseRead(lastRead, range)) {
        lastRead = {
          ...range,
          stepCounts: await readHealthConnectSteps(range),
          readAt: Date.now(),
        };
      }
      return lastRead.stepCounts;
    },
    openSettings,
  };
}
