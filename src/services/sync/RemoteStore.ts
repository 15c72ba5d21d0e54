import {
  collection,
  doc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
  type CollectionReference,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import {
  getDayStart,
  getNextDayStart,
  isDateKey,
  type DateKey,
  type DateRange,
} from '../../domain/dates';
import type { PointEntry } from '../../domain/points/pointEntry';
import {
  createRecordDocument,
  toHealthRecord,
  type RecordDocument,
} from '../../domain/records/recordDocument';
import type { DailySteps } from '../../domain/steps/dailySteps';
import type { Backend } from '../backend/Backend';
import type { History, OutboxEntry } from '../storage/localData';

type CollectionName = 'dailySteps' | 'records' | 'points';

interface StepsDocument extends DailySteps {
  userId: string;
  uploadedAt: Timestamp;
}

function toDailySteps({ userId, uploadedAt, ...day }: StepsDocument): DailySteps {
  return day;
}

function createDateConstraints({ startDate, endDate }: DateRange): QueryConstraint[] {
  return [where('date', '>=', startDate), where('date', '<=', endDate)];
}

/** One account's steps, records and points in Firestore. */
export class RemoteStore {
  private readonly backend: Backend;
  private readonly userId: string;

  constructor(backend: Backend, userId: string) {
    this.backend = backend;
    this.userId = userId;
  }

  /** A write that times out may still arrive. The rules then refuse it if `revision` is outdated. */
  async writeEntry({ kind, value, id, revision }: OutboxEntry): Promise<void> {
    const { userId } = this;
    if (kind === 'record') {
      const document = createRecordDocument(value, userId, Timestamp);
      return this.writeDocument('records', id, { ...document, revision });
    }
    const uploadedAt = serverTimestamp();
    return this.writeDocument('dailySteps', id, { ...value, userId, uploadedAt, revision });
  }

  /** Includes removed days. */
  async fetchSteps(range: DateRange): Promise<DailySteps[]> {
    const days = await this.fetchDocuments<StepsDocument>(
      'dailySteps',
      createDateConstraints(range),
    );
    // Earlier rules accepted dates such as 2027-02-31.
    return days.filter(({ date }) => isDateKey(date)).map(toDailySteps);
  }

  /** Includes deleted records and removed days. */
  async fetchHistory(range: DateRange): Promise<History> {
    const { startDate, endDate } = range;
    const [steps, records, pointEntries] = await Promise.all([
      this.fetchSteps(range),
      this.fetchDocuments<RecordDocument<Timestamp>>('records', [
        where('recordedAt', '>=', Timestamp.fromMillis(getDayStart(startDate))),
        where('recordedAt', '<', Timestamp.fromMillis(getNextDayStart(endDate))),
      ]),
      this.fetchDocuments<PointEntry>('points', createDateConstraints(range)),
    ]);
    return { steps, records: records.map(toHealthRecord), pointEntries };
  }

  async fetchLatestWeightKgBefore(date: DateKey): Promise<number | null> {
    const [record] = await this.fetchDocuments<RecordDocument<Timestamp>>('records', [
      where('deleted', '==', false),
      where('type', '==', 'weight'),
      where('recordedAt', '<', Timestamp.fromMillis(getDayStart(date))),
      orderBy('recordedAt', 'desc'),
      limit(1),
    ]);
    return record?.weightKg ?? null;
  }

  private getCollection(name: CollectionName): CollectionReference {
    return collection(this.backend.firestore, 'users', this.userId, name);
  }

  private writeDocument(name: CollectionName, id: string, fields: object): Promise<void> {
    return this.backend.applyRequestTimeout(setDoc(doc(this.getCollection(name), id), fields));
  }

  private async fetchDocuments<Document>(
    name: CollectionName,
    constraints: QueryConstraint[],
  ): Promise<Document[]> {
    const request = getDocs(query(this.getCollection(name), ...constraints));
    const snapshot = await this.backend.applyRequestTimeout(request);
    return snapshot.docs.map((document) => document.data() as Document);
  }
}
