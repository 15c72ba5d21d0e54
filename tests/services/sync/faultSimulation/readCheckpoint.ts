import { toHealthRecord } from '../../../../src/domain/records/recordDocument';
import {
  selectPointEntries,
  selectRecords,
  selectSteps,
} from '../../../../src/services/storage/localDataSelectors';
import { readUser } from '../../../support/account/testUsers';
import { waitForIdleNetwork } from '../../../support/phone/network';
import type { TestPhone } from '../../../support/phone/TestPhone';
import { readPointEntries } from '../../../support/points/readPointEntries';
import { readRecords } from '../../../support/records/storedRecords';
import { readDailySteps } from '../../../support/steps/storedSteps';
import type { FaultSimulation } from './FaultSimulation';

function indexById(values) {
  return Object.fromEntries(values.map((value) => [value.id, value]));
}

function indexRecords(records) {
  return indexById(records.map(({ syncState, failureReason, revision, ...record }) => record));
}

function omitRemovedDays(stepsByDate) {
  return Object.fromEntries(Object.entries(stepsByDate).filter(([, steps]) => steps > 0));
}

function indexStepsByDate(days) {
  return Object.fromEntries(days.map(({ date, steps }) => [date, steps]));
}

async function readPhoneState({ account }: TestPhone, range) {
  await account.history.loadRange(range);
  const data = account.localStore.getData();
  return {
    records: indexRecords(selectRecords(data, range)),
    steps: indexStepsByDate([...selectSteps(data, range).values()]),
    pointEntries: indexById(selectPointEntries(data, range)),
    pointsBalance: account.user.get().pointsBalance,
    checkupClaims: account.user.get().checkupClaims,
  };
}

async function readServerState({ server }: TestPhone) {
  const { pointsBalance, checkupClaims } = await readUser(server);
  const records = (await readRecords(server)).filter(({ deleted }) => !deleted).map(toHealthRecord);
  return {
    records: indexRecords(records),
    steps: omitRemovedDays(indexStepsByDate(await readDailySteps(server))),
    pointEntries: indexById(await readPointEntries(server)),
    pointsBalance,
    checkupClaims,
  };
}

/**
 * Syncs once without faults, then delivers every delayed request, and returns what the model, the
 * phone and the server hold.
 */
export async function readCheckpoint(simulation: FaultSimulation, startDate: string) {
  const { phone, savedRecords, savedManualSteps } = simulation;
  simulation.areFaultsEnabled = false;
  // A killed process's call can still be running with the `now` of an earlier simulated day.
  await waitForIdleNetwork();
  await phone.account.refresh();
  await simulation.deliverDelayedRequests(Infinity);
  await waitForIdleNetwork();

  const healthSteps = { ...phone.healthStore.stepsByDate };
  const checkpoint = {
    healthSteps,
    saved: {
      records: Object.fromEntries(savedRecords),
      steps: omitRemovedDays({ ...savedManualSteps, ...healthSteps }),
    },
    outbox: phone.account.localStore.getData().outbox,
    phone: await readPhoneState(phone, { startDate, endDate: phone.getDate() }),
    server: await readServerState(phone),
  };
  simulation.areFaultsEnabled = true;
  return checkpoint;
}
