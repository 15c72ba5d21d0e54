import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Polygon, Polyline } from 'react-native-svg';
import {
  isStampReached,
  type CourseProgress,
  type Stamp,
} from '../../domain/course/courseProgress';
import type { MapPoint, PrefectureMap } from '../../domain/prefectureMap';
import { useCourseText } from '../../hooks/course/useCourseText';
import { applyOpacity } from '../../theme/colors';
import { BORDER_WIDTH, SCREEN_GUTTER } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { MunicipalityMap } from '../municipalities/MunicipalityMap';
import { CourseMapMarkers } from './CourseMapMarkers';

const MUNICIPALITY_OPACITY = 0.28;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface CourseMapProps {
  map: PrefectureMap;
  progress: CourseProgress;
}

function formatPoints(points: MapPoint[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** As wide as a card without its padding. */
export function CourseMap({ map, progress }: CourseMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getWaypointName } = useCourseText();
  const width = useWindowDimensions().width - 2 * (SCREEN_GUTTER + BORDER_WIDTH);
  const unitsPerDp = map.width / width;

  const { route, stamps, point, lapDistanceKm, lastWaypoint, nextWaypoint } = progress;
  const isPassed = ({ lapCount }: Stamp): boolean => lapCount === progress.lapNumber;
  const passedIds = stamps.filter(isPassed).map(({ waypoint }) => waypoint.municipalityId);
  const walkedWaypoints = route.waypoints.filter(({ distanceKm }) => distanceKm <= lapDistanceKm);
  const summary = t('course.mapSummary', {
    start: getWaypointName(route.start),
    last: getWaypointName(lastWaypoint),
    next: getWaypointName(nextWaypoint),
    reachedCount: stamps.filter(isStampReached).length,
    stampCount: stamps.length,
  });
  const getFillColor = (id: string): string =>
    applyOpacity(passedIds.includes(id) ? colors.primary : colors.outline, MUNICIPALITY_OPACITY);

  return (
    <View style={[styles.container, { width }]}>
      <MunicipalityMap map={map} summary={summary} getFillColor={getFillColor}>
        <Polygon
          {...LINE_PROPS}
          points={formatPoints(route.waypoints)}
          stroke={colors.onSurfaceVariant}
          strokeWidth={2 * unitsPerDp}
          strokeDasharray={[unitsPerDp, 5 * unitsPerDp]}
        />
        <Polyline
          {...LINE_PROPS}
          points={formatPoints([...walkedWaypoints, point])}
          stroke={colors.primary}
          strokeWidth={3.5 * unitsPerDp}
        />
        {stamps.map((stamp) => (
          <Circle
            key={stamp.index}
            cx={stamp.waypoint.x}
            cy={stamp.waypoint.y}
            r={4 * unitsPerDp}
            fill={isPassed(stamp) ? colors.primary : colors.surface}
            stroke={isPassed(stamp) ? colors.surface : colors.onSurfaceVariant}
            strokeWidth={1.5 * unitsPerDp}
          />
        ))}
      </MunicipalityMap>
      <CourseMapMarkers progress={progress} width={width} unitsPerDp={unitsPerDp} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'center' } });
