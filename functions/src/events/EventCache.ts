import { HOUR_MS, MINUTE_MS, type EpochMs, type MonthKey } from '../../../src/domain/dates';
import type { HealthEvent } from '../../../src/domain/events/healthEvent';
import { CollectionCache, countDocuments } from '../firestore/CollectionCache';
import type { ServerContext } from '../runtime/serverContext';
import { getEventsCollection } from './eventDocuments';
import { logUndatedEvents, readMonthEvents } from './eventQueries';

const TIME_TO_LIVE_MS = MINUTE_MS;
const AUDIT_INTERVAL_MS = HOUR_MS;

/** Each month's events. A hit costs one count query. */
export class EventCache {
  private readonly cache = new CollectionCache<HealthEvent[]>(TIME_TO_LIVE_MS);
  private auditedDocumentCount = 0;
  private nextAuditAt: EpochMs = 0;

  async listEvents({ firestore, now }: ServerContext, month: MonthKey): Promise<HealthEvent[]> {
    const documentCount = await countDocuments(getEventsCollection(firestore));
    if (documentCount !== this.auditedDocumentCount || now >= this.nextAuditAt) {
      this.auditedDocumentCount = documentCount;
      this.nextAuditAt = now + AUDIT_INTERVAL_MS;
      await logUndatedEvents(firestore, documentCount);
    }
    return this.cache.getValue({ key: month, documentCount, now }, () =>
      readMonthEvents(firestore, month),
    );
  }
}
