import { aggregateRecord, readRecords } from 'react-native-health-connect';
import { readHealthConnectSteps } from './readHealthConnectSteps';

jest.mock('react-native-health-connect');

const ONE_DAY = { startDate: '2026-06-10', endDate: '2026-06-10' };
const TWO_DAYS = { startDate: '2026-06-09', endDate: '2026-06-10' };
const AUTOMATIC = 2;
const MANUAL = 3;

function createRecord({
  count,
  recordingMethod,
  dataOrigin = 'phone',
  startTime = '2026-06-10T01:00:00Z',
  endTime = '2026-06-10T02:00:00Z',
}) {
  return { count, startTime, endTime, metadata: { recordingMethod, dataOrigin } };
}

function mockRecordPage(records, pageToken = null) {
  readRecords.mockResolvedValueOnce({ records, pageToken });
}

function mockDailyTotal(stepCount) {
  aggregateRecord.mockResolvedValue({ COUNT_TOTAL: stepCount, dataOrigins: [] });
}

beforeEach(() => {
  jest.resetAllMocks();
  readRecords.mockResolvedValue({ records: [], pageToken: null });
  mockDailyTotal(0);
});

it('aggregates each day from midnight to midnight in Japan time, over all origins', async () => {
  await readHealthConnectSteps(TWO_DAYS);

  expect(aggregateRecord.mock.calls.flat()).toEqual([
    {
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2026-06-08T15:00:00.000Z',
        endTime: '2026-06-09T15:00:00.000Z',
      },
    },
    {
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: '2026-06-09T15:00:00.000Z',
        endTime: '2026-06-10T15:00:00.000Z',
      },
    },
  ]);
});

it('returns 4000 when a phone and a watch each record the same 4000 steps', async () => {
  const record = createRecord({ count: 4000, recordingMethod: AUTOMATIC });
  mockRecordPage([record, record]);
  mockDailyTotal(4000);

  expect(await readHealthConnectSteps(ONE_DAY)).toEqual([{ date: '2026-06-10', steps: 4000 }]);
});

it.each([
  [9050, 0],
  [9050, 1],
  [9050, 2],
  [50, 3],
])('returns %i of 9050 steps when 9000 have recordingMethod %i', async (steps, recordingMethod) => {
  mockRecordPage([createRecord({ count: 9000, recordingMethod })]);
  mockDailyTotal(9050);

  expect(await readHealthConnectSteps(ONE_DAY)).toEqual([{ date: '2026-06-10', steps }]);
});

it('omits a day whose total is 0', async () => {
  expect(await readHealthConnectSteps(ONE_DAY)).toEqual([]);
});

it('omits a day whose manual steps exceed its total', async () => {
  mockRecordPage([createRecord({ count: 9000, recordingMethod: MANUAL })]);
  mockDailyTotal(8000);

  expect(await readHealthConnectSteps(ONE_DAY)).toEqual([]);
});

it('subtracts a manual record from its own day only', async () => {
  mockRecordPage([createRecord({ count: 1000, recordingMethod: MANUAL })]);
  mockDailyTotal(5000);

  expect(await readHealthConnectSteps(TWO_DAYS)).toEqual([
    { date: '2026-06-09', steps: 5000 },
    { date: '2026-06-10', steps: 4000 },
  ]);
});

it('prorates a manual record that crosses midnight', async () => {
  mockRecordPage([
    createRecord({
      count: 1000,
      recordingMethod: MANUAL,
      startTime: '2026-06-09T14:00:00Z',
      endTime: '2026-06-09T17:00:00Z',
    }),
  ]);
  mockDailyTotal(5000);

  expect(await readHealthConnectSteps(TWO_DAYS)).toEqual([
    { date: '2026-06-09', steps: 4667 },
    { date: '2026-06-10', steps: 4333 },
  ]);
});

it('subtracts a manual record shorter than a millisecond', async () => {
  const endTime = '2026-06-10T01:00:00.000000001Z';
  mockRecordPage([createRecord({ count: 9000, recordingMethod: MANUAL, endTime })]);
  mockDailyTotal(9050);

  expect(await readHealthConnectSteps(ONE_DAY)).toEqual([{ date: '2026-06-10', steps: 50 }]);
});

it('subtracts the manual records of every page', async () => {
  mockRecordPage([createRecord({ count: 4000, recordingMethod: MANUAL })], 'page-2');
  mockRecordPage([createRecord({ count: 5000, recordingMethod: MANUAL })]);
  mockDailyTotal(9050);

  expect(await readHealthConnectSteps(ONE_DAY)).toEqual([{ date: '2026-06-10', steps: 50 }]);
});

it.each([null, ''])('follows page tokens until one is %p', async (lastPageToken) => {
  mockRecordPage([], 'page-2');
  mockRecordPage([], lastPageToken);

  await readHealthConnectSteps(ONE_DAY);

  const pageTokens = readRecords.mock.calls.map(([, options]) => options.pageToken);
  expect(pageTokens).toEqual([undefined, 'page-2']);
});

it('rejects when one aggregate fails', async () => {
  aggregateRecord.mockRejectedValueOnce(new Error('quota exceeded'));

  await expect(readHealthConnectSteps(TWO_DAYS)).rejects.toThrow('quota exceeded');
});

it('rejects when the manual records cannot be read', async () => {
  readRecords.mockRejectedValue(new Error('quota exceeded'));

  await expect(readHealthConnectSteps(ONE_DAY)).rejects.toThrow('quota exceeded');
});

it('returns the largest measured origin when the aggregate already lacks the manual steps', async () => {
  mockRecordPage([
    createRecord({ count: 8200, recordingMethod: AUTOMATIC }),
    createRecord({ count: 7900, recordingMethod: AUTOMATIC, dataOrigin: 'watch' }),
    createRecord({ count: 5000, recordingMethod: MANUAL }),
  ]);
  mockDailyTotal(8200);

  expect(await readHealthConnectSteps(ONE_DAY)).toEqual([{ date: '2026-06-10', steps: 8200 }]);
});

it('keeps manual steps only on the day of a zero-length record', async () => {
  readRecords.mockImplementation(async (_, { timeRangeFilter }) => {
    const includesFirstDay = timeRangeFilter.startTime === '2026-06-08T15:00:00.000Z';
    if (includesFirstDay) throw Object.assign(new Error(), { code: 'ARGUMENT_VALIDATION_ERROR' });
    return { records: [createRecord({ count: 1000, recordingMethod: MANUAL })] };
  });
  mockDailyTotal(5000);

  expect(await readHealthConnectSteps(TWO_DAYS)).toEqual([
    { date: '2026-06-09', steps: 5000 },
    { date: '2026-06-10', steps: 4000 },
  ]);
});
