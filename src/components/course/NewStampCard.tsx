import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Stamp } from '../../domain/course/courseProgress';
import { useCourseText } from '../../hooks/course/useCourseText';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useFormatter } from '../../hooks/ui/useFormatter';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DialogCard } from '../ui/DialogCard';
import { IconButton } from '../ui/IconButton';
import { AnimatedStamp } from './AnimatedStamp';
import { StampDescription } from './StampDescription';
import { StampPicture } from './StampPicture';

const STAMP_SIZE = 160;
const COMPACT_STAMP_SIZE = 96;
const OTHER_STAMP_SIZE = 40;
const MIN_FULL_SIZE_WINDOW_HEIGHT = 720;

function OtherStamps({ stamps }: { stamps: Stamp[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.otherStamps}>
      <View style={styles.pictures}>
        {stamps.map((stamp) => (
          <StampPicture key={stamp.index} stamp={stamp} size={OTHER_STAMP_SIZE} isColored />
        ))}
      </View>
      <AppText variant="captionStrong" align="center">
        {t('newStamp.otherStamps', { count: stamps.length })}
      </AppText>
    </View>
  );
}

interface NewStampCardProps {
  stamp: Stamp;
  /** Reached before `stamp`, and also not presented yet. */
  otherStamps: Stamp[];
  onClose: () => void;
}

/** The content of an `Overlay`. */
export function NewStampCard({ stamp, otherStamps, onClose }: NewStampCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { height } = useWindowDimensions();
  const { isLargeText } = useTheme();
  const isCompact = isLargeText || height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const { waypoint, index, lapCount, ordinal, lastDate } = stamp;
  const name = useCourseText().getWaypointName(waypoint);
  const title =
    index === 0 ? t('newStamp.lapTitle', { lap: lapCount - 1 }) : t('newStamp.title', { name });
  const date = lastDate && formatter.formatRelativeDate(lastDate, 'monthDay');
  const captionParts = [t('newStamp.ordinal', { number: ordinal }), date].filter(Boolean);
  useAnnouncement(title);

  function openStampBook(): void {
    onClose();
    navigation.navigate('StampBook');
  }

  function openShops(): void {
    onClose();
    navigation.navigate('Shops', { municipalityId: waypoint.municipalityId });
  }

  return (
    <DialogCard
      actions={
        <>
          <Button
            label={t('newStamp.openStampBook')}
            maxScale={FIXED_TEXT_MAX_SCALE}
            onPress={openStampBook}
          />
          <Button
            variant="text"
            label={t('newStamp.openShops', { name })}
            maxScale={FIXED_TEXT_MAX_SCALE}
            onPress={openShops}
          />
        </>
      }
    >
      <AnimatedStamp
        key={ordinal}
        stamp={stamp}
        size={isCompact ? COMPACT_STAMP_SIZE : STAMP_SIZE}
      />
      <View>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {captionParts.join(isLargeText ? '\n' : ' · ')}
        </AppText>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
          {title}
        </AppText>
      </View>
      {otherStamps.length > 0 && <OtherStamps stamps={otherStamps} />}
      <StampDescription stamp={stamp} />
      <View style={styles.closeButton}>
        <IconButton icon={X} color="onSurfaceVariant" label={t('common.close')} onPress={onClose} />
      </View>
    </DialogCard>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: 0, right: 0 },
  otherStamps: { gap: SPACING.xs },
  pictures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.xs },
});
