import { Timestamp } from 'firebase-admin/firestore';
import { mixed } from 'yup';

export const timestampSchema = mixed((value): value is Timestamp => value instanceof Timestamp);

/** For the `endsAt` of a document that has a `startsAt`. */
export const endTimestampSchema = timestampSchema.test(
  'notBeforeStart',
  (endsAt, { parent: { startsAt } }) =>
    !endsAt || !(startsAt instanceof Timestamp) || endsAt.toMillis() >= startsAt.toMillis(),
);
