import { randomUUID } from 'node:crypto';

/** Stores a prefecture-wide notice as staff would in the console, starting at `now` by default. */
export function storeNotice({ firestore, now }, { id = randomUUID(), ...fields } = {}) {
  return firestore.doc(`notices/${id}`).set({
    title: 'Typhoon warning',
    body: 'The walk is cancelled.',
    startsAt: new Date(now),
    ...fields,
  });
}
