import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { HOUR_MS } from '../../../src/domain/dates';

/**
 * Stores an event as staff would, running at `now` by default. A numeric time
 * becomes a timestamp, and an undefined field is omitted.
 */
export async function storeEvent({ firestore, now }, { id = randomUUID(), ...overrides } = {}) {
  const fields = {
    title: 'Morning walk',
    description: 'An easy 4 km walk.',
    venue: 'Central Park',
    municipalityId: '35204',
    startsAt: now - HOUR_MS,
    endsAt: now + HOUR_MS,
    checkInCode: 'WALK25',
    points: 20,
    ...overrides,
  };
  for (const name of ['startsAt', 'endsAt', 'cancelledAt']) {
    if (typeof fields[name] === 'number') fields[name] = Timestamp.fromMillis(fields[name]);
  }
  const definedFields = Object.entries(fields).filter(([, value]) => value !== undefined);
  await firestore.doc(`events/${id}`).set(Object.fromEntries(definedFields));
  return id;
}
