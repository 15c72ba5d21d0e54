import { randomUUID } from 'node:crypto';
import { DAY_MS, getTrailingRange, MINUTE_MS } from '../../../../src/domain/dates';
import {
  CHECKUP_KINDS,
  createHealthRecord,
  DIET_ITEMS,
  RECORD_TYPES,
  toDeletedRecord,
} from '../../../../src/domain/records/healthRecord';
import { saveRecords } from '../../../../src/services/records/recordService';
import { selectRecords } from '../../../../src/services/storage/localDataSelectors';
import type { FaultSimulation } from './FaultSimulation';

/** A save that rejects is shown to the resident as failed, so the model does not count it. */
function ignoreStorageFailure(error) {
  if (error.reason !== 'storage_failed') throw error;
}

function getRandomRecordFields(simulation: FaultSimulation, type) {
  const ageDays = simulation.getRandomElement([0, 0, 0, 1, simulation.getRandomInteger(2, 30)]);
  const values = {
    weight: { weightKg: simulation.getRandomInteger(60, 62) },
    bp: { systolic: simulation.getRandomInteger(110, 160), diastolic: 80, pulse: null },
    diet: { dietItems: DIET_ITEMS.slice(simulation.getRandomInteger(0, 2)) },
    checkup: { checkupKind: simulation.getRandomElement(CHECKUP_KINDS) },
  };
  return { type, recordedAt: simulation.phone.clock.getTime() - ageDays * DAY_MS, ...values[type] };
}

function getRandomVisibleRecord(simulation: FaultSimulation) {
  const { phone } = simulation;
  const range = getTrailingRange(phone.getDate(), simulation.getRandomElement([1, 45]));
  return simulation.getRandomElement(selectRecords(phone.account.localStore.getData(), range));
}

async function saveRecord(simulation: FaultSimulation, record) {
  simulation.attemptedRecord = record;
  await saveRecords(simulation.phone.account, [record]).then(
    () => simulation.applySavedRecord(record),
    ignoreStorageFailure,
  );
}

function saveDraft(simulation: FaultSimulation, draft) {
  return saveRecord(simulation, createHealthRecord(draft, simulation.phone.clock.getTime()));
}

function addRecord(simulation: FaultSimulation) {
  const fields = getRandomRecordFields(simulation, simulation.getRandomElement(RECORD_TYPES));
  return saveDraft(simulation, { id: randomUUID(), ...fields });
}

async function editRecord(simulation: FaultSimulation) {
  const record = getRandomVisibleRecord(simulation);
  if (record === undefined) return;
  await saveDraft(simulation, { id: record.id, ...getRandomRecordFields(simulation, record.type) });
}

async function removeRecord(simulation: FaultSimulation) {
  const record = getRandomVisibleRecord(simulation);
  if (record === undefined) return;
  await saveRecord(simulation, toDeletedRecord(record, simulation.phone.clock.getTime()));
}

async function enterManualSteps(simulation: FaultSimulation) {
  const date = simulation.phone.getDate(-simulation.getRandomInteger(0, 6));
  const isRemoval = simulation.getRandomInteger(1, 4) === 1;
  const steps = isRemoval ? 0 : simulation.getRandomInteger(1, 12_000);
  await simulation.phone.account.steps
    .saveManualSteps(date, steps)
    .then(() => (simulation.savedManualSteps[date] = steps), ignoreStorageFailure);
}

function addHealthSteps(simulation: FaultSimulation) {
  const { stepsByDate } = simulation.phone.healthStore;
  const date = simulation.phone.getDate(-simulation.getRandomInteger(0, 1));
  stepsByDate[date] = (stepsByDate[date] ?? 0) + simulation.getRandomInteger(1, 6000);
}

function syncDueEntries({ phone }: FaultSimulation) {
  phone.clock.setTime(phone.clock.getTime() + 5 * MINUTE_MS);
  return phone.account.sync.syncDueEntries();
}

function enterForeground({ phone }: FaultSimulation) {
  phone.lifecycle.enterForeground();
  return phone.account.refresh();
}

function restartApp(simulation: FaultSimulation) {
  return simulation.restartApp();
}

function advanceDay({ phone }: FaultSimulation) {
  phone.clock.setTime(phone.clock.getTime() + DAY_MS);
}

/** Each operation appears as often as its percentage of a run. */
export const WEIGHTED_OPERATIONS = [
  [addRecord, 25],
  [editRecord, 13],
  [removeRecord, 10],
  [enterManualSteps, 5],
  [addHealthSteps, 12],
  [syncDueEntries, 15],
  [enterForeground, 11],
  [restartApp, 4],
  [advanceDay, 5],
].flatMap(([operation, percentage]) => Array(percentage).fill(operation));
