import type { Waypoint } from '../../domain/course/course';
import { listPassedWaypoints } from '../../domain/course/route';
import { addDays, type DateRange } from '../../domain/dates';
import { useCourseRoute, useWalkTotals } from './useCourseProgress';

/** Returns the waypoints that the resident reached in a recent range of dates, in walking order. */
export function usePassedWaypoints({ startDate, endDate }: DateRange): Waypoint[] {
  const route = useCourseRoute();
  const totalsBefore = useWalkTotals(addDays(startDate, -1));
  const totalsAfter = useWalkTotals(endDate);
  if (route === null || totalsBefore === null || totalsAfter === null) return [];
  return listPassedWaypoints(route, totalsBefore.distanceKm, totalsAfter.distanceKm);
}
