import { HOUR_MS, MINUTE_MS, type EpochMs, type MonthKey } from '../../../src/domain/dates';
import type { HealthEvent } from '../../../src/domain/events/healthEvent';
import type { ServerContext } from '../runtime/serverContext';
import { getEventsCollection } from './eventDocuments';
import { countDocuments, logUndatedEvents, readMonthEvents } from './eventQueries';

const TIME_TO_LIVE_MS = MINUTE_MS;
const AUDIT_INTERVAL_MS = HOUR_MS;

/**
 * Shares each month's events between the calls that one function instance serves. A hit costs one
 * count query, which detects an added or removed event at once. An edit appears within a minute.
 */
export class EventCache {
  private eventsByMonth = new Map<MonthKey, HealthEvent[]>();
  private documentCount = 0;
  private expiresAt: EpochMs = 0;
  private nextAuditAt: EpochMs = 0;

  async listEvents({ firestore, now }: ServerContext, month: MonthKey): Promise<HealthEvent[]> {
    const documentCount = await countDocuments(getEventsCollection(firestore));
    const hasCountChanged = documentCount !== this.documentCount;
    this.documentCount = documentCount;

    if (hasCountChanged || now >= this.expiresAt) {
      this.eventsByMonth = new Map();
      this.expiresAt = now + TIME_TO_LIVE_MS;
    }
    if (hasCountChanged || now >= this.nextAuditAt) {
      this.nextAuditAt = now + AUDIT_INTERVAL_MS;
      await logUndatedEvents(firestore, documentCount);
    }

    // A concurrent call may replace the map. This read must not be stored in the newer one.
    const { eventsByMonth } = this;
    const events = eventsByMonth.get(month) ?? (await readMonthEvents(firestore, month));
    eventsByMonth.set(month, events);
    return events;
  }
}
