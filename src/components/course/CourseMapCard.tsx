import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CourseProgress } from '../../domain/course/courseProgress';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { useServices } from '../../hooks/ui/useServices';
import { SPACING } from '../../theme/dimensions';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { HeaderRow } from '../ui/HeaderRow';
import { Quantity } from '../ui/Quantity';
import { CourseMap } from './CourseMap';

const MIN_WHOLE_DISTANCE_KM = 100;

export function CourseMapCard({ progress }: { progress: CourseProgress }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { map } = useServices().config;
  const { lapDistanceKm } = progress;
  // Rounded down, so that an unfinished lap never shows its full length.
  const distance =
    lapDistanceKm < MIN_WHOLE_DISTANCE_KM
      ? formatter.formatNumber(Math.floor(lapDistanceKm * 10) / 10, 1)
      : formatter.formatNumber(Math.floor(lapDistanceKm));
  return (
    <Card style={styles.card}>
      <HeaderRow>
        <View accessible style={styles.distance}>
          <Quantity
            variant="display"
            value={distance}
            unit={t('course.lengthUnit', { lengthKm: progress.route.lengthKm })}
          />
        </View>
        <Badge color="primary" label={t('course.lap', { lap: progress.lapNumber })} />
      </HeaderRow>
      {map && <CourseMap map={map} progress={progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.md },
  distance: { flexShrink: 1 },
});
