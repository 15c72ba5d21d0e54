import type { User } from '../../domain/account/user';
import type { Course } from '../../domain/course/course';
import { createRoute, type Route } from '../../domain/course/route';

/** Returns null without a course. `courseStartMunicipalityId` is absent until the first sync. */
export function createUserRoute(
  course: Course | null,
  user: Pick<User, 'municipalityId' | 'courseStartMunicipalityId'>,
): Route | null {
  return course && createRoute(course, user.courseStartMunicipalityId ?? user.municipalityId);
}
