import pMap from 'p-map';
import { getUsersCollection } from '../../functions/src/firestore/collections';
import { countDocuments } from '../../functions/src/firestore/countDocuments';
import type { Tier } from '../../src/domain/benefits/tier';
import { getNextDayStart } from '../../src/domain/dates';
import type { HealthEvent } from '../../src/domain/events/healthEvent';
import type { MunicipalityIndex } from '../cells/MunicipalityIndex';
import { countCheckIns } from '../events/attendance';
import { readEvents } from '../events/readEvents';
import { createProgressCounter } from '../runtime/createProgressCounter';
import { readPages } from '../runtime/readPages';
import { readMunicipalities, readTiers } from '../runtime/staffCollections';
import type { StaffContext } from '../runtime/StaffContext';
import {
  readResidentSummary,
  type ResidentSummary,
  type SummaryScope,
} from './readResidentSummary';
import type { ReportPeriod } from './reportPeriod';

const RESIDENT_CONCURRENCY = 50;

export interface ReportData {
  period: ReportPeriod;
  municipalities: MunicipalityIndex;
  /** The tiers that the period's points count towards, lowest first. */
  tiers: Tier[];
  events: (HealthEvent & { attendanceCount: number })[];
  residents: ResidentSummary[];
}

async function readResidents(
  context: StaffContext,
  scope: SummaryScope,
): Promise<ResidentSummary[]> {
  const query = getUsersCollection(context.firestore).where('deleted', '==', false);
  const userCount = await countDocuments(query);
  const addProgress = createProgressCounter(context.terminal, 'Residents read', userCount);
  const periodEnd = getNextDayStart(scope.period.endDate);

  const residents: ResidentSummary[] = [];
  for await (const users of readPages(query)) {
    const summaries = await pMap(
      users.filter(({ createdAt }) => createdAt.toMillis() < periodEnd),
      (user) => readResidentSummary(context, user, scope),
      { concurrency: RESIDENT_CONCURRENCY },
    );
    residents.push(...summaries);
    addProgress(users.length);
  }
  return residents;
}

export async function readReportData(
  context: StaffContext,
  period: ReportPeriod,
): Promise<ReportData> {
  const [municipalities, allTiers, allEvents, checkInCounts] = await Promise.all([
    readMunicipalities(context),
    readTiers(context),
    readEvents(context, period),
    countCheckIns(context.firestore, period),
  ]);
  const tiers = allTiers.filter(({ fiscalYear, validUntil }) =>
    fiscalYear ? fiscalYear === period.fiscalYear : validUntil >= period.startDate,
  );
  const events = allEvents.map((event) => ({
    ...event,
    attendanceCount: checkInCounts.byEventId.get(event.id) ?? 0,
  }));
  const scope = { period, tiers, checkInCountsByUserId: checkInCounts.byUserId };
  return { period, municipalities, tiers, events, residents: await readResidents(context, scope) };
}
