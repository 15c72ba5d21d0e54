import { addDays, type DateKey } from '../dates';
import { omitDaysAboveLimit, type DailySteps } from '../steps/dailySteps';
import { countArrivals, type Route } from './route';

/** The sums of a resident's days from sign-up to `endDate`. */
export interface WalkTotals extends Pick<DailySteps, 'steps' | 'distanceKm' | 'kcal' | 'yenSaved'> {
  endDate: DateKey;
  /** The date of the first arrival at each stamp, by municipality id. */
  firstStampDates: Record<string, DateKey>;
  /** The date of the latest arrival at each stamp, by municipality id. */
  lastStampDates: Record<string, DateKey>;
}

/** Returns the totals before the first day, with the stamp that sign-up gives. */
export function createWalkTotals(signUpDate: DateKey, route: Route | null): WalkTotals {
  const stampDates = route === null ? {} : { [route.start.municipalityId]: signUpDate };
  return {
    endDate: addDays(signUpDate, -1),
    steps: 0,
    distanceKm: 0,
    kcal: 0,
    yenSaved: 0,
    firstStampDates: stampDates,
    lastStampDates: stampDates,
  };
}

function addDay(totals: WalkTotals, day: DailySteps, route: Route | null): WalkTotals {
  const distanceKm = totals.distanceKm + day.distanceKm;
  const reachedWaypoints =
    route?.stampWaypoints.filter(
      (waypoint) =>
        countArrivals(route, waypoint, distanceKm) >
        countArrivals(route, waypoint, totals.distanceKm),
    ) ?? [];
  const stampDates = Object.fromEntries(
    reachedWaypoints.map(({ municipalityId }) => [municipalityId, day.date]),
  );
  return {
    ...totals,
    steps: totals.steps + day.steps,
    distanceKm,
    kcal: totals.kcal + day.kcal,
    yenSaved: totals.yenSaved + day.yenSaved,
    ...(reachedWaypoints.length > 0 && {
      firstStampDates: { ...stampDates, ...totals.firstStampDates },
      lastStampDates: { ...totals.lastStampDates, ...stampDates },
    }),
  };
}

/** Adds the days after `totals.endDate` and up to `endDate`, except those above the step limit. */
export function extendWalkTotals(
  totals: WalkTotals,
  days: DailySteps[],
  endDate: DateKey,
  route: Route | null,
): WalkTotals {
  return omitDaysAboveLimit(days)
    .filter((day) => day.date > totals.endDate && day.date <= endDate)
    .sort((first, second) => (first.date < second.date ? -1 : 1))
    .reduce((sums, day) => addDay(sums, day, route), { ...totals, endDate });
}
