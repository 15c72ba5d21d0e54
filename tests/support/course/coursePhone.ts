import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { DAY_MS } from '../../../src/domain/dates';
import { createEstablishedPhone } from '../phone/establishedPhone';

/** The account has no course start yet, like one that was stored before the course existed. */
export function createPhoneSignedUpDaysAgo(dayCount: number, userFields = {}) {
  return createEstablishedPhone({
    createdAt: Timestamp.fromMillis(Date.now() - dayCount * DAY_MS),
    courseStartMunicipalityId: FieldValue.delete(),
    ...userFields,
  });
}
