import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { CourseProgress } from '../../domain/course/courseProgress';
import { isOverlapping, positionLabel, type Box } from '../../domain/course/mapLabels';
import type { MapPoint } from '../../domain/prefectureMap';
import { useCourseText } from '../../hooks/course/useCourseText';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { applyOpacity, OPACITY } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { TYPOGRAPHY } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const MARKER_SIZE = 26;
const WAYPOINT_SIZE = 6;
const LABEL_TARGET_SIZE = 10;
/** The mean character widths of the `captionStrong` text variant. */
const CHARACTER_WIDTHS = { ja: 13, en: 7.5 };

function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return { left: x - width / 2, top: y - height / 2, width, height };
}

interface CourseMapMarkersProps {
  progress: CourseProgress;
  /** The map's width in dp. */
  width: number;
  unitsPerDp: number;
}

/** The resident's position and the names of the start and the next stamp, laid over the map. */
export function CourseMapMarkers({
  progress,
  width,
  unitsPerDp,
}: CourseMapMarkersProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = usePreferences();
  const { getWaypointName } = useCourseText();
  const { route, nextStamp, point } = progress;

  function createSquare({ x, y }: MapPoint, size: number): Box {
    return {
      x: Math.round(x / unitsPerDp),
      y: Math.round(y / unitsPerDp),
      width: size,
      height: size,
    };
  }

  const marker = createSquare(point, MARKER_SIZE);

  function createLabel(text: string, target: MapPoint, obstacles: Box[]): Box & { text: string } {
    const targetBox = createSquare(target, LABEL_TARGET_SIZE);
    const size = {
      width: text.length * CHARACTER_WIDTHS[language] + SPACING.sm,
      height: TYPOGRAPHY.captionStrong.lineHeight,
    };
    return {
      ...positionLabel(
        size,
        isOverlapping(targetBox, marker) ? marker : targetBox,
        obstacles,
        width,
      ),
      text,
    };
  }

  const startText = t('course.start', { name: getWaypointName(route.start) });
  const obstacles = [
    marker,
    ...route.waypoints.map((waypoint) => createSquare(waypoint, WAYPOINT_SIZE)),
  ];
  const startLabel = createLabel(startText, route.start, obstacles);
  const nextText = getWaypointName(nextStamp.waypoint);
  const nextLabel = createLabel(nextText, nextStamp.waypoint, [...obstacles, startLabel]);
  const labels = nextStamp.index === 0 ? [startLabel] : [startLabel, nextLabel];

  const labelStyle = { textShadowColor: colors.surface, textShadowRadius: SPACING.xs };
  const markerStyle = {
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 ${SPACING.xs}px ${applyOpacity(colors.primary, OPACITY.tintBorder)}`,
  };
  return (
    <View aria-hidden style={styles.layer}>
      {labels.map((label) => (
        <View key={label.text} style={[styles.box, getBoxStyle(label)]}>
          <AppText variant="captionStrong" maxScale={1} numberOfLines={1} style={labelStyle}>
            {label.text}
          </AppText>
        </View>
      ))}
      <View style={[styles.box, getBoxStyle(marker), markerStyle]}>
        <Icon icon={Footprints} color="onPrimary" size="sm" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    pointerEvents: 'none',
  },
  box: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
