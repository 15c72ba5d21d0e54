import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { EventSummary } from '../../domain/events/healthEvent';
import { ICON_SIZE, RADIUS, SPACING } from '../../theme/dimensions';
import { getEventPictureSvg } from '../../theme/eventPictures';

const THUMBNAIL_SIZE = 56;
const BANNER_ASPECT_RATIO = 360 / 140;

interface EventPictureProps {
  event: EventSummary;
  /** `tile` has the size of an `IconTile`. */
  variant: 'banner' | 'thumbnail' | 'tile';
}

export function EventPicture({ event, variant }: EventPictureProps): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, styles[variant]]}>
      <SvgXml xml={getEventPictureSvg(event.category)} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  banner: { aspectRatio: BANNER_ASPECT_RATIO, borderRadius: RADIUS.card },
  thumbnail: { width: THUMBNAIL_SIZE },
  tile: { width: ICON_SIZE.lg + 2 * SPACING.sm },
});
