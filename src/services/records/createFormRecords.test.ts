import { randomUUID } from 'node:crypto';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createTestRecord, WEIGHT } from '../../../tests/support/records/testRecords';
import { DAY_MS, HOUR_MS } from '../../domain/dates';
import { createFormRecords } from './createFormRecords';

const NOW = Date.parse('2027-01-08T07:00-10:00');
const clock = new FakeClock();
clock.setTime(NOW);
clock.utcOffsetMinutes = -600;
const platform = { clock, createUuid: randomUUID };

it('creates a record for each reading, with the annotations on the first', () => {
  const bp = {
    first: { systolic: 146, diastolic: 88, pulse: 68 },
    second: { systolic: 142, diastolic: 86, pulse: null },
    tookMedication: true,
    note: 'Slept badly',
    pickedTime: null,
  };

  const records = createFormRecords(platform, { bp });

  expect(
    records.map(({ systolic, tookMedication, note }) => [systolic, tookMedication, note]),
  ).toEqual([
    [146, true, 'Slept badly'],
    [142, undefined, undefined],
  ]);
});

it('gives a new record the current time and UTC offset', () => {
  expect(createFormRecords(platform, { weight: { weightKg: 64, pickedTime: null } })).toMatchObject(
    [{ recordedAt: NOW, utcOffsetMinutes: -600 }],
  );
});

it('limits the time of a check-up that is dated today to the current time', () => {
  const checkup = { checkupKind: 'dental', pickedTime: NOW + HOUR_MS };
  expect(createFormRecords(platform, { checkup })).toMatchObject([{ recordedAt: NOW }]);
});

it('keeps the id, the time and the absent UTC offset of an edited record', () => {
  const storedRecord = createTestRecord(NOW - DAY_MS, WEIGHT);

  const records = createFormRecords(
    platform,
    { weight: { weightKg: 70, pickedTime: null } },
    storedRecord,
  );

  expect(records).toStrictEqual([{ ...storedRecord, weightKg: 70, updatedAt: NOW }]);
});
