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

function indexStepsByDate(days) {
  return Object.fromEntries(days.map(({ date, steps }) => [date, steps]));
}

async function readPhoneState({ account }: TestPhone, range) {
  await account.history.loadRange(range);
  const data = account.localStore.getData();
  return {
    records: indexById(
      selectRecords(data, range).map(({ syncState, failureReason, ...record }) => record),
    ),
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
    records: indexById(records),
    steps: indexStepsByDate(await readDailySteps(server)),
    pointEntries: indexById(await readPointEntries(server)),
    pointsBalance,
    checkupClaims,
  };
}

/** Syncs once without faults, and returns what the model, the phone and the server then hold. */
export async function readCheckpoint(simulation: FaultSimulation, startDate: string) {
  const { phone, savedRecords, savedManualSteps } = simulation;
  simulation.areFaultsEnabled = false;
  await waitForIdleNetwork();
  await phone.account.refresh();

  const healthSteps = { ...phone.healthStore.stepsByDate };
  const checkpoint = {
    healthSteps,
    saved: {
      records: Object.fromEntries(savedRecords),
      steps: { ...savedManualSteps, ...healthSteps },
    },
    outbox: phone.account.localStore.getData().outbox,
    phone: await readPhoneState(phone, { startDate, endDate: phone.getDate() }),
    server: await readServerState(phone),
  };
  simulation.areFaultsEnabled = true;
  return checkpoint;
}
