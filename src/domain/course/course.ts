import type { MapPoint } from '../prefectureMap';

interface StampDesign {
  title: string;
  titleEn: string;
  description: string;
  descriptionEn: string;
  /** SVG path data of a line drawing in a 64 × 64 box. */
  path: string;
}

interface CoursePoint extends MapPoint {
  /** Measured from the first waypoint. */
  distanceKm: number;
}

export type StampWaypoint = CoursePoint & { municipalityId: string; stamp: StampDesign };
export type Waypoint = StampWaypoint | (CoursePoint & { name: string; nameEn: string });

/** The content of `prefecture/course.json`: a loop with one stamp for each municipality. */
export interface Course {
  credit: string;
  name: string;
  nameEn: string;
  lengthKm: number;
  /** In ascending order of `distanceKm`. */
  waypoints: Waypoint[];
}

export function isStampWaypoint(waypoint: Waypoint): waypoint is StampWaypoint {
  return 'stamp' in waypoint;
}

export function findStampWaypoint(
  course: Course,
  municipalityId: string,
): StampWaypoint | undefined {
  return course.waypoints
    .filter(isStampWaypoint)
    .find((waypoint) => waypoint.municipalityId === municipalityId);
}
