import {
  AuthorizationRequestStatus,
  ComparisonPredicateOperator,
  getRequestStatusForAuthorization,
  isHealthDataAvailableAsync,
  isProtectedDataAvailableAsync,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  type QueryStatisticsResponse,
} from '@kingstinct/react-native-healthkit';
import * as Linking from 'expo-linking';
import {
  getDayStart,
  getNextDayStart,
  isInRange,
  toDateKey,
  type DateRange,
} from '../../domain/dates';
import type { HealthAccess, HealthStepCount, HealthStore } from './HealthStore';

const STEP_COUNT_TYPE = 'HKQuantityTypeIdentifierStepCount';
const HEALTH_APP_URL = 'x-apple-health://';
// `{ day: 1 }` would follow daylight saving time in the phone's zone.
const BUCKET_INTERVAL = { hour: 24 };
const NOT_USER_ENTERED = {
  withMetadataKey: 'HKWasUserEntered',
  operatorType: ComparisonPredicateOperator.notEqualTo,
  value: true,
};

async function getAccess(): Promise<HealthAccess> {
  if (!(await isHealthDataAvailableAsync())) return 'unsupported';

  const status = await getRequestStatusForAuthorization({ toRead: [STEP_COUNT_TYPE] });
  return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'notRequested';
}

async function requestAccess(): Promise<HealthAccess> {
  const access = await getAccess();
  if (access !== 'notRequested') return access;

  await requestAuthorization({ toRead: [STEP_COUNT_TYPE] });
  return getAccess();
}

function queryDailyBuckets(range: DateRange): Promise<readonly QueryStatisticsResponse[]> {
  const startDate = new Date(getDayStart(range.startDate));
  const endDate = new Date(getNextDayStart(range.endDate));
  return queryStatisticsCollectionForQuantity(
    STEP_COUNT_TYPE,
    ['cumulativeSum'],
    startDate,
    BUCKET_INTERVAL,
    { unit: 'count', filter: { date: { startDate, endDate }, metadata: NOT_USER_ENTERED } },
  );
}

async function readDailySteps(range: DateRange): Promise<HealthStepCount[]> {
  // The library documents a crash for a query that precedes the authorization request.
  const access = await getAccess();
  if (access !== 'granted') throw new Error(`access must be granted, received ${access}`);
  if (!(await isProtectedDataAvailableAsync())) {
    throw new Error('HealthKit is inaccessible while the device is locked');
  }

  const stepCounts: HealthStepCount[] = [];
  for (const { startDate, sumQuantity } of await queryDailyBuckets(range)) {
    if (!startDate || !sumQuantity) continue;
    const date = toDateKey(startDate.getTime());
    const steps = Math.round(sumQuantity.quantity);
    // A sample that crosses a bound of the range adds a partial bucket outside it.
    if (steps > 0 && isInRange(date, range)) stepCounts.push({ date, steps });
  }
  return stepCounts;
}

async function openSettings(): Promise<void> {
  // Apple does not document the Health app's URL scheme.
  await Linking.openURL(HEALTH_APP_URL).catch(() => Linking.openSettings());
}

export function createHealthStore(): HealthStore {
  return { provider: 'healthKit', getAccess, requestAccess, readDailySteps, openSettings };
}
