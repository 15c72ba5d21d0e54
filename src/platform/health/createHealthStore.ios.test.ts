import * as HealthKit from '@kingstinct/react-native-healthkit';
import { openSettings, openURL } from 'expo-linking';
import { createHealthStore } from './createHealthStore';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
// The package's main entry creates native objects at import; its `types` entry holds the enums.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailableAsync: jest.fn(),
  isProtectedDataAvailableAsync: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const RANGE = { startDate: '2026-06-04', endDate: '2026-06-10' };
const { shouldRequest, unnecessary } = HealthKit.AuthorizationRequestStatus;
const healthStore = createHealthStore();

function createBucket(startTime, quantity) {
  return { startDate: new Date(startTime), sumQuantity: { unit: 'count', quantity }, sources: [] };
}

function mockBuckets(buckets) {
  HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue(buckets);
}

beforeEach(() => {
  jest.resetAllMocks();
  HealthKit.isHealthDataAvailableAsync.mockResolvedValue(true);
  HealthKit.isProtectedDataAvailableAsync.mockResolvedValue(true);
  HealthKit.getRequestStatusForAuthorization.mockResolvedValue(unnecessary);
  mockBuckets([]);
});

describe('getAccess', () => {
  it.each([
    ['notRequested', 0],
    ['notRequested', 1],
    ['granted', 2],
  ])('returns %s when the request status is %i', async (expected, status) => {
    HealthKit.getRequestStatusForAuthorization.mockResolvedValue(status);

    expect(await healthStore.getAccess()).toBe(expected);
  });

  it('returns unsupported on a device without HealthKit', async () => {
    HealthKit.isHealthDataAvailableAsync.mockResolvedValue(false);

    expect(await healthStore.getAccess()).toBe('unsupported');
  });
});

describe('requestAccess', () => {
  beforeEach(() => {
    HealthKit.getRequestStatusForAuthorization.mockResolvedValueOnce(shouldRequest);
  });

  it('requests only the permission to read steps', async () => {
    await healthStore.requestAccess();

    expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: ['HKQuantityTypeIdentifierStepCount'],
    });
  });

  it('returns granted once the prompt has been answered', async () => {
    expect(await healthStore.requestAccess()).toBe('granted');
  });

  it('shows no prompt on a device without HealthKit', async () => {
    HealthKit.isHealthDataAvailableAsync.mockResolvedValue(false);

    await healthStore.requestAccess();

    expect(HealthKit.requestAuthorization).not.toHaveBeenCalled();
  });
});

describe('readDailySteps', () => {
  it('queries merged sums per Japan-time day, without user-entered samples', async () => {
    await healthStore.readDailySteps(RANGE);

    const startDate = new Date('2026-06-03T15:00:00Z');
    expect(HealthKit.queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
      'HKQuantityTypeIdentifierStepCount',
      ['cumulativeSum'],
      startDate,
      { hour: 24 },
      {
        unit: 'count',
        filter: {
          date: { startDate, endDate: new Date('2026-06-10T15:00:00Z') },
          metadata: { withMetadataKey: 'HKWasUserEntered', operatorType: 5, value: true },
        },
      },
    );
  });

  it('converts a bucket to an integer total on its Japan-time date', async () => {
    mockBuckets([createBucket('2026-06-09T15:00:00Z', 8199.6)]);

    expect(await healthStore.readDailySteps(RANGE)).toEqual([{ date: '2026-06-10', steps: 8200 }]);
  });

  it.each([
    ['has no sumQuantity', { startDate: new Date('2026-06-09T15:00:00Z'), sources: [] }],
    ['has no startDate', { sumQuantity: { unit: 'count', quantity: 100 }, sources: [] }],
    ['rounds to 0', createBucket('2026-06-09T15:00:00Z', 0.4)],
    ['precedes the range', createBucket('2026-06-02T15:00:00Z', 12)],
  ])('omits a bucket that %s', async (_description, bucket) => {
    mockBuckets([bucket]);

    expect(await healthStore.readDailySteps(RANGE)).toEqual([]);
  });

  it('rejects before authorization has been requested', async () => {
    HealthKit.getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);

    await expect(healthStore.readDailySteps(RANGE)).rejects.toThrow('received notRequested');
  });

  it('rejects while the device is locked', async () => {
    HealthKit.isProtectedDataAvailableAsync.mockResolvedValue(false);

    await expect(healthStore.readDailySteps(RANGE)).rejects.toThrow('device is locked');
  });
});

describe('openSettings', () => {
  it('opens the Health app', async () => {
    openURL.mockResolvedValue(true);

    await healthStore.openSettings();

    expect(openURL).toHaveBeenCalledWith('x-apple-health://');
  });

  it('opens the Settings app when the Health URL is rejected', async () => {
    openURL.mockRejectedValue(new Error('Unable to open URL'));

    await healthStore.openSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});
