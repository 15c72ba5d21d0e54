import type { MapPoint } from '../prefectureMap';
import {
  findStampWaypoint,
  isStampWaypoint,
  type Course,
  type StampWaypoint,
  type Waypoint,
} from './course';

/** The course as one resident walks it: every `distanceKm` is measured from their start. */
export interface Route {
  lengthKm: number;
  start: StampWaypoint;
  /** Begins with `start`. */
  waypoints: Waypoint[];
  stampWaypoints: StampWaypoint[];
}

export interface RoutePosition {
  /** Starts at 1. */
  lapNumber: number;
  lapDistanceKm: number;
  point: MapPoint;
  lastWaypoint: Waypoint;
  nextWaypoint: Waypoint;
  nextWaypointKm: number;
  /** The walked fraction of the distance between the last waypoint and the next. */
  segmentFraction: number;
}

const METERS_PER_KM = 1000;

/** Removes floating-point error, which could leave a sum just below a waypoint's distance. */
function roundToMeters(distanceKm: number): number {
  return Math.round(distanceKm * METERS_PER_KM) / METERS_PER_KM;
}

/** Starts at the course's first stamp if `municipalityId` has none. */
export function createRoute(course: Course, municipalityId: string): Route {
  const { lengthKm } = course;
  const origin =
    findStampWaypoint(course, municipalityId) ?? course.waypoints.find(isStampWaypoint);
  if (origin === undefined) throw new Error('course.waypoints must contain a stamp');

  const waypoints = course.waypoints
    .map((waypoint) => ({
      ...waypoint,
      distanceKm: roundToMeters((waypoint.distanceKm - origin.distanceKm + lengthKm) % lengthKm),
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const stampWaypoints = waypoints.filter(isStampWaypoint);
  return { lengthKm, start: { ...origin, distanceKm: 0 }, waypoints, stampWaypoints };
}

/** Returns how many times a walk of `totalKm` has reached `waypoint`. */
export function countArrivals(route: Route, waypoint: Waypoint, totalKm: number): number {
  return Math.floor(roundToMeters(totalKm - waypoint.distanceKm) / route.lengthKm) + 1;
}

/** Returns the distance that remains after `totalKm` until the next arrival at `waypoint`. */
export function getRemainingKm(route: Route, waypoint: Waypoint, totalKm: number): number {
  const arrivalKm = waypoint.distanceKm + countArrivals(route, waypoint, totalKm) * route.lengthKm;
  return roundToMeters(arrivalKm - totalKm);
}

export function getRoutePosition(route: Route, totalKm: number): RoutePosition {
  const { start, waypoints, lengthKm } = route;
  const lapNumber = countArrivals(route, start, totalKm);
  const lapDistanceKm = roundToMeters(lengthKm - getRemainingKm(route, start, totalKm));
  const isAhead = ({ distanceKm }: Waypoint): boolean => distanceKm > lapDistanceKm;

  const last = waypoints.findLast((waypoint) => !isAhead(waypoint)) ?? start;
  const next = waypoints.find(isAhead) ?? { ...start, distanceKm: lengthKm };
  const fraction = (lapDistanceKm - last.distanceKm) / (next.distanceKm - last.distanceKm);
  return {
    lapNumber,
    lapDistanceKm,
    point: { x: last.x + (next.x - last.x) * fraction, y: last.y + (next.y - last.y) * fraction },
    lastWaypoint: last,
    nextWaypoint: next,
    nextWaypointKm: roundToMeters(next.distanceKm - lapDistanceKm),
    segmentFraction: fraction,
  };
}

/** Returns the waypoints reached after `startKm` and up to `endKm`, each once, in walking order. */
export function listPassedWaypoints(route: Route, startKm: number, endKm: number): Waypoint[] {
  const walkedKm = roundToMeters(endKm - startKm);
  const getDistanceKm = (waypoint: Waypoint): number => getRemainingKm(route, waypoint, startKm);
  return route.waypoints
    .filter((waypoint) => getDistanceKm(waypoint) <= walkedKm)
    .sort((first, second) => getDistanceKm(first) - getDistanceKm(second));
}
