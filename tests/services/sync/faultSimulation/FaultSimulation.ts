import { isDeepStrictEqual } from 'node:util';
import seedrandom from 'seedrandom';
import type { DateKey } from '../../../../src/domain/dates';
import type { HealthRecord } from '../../../../src/domain/records/healthRecord';
import { network } from '../../../support/phone/network';
import type { TestPhone } from '../../../support/phone/TestPhone';

const FAULT_PROBABILITIES = {
  droppedRequest: 0.07,
  delayedRequest: 0.1,
  droppedReply: 0.07,
  storageWrite: 0.04,
  crash: 0.03,
};
const MAX_DELAY_OPERATION_COUNT = 60;

function createNetworkError() {
  return new TypeError('Network request failed');
}

/** A phone whose network, storage and process fail at random, and a model of what it has saved. */
export class FaultSimulation {
  readonly savedRecords = new Map<string, HealthRecord>();
  readonly savedManualSteps: Record<DateKey, number> = {};
  readonly faultCounts = Object.fromEntries(
    Object.keys(FAULT_PROBABILITIES).map((fault) => [fault, 0]),
  );
  areFaultsEnabled = true;
  /** The record that the current operation saves or deletes. */
  attemptedRecord: HealthRecord | null = null;
  private readonly operationRandom;
  private readonly faultRandom;
  private operationCount = 0;
  /** Requests that have failed on the phone and have yet to reach the server. */
  private delayedRequests = [];
  private signalCrash = () => {};

  constructor(
    readonly phone: TestPhone,
    seed: string,
  ) {
    // Separate generators keep the operations the same whatever order concurrent requests finish in.
    this.operationRandom = seedrandom(`${seed}/operations`);
    this.faultRandom = seedrandom(`${seed}/faults`);
    network.interceptor = (_request, send) => this.sendWithFaults(send);
    phone.plainStorage.shouldFailWrite = () => this.getRandomFault('storageWrite');
  }

  /** Both bounds are inclusive. */
  getRandomInteger(min: number, max: number) {
    return min + Math.floor(this.operationRandom() * (max - min + 1));
  }

  getRandomElement(elements) {
    return elements[this.getRandomInteger(0, elements.length - 1)];
  }

  /** Restarts the app if it crashes before `operation` completes. */
  async runOperation(operation) {
    this.operationCount += 1;
    await this.deliverDelayedRequests(this.operationCount);

    const crash = new Promise((resolve) => (this.signalCrash = () => resolve('crashed')));
    this.attemptedRecord = null;
    if ((await Promise.race([operation(this), crash])) !== 'crashed') return;

    // A crash can fall between a save's storage write and its result. The save then counts.
    const killedStore = this.phone.account?.localStore;
    await this.restartApp();
    const isStored = killedStore
      ?.getData()
      .outbox.some(({ value }) => isDeepStrictEqual(value, this.attemptedRecord));
    if (isStored) this.applySavedRecord(this.attemptedRecord);
  }

  applySavedRecord(record: HealthRecord) {
    if (record.deleted) this.savedRecords.delete(record.id);
    else this.savedRecords.set(record.id, record);
  }

  /** Does not wait for the requests of the killed process, which can still reach the server. */
  restartApp() {
    this.signalCrash = () => {};
    return this.phone.startApp();
  }

  /** Delivers the delayed requests that are due after `operationCount` operations. */
  async deliverDelayedRequests(operationCount: number) {
    const dueRequests = this.delayedRequests.filter(({ dueCount }) => dueCount <= operationCount);
    this.delayedRequests = this.delayedRequests.filter((request) => !dueRequests.includes(request));
    for (const { send } of dueRequests) await send();
  }

  private getRandomFault(fault: keyof typeof FAULT_PROBABILITIES) {
    const hasFault = this.areFaultsEnabled && this.faultRandom() < FAULT_PROBABILITIES[fault];
    if (hasFault) this.faultCounts[fault] += 1;
    return hasFault;
  }

  private async sendWithFaults(send) {
    if (this.getRandomFault('crash')) this.signalCrash();
    if (this.getRandomFault('droppedRequest')) throw createNetworkError();
    if (this.getRandomFault('delayedRequest')) {
      const delay = Math.ceil(this.faultRandom() * MAX_DELAY_OPERATION_COUNT);
      this.delayedRequests.push({ send, dueCount: this.operationCount + delay });
      throw createNetworkError();
    }
    const response = await send();
    if (this.getRandomFault('droppedReply')) throw createNetworkError();
    return response;
  }
}
