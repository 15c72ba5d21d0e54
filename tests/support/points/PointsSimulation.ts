import seedrandom from 'seedrandom';
import { HOUR_MS, toDateKey } from '../../../src/domain/dates';
import {
  CHECKUP_KINDS,
  DIET_ITEMS,
  getRecordDate,
  RECORD_TYPES,
  toDeletedRecord,
} from '../../../src/domain/records/healthRecord';
import { readUser } from '../account/testUsers';
import { storeRecord } from '../records/storedRecords';
import { BLOOD_PRESSURE, createDiet, WEIGHT } from '../records/testRecords';
import { storeDailySteps } from '../steps/storedSteps';
import { readPointEntries } from './readPointEntries';
import { type TestResident } from './TestResident';

const DAY_OFFSETS = [0, 0, 0, -1, -1, -2, -30];
const LOST_REPLY_PROBABILITY = 0.25;
const SPLIT_CALL_PROBABILITY = 0.25;

/** A phone that makes random changes, splits its calls and loses replies. */
export class PointsSimulation {
  /** The server's state after each call, and after a replay of that call. */
  readonly calls = [];
  readonly activeRecords = new Map();
  phoneEntries = [];
  private readonly resident: TestResident;
  private readonly random: () => number;
  private readonly pendingDates = new Set<string>();
  private confirmedRevision = 0;
  private recordCount = 0;

  constructor(resident: TestResident, seed: string) {
    this.resident = resident;
    this.random = seedrandom(seed);
  }

  async runOperations(operationCount: number) {
    const operations = [
      () => this.addRecord(),
      () => this.addRecord(),
      () => this.changeRecord((record) => ({ ...record, ...this.generateValues(record.type) })),
      () => this.changeRecord((record) => ({ ...record, recordedAt: this.generateTime() })),
      () => this.changeRecord((record) => toDeletedRecord(record, this.resident.getTime())),
      () => this.storeSteps(),
      () => (this.resident.context.now += this.getRandomElement([1, 5, 13, 24]) * HOUR_MS),
    ];
    for (let index = 0; index < operationCount; index++) {
      await this.getRandomElement(operations)();
      if (this.getRandomElement([true, false])) await this.callWithFaults();
    }
  }

  /** Sends the pending dates, then syncs once a day until no points are deferred. */
  async settleAllPoints() {
    let result = await this.callAndReplay([...this.pendingDates]);
    this.applyResult(result);
    while (result.deferredPoints > 0) {
      this.resident.advanceDays(1);
      result = await this.callAndReplay([]);
      this.applyResult(result);
    }
  }

  private getRandomElement(values) {
    return values[Math.floor(this.random() * values.length)];
  }

  private generateTime() {
    return this.resident.getTime(this.getRandomElement(DAY_OFFSETS));
  }

  private generateValues(type) {
    if (type === 'checkup')
      return { type, checkupKind: this.getRandomElement(CHECKUP_KINDS.slice(0, 2)) };
    if (type !== 'diet') return type === 'bp' ? BLOOD_PRESSURE : WEIGHT;
    return createDiet(
      ...new Set([this.getRandomElement(DIET_ITEMS), this.getRandomElement(DIET_ITEMS)]),
    );
  }

  private async writeRecord(fields) {
    const { context } = this.resident;
    const record = await storeRecord(context, { ...fields, updatedAt: context.now });
    this.pendingDates.add(getRecordDate(record));
    if (record.deleted) this.activeRecords.delete(record.id);
    else this.activeRecords.set(record.id, record);
  }

  private addRecord() {
    const values = this.generateValues(this.getRandomElement(RECORD_TYPES));
    const id = `record-${this.recordCount++}`;
    return this.writeRecord({ ...values, id, recordedAt: this.generateTime() });
  }

  private async changeRecord(applyChange) {
    const record = this.getRandomElement([...this.activeRecords.values()].slice(-5));
    if (record === undefined) return;
    this.pendingDates.add(getRecordDate(record));
    await this.writeRecord(applyChange(record));
  }

  private storeSteps() {
    const date = toDateKey(this.generateTime());
    this.pendingDates.add(date);
    return storeDailySteps(this.resident.context, date, this.getRandomElement([3000, 6000, 9000]));
  }

  private async callWithFaults() {
    const dates = [...this.pendingDates].filter(() => this.random() >= SPLIT_CALL_PROBABILITY);
    const result = await this.callAndReplay(dates);
    if (this.random() < LOST_REPLY_PROBABILITY) return;
    this.applyResult(result);
    dates.forEach((date) => this.pendingDates.delete(date));
  }

  private async callAndReplay(dates) {
    const result = await this.resident.awardPoints(dates, this.confirmedRevision);
    const state = await this.readServerState();
    await this.resident.awardPoints(dates, this.confirmedRevision);
    this.calls.push({ state, stateAfterReplay: await this.readServerState() });
    return result;
  }

  private async readServerState() {
    const { context } = this.resident;
    const [user, entries] = await Promise.all([readUser(context), readPointEntries(context)]);
    return { user, entries };
  }

  private applyResult({ settledDates, pointEntries, pointsRevision }) {
    const otherEntries = this.phoneEntries.filter(({ date }) => !settledDates.includes(date));
    this.phoneEntries = [...otherEntries, ...pointEntries];
    this.confirmedRevision = pointsRevision;
  }
}
