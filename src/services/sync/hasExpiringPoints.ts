import { addDays, type DateKey } from '../../domain/dates';
import { calculateStepPoints } from '../../domain/points/stepPoints';
import type { Entry } from '../storage/localData';
import { getEntryDate } from '../storage/outbox';

const WARNING_AGE_DAYS = 21;

/** A check-up earns however late it arrives. */
function canEarnDailyPoints({ kind, value }: Entry): boolean {
  if (kind === 'steps') return calculateStepPoints(value) > 0;
  return !value.deleted && value.type !== 'checkup';
}

/** True when an unsent entry that can earn daily points is dated more than 21 days before `today`. */
export function hasExpiringPoints(unsentEntries: Entry[], today: DateKey): boolean {
  const warningDate = addDays(today, -WARNING_AGE_DAYS);
  return unsentEntries.some(
    (entry) => canEarnDailyPoints(entry) && getEntryDate(entry) < warningDate,
  );
}
