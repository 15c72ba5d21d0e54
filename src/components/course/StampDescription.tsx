import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Stamp } from '../../domain/course/courseProgress';
import { useCourseText } from '../../hooks/course/useCourseText';
import { AppText } from '../ui/AppText';

export function StampDescription({ stamp }: { stamp: Stamp }): ReactNode {
  const { title, description } = useCourseText().getStampText(stamp.waypoint);
  return (
    <View>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText color="onSurfaceVariant">{description}</AppText>
    </View>
  );
}
