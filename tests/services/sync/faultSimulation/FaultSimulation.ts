import seedrandom from 'seedrandom';
import { handleAwardPoints } from '../../../../functions/src/points/awardPoints';
import type { DateKey } from '../../../../src/domain/dates';
import type { HealthRecord } from '../../../../src/domain/records/healthRecord';
import { isCallTo, network, waitForIdleNetwork } from '../../../support/phone/network';
import type { TestPhone } from '../../../support/phone/TestPhone';

const FAULT_PROBABILITIES = {
  droppedRequest: 0.1,
  droppedReply: 0.1,
  storageWrite: 0.04,
  crash: 0.03,
};

/** A phone whose network, storage and process fail at random, and a model of what it has saved. */
export class FaultSimulation {
  readonly savedRecords = new Map<string, HealthRecord>();
  readonly savedManualSteps: Record<DateKey, number> = {};
  readonly faultCounts = { droppedRequest: 0, droppedReply: 0, storageWrite: 0, crash: 0 };
  areFaultsEnabled = true;
  private readonly operationRandom;
  private readonly faultRandom;
  private signalCrash = () => {};

  constructor(
    readonly phone: TestPhone,
    seed: string,
  ) {
    // Separate generators keep the operations the same whatever order concurrent requests finish in.
    this.operationRandom = seedrandom(`${seed}/operations`);
    this.faultRandom = seedrandom(`${seed}/faults`);
    this.interceptRequests();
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
    const crash = new Promise((resolve) => (this.signalCrash = () => resolve('crashed')));
    if ((await Promise.race([operation(this), crash])) !== 'crashed') return;

    await this.phone.killApp();
    // A resident's restart takes longer than the requests that the crashed process had in flight.
    await waitForIdleNetwork();
    await this.phone.startApp();
  }

  private getRandomFault(fault: keyof typeof FAULT_PROBABILITIES) {
    const hasFault = this.areFaultsEnabled && this.faultRandom() < FAULT_PROBABILITIES[fault];
    if (hasFault) this.faultCounts[fault] += 1;
    return hasFault;
  }

  private interceptRequests() {
    const { server, clock } = this.phone;
    // No request can supply the time, so the real handler runs in-process on the simulated clock.
    async function awardPoints({ body }) {
      const context = { ...server, now: clock.getTime() };
      return Response.json({ result: await handleAwardPoints(context, JSON.parse(body).data) });
    }

    network.interceptor = async (request, send) => {
      if (this.getRandomFault('droppedRequest')) throw new TypeError('Network request failed');
      const response = await (isCallTo('awardPoints')(request) ? awardPoints(request) : send());
      if (this.getRandomFault('droppedReply')) throw new TypeError('Network request failed');
      if (this.getRandomFault('crash')) this.signalCrash();
      return response;
    };
  }
}
