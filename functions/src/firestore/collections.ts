import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import type { PointEntry } from '../../../src/domain/points/pointEntry';
import type { RecordDocument as SharedRecordDocument } from '../../../src/domain/records/recordDocument';
import type { DailySteps } from '../../../src/domain/steps/dailySteps';
import type { UserDocument } from './userDocument';

export interface DailyStepsDocument extends DailySteps {
  userId: string;
  uploadedAt: Timestamp;
}

export type RecordDocument = SharedRecordDocument<Timestamp>;

export type Collection<Document extends DocumentData> = CollectionReference<Document, Document>;

/** For collections whose shape the server or the security rules guarantee, not staff documents. */
export function getCollection<Document extends DocumentData>(
  firestore: Firestore,
  path: string,
): Collection<Document> {
  return firestore.collection(path) as Collection<Document>;
}

export function getUsersCollection(firestore: Firestore): Collection<UserDocument> {
  return getCollection(firestore, 'users');
}

export function getUserRef(
  firestore: Firestore,
  userId: string,
): DocumentReference<UserDocument, UserDocument> {
  return getUsersCollection(firestore).doc(userId);
}

export function getDailyStepsCollection(
  firestore: Firestore,
  userId: string,
): Collection<DailyStepsDocument> {
  return getCollection(firestore, `users/${userId}/dailySteps`);
}

export function getRecordsCollection(
  firestore: Firestore,
  userId: string,
): Collection<RecordDocument> {
  return getCollection(firestore, `users/${userId}/records`);
}

export function getPointsCollection(firestore: Firestore, userId: string): Collection<PointEntry> {
  return getCollection(firestore, `users/${userId}/points`);
}

export function getMunicipalitiesCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('municipalities');
}
