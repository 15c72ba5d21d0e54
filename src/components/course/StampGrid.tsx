import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isStampReached, type Stamp } from '../../domain/course/courseProgress';
import { useCourseText } from '../../hooks/course/useCourseText';
import { useIsNarrowWindow } from '../../hooks/ui/useIsNarrowWindow';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { getStampColor, StampPicture } from './StampPicture';

const STAMP_SIZE = 88;
const NARROW_STAMP_SIZE = 76;

export function StampGrid({ stamps }: { stamps: Stamp[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { getWaypointName } = useCourseText();
  const stampSize = useIsNarrowWindow() && !isLargeText ? NARROW_STAMP_SIZE : STAMP_SIZE;

  function renderStamp(stamp: Stamp): ReactNode {
    const { municipalityId } = stamp.waypoint;
    const name = getWaypointName(stamp.waypoint);
    const isReached = isStampReached(stamp);
    const lapText = stamp.lapCount > 1 ? t('course.lap', { lap: stamp.lapCount }) : null;
    const status = t(isReached ? 'stampBook.reached' : 'stampBook.notReached');
    return (
      <Touchable
        key={municipalityId}
        label={[name, lapText, status].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Stamp', { municipalityId })}
        style={[styles.cell, isLargeText && styles.wideCell]}
      >
        <StampPicture stamp={stamp} size={stampSize} isColored={isReached} />
        <AppText
          variant="captionStrong"
          color={isReached ? 'onSurface' : 'onSurfaceVariant'}
          align="center"
          maxScale={FIXED_TEXT_MAX_SCALE}
        >
          {name}
        </AppText>
        {lapText !== null && (
          <AppText
            variant="captionStrong"
            color={getStampColor(stamp)}
            maxScale={FIXED_TEXT_MAX_SCALE}
          >
            {lapText}
          </AppText>
        )}
      </Touchable>
    );
  }

  return <View style={styles.grid}>{stamps.map(renderStamp)}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  cell: { width: '33.3%', alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  wideCell: { width: '50%' },
});
