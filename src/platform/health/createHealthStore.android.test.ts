import AsyncStorage from '@react-native-async-storage/async-storage';
import { openURL } from 'expo-linking';
import * as HealthConnect from 'react-native-health-connect';
import { createHealthStore } from './createHealthStore';

jest.mock('@react-native-async-storage/async-storage', () => {
  const { FakeStorage } = jest.requireActual('../../../dev/fakes/FakeStorage');
  return new FakeStorage();
});
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-health-connect');

const READ_STEPS = { accessType: 'read', recordType: 'Steps' };
const RANGE = { startDate: '2026-06-10', endDate: '2026-06-10' };

beforeEach(() => {
  jest.resetAllMocks();
  AsyncStorage.items.clear();
  HealthConnect.getSdkStatus.mockResolvedValue(3);
  HealthConnect.initialize.mockResolvedValue(true);
  HealthConnect.getGrantedPermissions.mockResolvedValue([]);
});

describe('getAccess', () => {
  it.each([
    ['unsupported', 1],
    ['needsInstall', 2],
    ['notRequested', 3],
  ])('returns %s when the SDK status is %i and nothing is granted', async (expected, status) => {
    HealthConnect.getSdkStatus.mockResolvedValue(status);

    expect(await createHealthStore().getAccess()).toBe(expected);
  });

  it.each([
    ['granted', READ_STEPS],
    ['notRequested', { accessType: 'write', recordType: 'Steps' }],
    ['notRequested', { accessType: 'read', recordType: 'Weight' }],
  ])('returns %s when the granted permission is %j', async (expected, permission) => {
    HealthConnect.getGrantedPermissions.mockResolvedValue([permission]);

    expect(await createHealthStore().getAccess()).toBe(expected);
  });

  it('does not initialize the client while Health Connect is missing', async () => {
    HealthConnect.getSdkStatus.mockResolvedValue(2);

    await createHealthStore().getAccess();

    expect(HealthConnect.initialize).not.toHaveBeenCalled();
  });

  it('initializes the client once', async () => {
    const healthStore = createHealthStore();
    await healthStore.getAccess();

    await healthStore.getAccess();

    expect(HealthConnect.initialize).toHaveBeenCalledTimes(1);
  });

  it('detects an installation made since the previous call', async () => {
    HealthConnect.getSdkStatus.mockResolvedValueOnce(2);
    const healthStore = createHealthStore();
    await healthStore.getAccess();

    expect(await healthStore.getAccess()).toBe('notRequested');
  });

  it('returns denied after a refusal and a restart', async () => {
    await createHealthStore().requestAccess();

    expect(await createHealthStore().getAccess()).toBe('denied');
  });
});

describe('requestAccess', () => {
  it('requests only the permission to read steps', async () => {
    await createHealthStore().requestAccess();

    expect(HealthConnect.requestPermission).toHaveBeenCalledWith([READ_STEPS]);
  });

  it('returns granted when the dialog grants the permission', async () => {
    HealthConnect.requestPermission.mockImplementation(async (permissions) => {
      HealthConnect.getGrantedPermissions.mockResolvedValue(permissions);
      return permissions;
    });

    expect(await createHealthStore().requestAccess()).toBe('granted');
  });

  it('shows one dialog for concurrent calls', async () => {
    const healthStore = createHealthStore();

    await Promise.all([healthStore.requestAccess(), healthStore.requestAccess()]);

    expect(HealthConnect.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('shows the dialog again after a refusal', async () => {
    const healthStore = createHealthStore();
    await healthStore.requestAccess();

    await healthStore.requestAccess();

    expect(HealthConnect.requestPermission).toHaveBeenCalledTimes(2);
  });

  it('shows no dialog while Health Connect is missing', async () => {
    HealthConnect.getSdkStatus.mockResolvedValue(2);

    await createHealthStore().requestAccess();

    expect(HealthConnect.requestPermission).not.toHaveBeenCalled();
  });
});

describe('readDailySteps', () => {
  it.each([
    [9999, 1],
    [10_000, 2],
  ])('after a second read %i ms later, has queried %i times', async (elapsedMs, queryCount) => {
    HealthConnect.getGrantedPermissions.mockResolvedValue([READ_STEPS]);
    HealthConnect.readRecords.mockResolvedValue({ records: [], pageToken: null });
    HealthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 4000, dataOrigins: [] });
    const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);
    const healthStore = createHealthStore();
    await healthStore.readDailySteps(RANGE);

    getTime.mockReturnValue(elapsedMs);
    await healthStore.readDailySteps(RANGE);
    getTime.mockRestore();

    expect(HealthConnect.aggregateRecord).toHaveBeenCalledTimes(queryCount);
  });

  it('returns the totals when access is granted', async () => {
    HealthConnect.getGrantedPermissions.mockResolvedValue([READ_STEPS]);
    HealthConnect.readRecords.mockResolvedValue({ records: [], pageToken: null });
    HealthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 8200, dataOrigins: [] });

    expect(await createHealthStore().readDailySteps(RANGE)).toEqual([
      { date: '2026-06-10', steps: 8200 },
    ]);
  });

  it('rejects without access', async () => {
    await expect(createHealthStore().readDailySteps(RANGE)).rejects.toThrow(
      'received notRequested',
    );
  });
});

describe('openSettings', () => {
  it('opens Health Connect when it is available', async () => {
    await createHealthStore().openSettings();

    expect(HealthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the Play Store page while Health Connect is missing', async () => {
    HealthConnect.getSdkStatus.mockResolvedValue(2);

    await createHealthStore().openSettings();

    expect(openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
    );
  });
});
