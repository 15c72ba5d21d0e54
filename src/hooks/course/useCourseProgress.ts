import { useMemo } from 'react';
import { calculateCourseProgress, type CourseProgress } from '../../domain/course/courseProgress';
import type { Route } from '../../domain/course/route';
import { createWalkTotals, type WalkTotals } from '../../domain/course/walkTotals';
import { toDateKey, type DateKey } from '../../domain/dates';
import { COURSE_CHECKPOINT } from '../../services/course/CourseCheckpoint';
import { selectWalkTotals } from '../../services/course/selectWalkTotals';
import { createUserRoute } from '../../services/course/userRoute';
import { useSetting, useUser } from '../account/useAccount';
import { useLocalData } from '../sync/useLocalData';
import { useToday } from '../ui/useDeviceStatus';
import { useServices } from '../ui/useServices';

/** Returns null when the prefecture has no course. */
export function useCourseRoute(): Route | null {
  const { course } = useServices().config;
  const { municipalityId, courseStartMunicipalityId } = useUser();
  return useMemo(
    () => createUserRoute(course, { municipalityId, courseStartMunicipalityId }),
    [course, municipalityId, courseStartMunicipalityId],
  );
}

/** Returns the totals from sign-up to `endDate`, or null until the checkpoint is downloaded. */
export function useWalkTotals(endDate: DateKey): WalkTotals | null {
  const data = useLocalData();
  const route = useCourseRoute();
  const checkpoint = useSetting(COURSE_CHECKPOINT);
  const signUpDate = toDateKey(useUser().createdAt);
  return useMemo(
    () => selectWalkTotals(data, checkpoint ?? createWalkTotals(signUpDate, route), endDate, route),
    [data, checkpoint, signUpDate, endDate, route],
  );
}

/** Returns null without a course, and until the checkpoint is downloaded. */
export function useCourseProgress(): CourseProgress | null {
  const route = useCourseRoute();
  const totals = useWalkTotals(useToday());
  return useMemo(() => route && totals && calculateCourseProgress(route, totals), [route, totals]);
}
