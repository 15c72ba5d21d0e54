import { isStampWaypoint, type StampWaypoint, type Waypoint } from '../../domain/course/course';
import { getLocalizedName } from '../../domain/language';
import { useFormatter } from '../ui/useFormatter';
import { useServices } from '../ui/useServices';
import { useMunicipalities } from '../useMunicipalities';

interface CourseText {
  courseName: string;
  getWaypointName: (waypoint: Waypoint) => string;
  getStampText: (waypoint: StampWaypoint) => { title: string; description: string };
  /** Rounds up to 0.1 km, so that a waypoint that is still ahead is never "0.0 km" away. */
  formatRemainingKm: (distanceKm: number) => string;
}

export function useCourseText(): CourseText {
  const { course } = useServices().config;
  const formatter = useFormatter();
  const { language } = formatter;
  const { data: municipalities } = useMunicipalities();

  function getStampText({ stamp }: StampWaypoint): { title: string; description: string } {
    return language === 'en' ? { title: stamp.titleEn, description: stamp.descriptionEn } : stamp;
  }

  function getWaypointName(waypoint: Waypoint): string {
    if (!isStampWaypoint(waypoint)) return getLocalizedName(waypoint, language);
    const municipality = municipalities?.find(({ id }) => id === waypoint.municipalityId);
    // A restored phone can go offline before it has downloaded the municipalities.
    return municipality ? getLocalizedName(municipality, language) : getStampText(waypoint).title;
  }

  return {
    courseName: course === null ? '' : getLocalizedName(course, language),
    getWaypointName,
    getStampText,
    formatRemainingKm: (distanceKm) => formatter.formatNumber(Math.ceil(distanceKm * 10) / 10, 1),
  };
}
