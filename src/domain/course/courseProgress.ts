import type { DateKey } from '../dates';
import type { StampWaypoint } from './course';
import {
  countArrivals,
  getRemainingKm,
  getRoutePosition,
  type Route,
  type RoutePosition,
} from './route';
import type { WalkTotals } from './walkTotals';

/** The stamp that sign-up gives. Home's welcome card presents it, so it opens no dialog. */
const INITIAL_STAMP_COUNT = 1;

export interface Stamp {
  waypoint: StampWaypoint;
  /** The position in the resident's stamp book. */
  index: number;
  /** The number of laps in which it was reached. */
  lapCount: number;
  /** The ordinal of its latest arrival among all the resident's stamps, from 1. */
  ordinal: number;
  /** The distance to its next arrival. */
  remainingKm: number;
  firstDate: DateKey | undefined;
  lastDate: DateKey | undefined;
}

export interface CourseProgress extends RoutePosition {
  route: Route;
  /** In walking order, reached or not. */
  stamps: Stamp[];
  nextStamp: Stamp;
}

export function calculateCourseProgress(route: Route, totals: WalkTotals): CourseProgress {
  const stamps = route.stampWaypoints.map((waypoint, index) => {
    const lapCount = countArrivals(route, waypoint, totals.distanceKm);
    return {
      waypoint,
      index,
      lapCount,
      ordinal: (lapCount - 1) * route.stampWaypoints.length + index + 1,
      remainingKm: getRemainingKm(route, waypoint, totals.distanceKm),
      firstDate: totals.firstStampDates[waypoint.municipalityId],
      lastDate: totals.lastStampDates[waypoint.municipalityId],
    };
  });
  const nextStamp = stamps.reduce((nearest, stamp) =>
    stamp.remainingKm < nearest.remainingKm ? stamp : nearest,
  );
  return { ...getRoutePosition(route, totals.distanceKm), route, stamps, nextStamp };
}

export function isStampReached({ lapCount }: Stamp): boolean {
  return lapCount > 0;
}

/** Returns the stamps reached after the first `seenStampCount`, latest first. */
export function selectNewStamps(stamps: Stamp[], seenStampCount: number): Stamp[] {
  return stamps
    .filter(({ ordinal }) => ordinal > Math.max(seenStampCount, INITIAL_STAMP_COUNT))
    .sort((first, second) => second.ordinal - first.ordinal);
}
