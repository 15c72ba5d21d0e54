import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLocalizedName } from '../../domain/language';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useCourseProgress } from '../../hooks/course/useCourseProgress';
import { useCourseText } from '../../hooks/course/useCourseText';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useToast } from '../../hooks/ui/useToast';
import { dismissWelcome } from '../../services/home/promptSettings';
import { SPACING } from '../../theme/dimensions';
import { useTheme } from '../../theme/Theme';
import { StampPicture } from '../course/StampPicture';
import { AppText } from '../ui/AppText';
import { DismissButton } from './DismissButton';

const STAMP_SIZE = 68;

/** Greets a new resident, and presents the first stamp if the prefecture has a course. */
export function WelcomeHeading(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { nickname } = useUser();
  const { language } = usePreferences();
  const { isLargeText } = useTheme();
  const { showError } = useToast();
  const { getWaypointName } = useCourseText();
  const firstStamp = useCourseProgress()?.stamps[0];
  const message = firstStamp
    ? t('welcomeCard.courseMessage', {
        start: getWaypointName(firstStamp.waypoint),
        prefecture: getLocalizedName(account.config.prefecture, language),
      })
    : t('welcomeCard.message');

  return (
    <View style={[styles.heading, !isLargeText && styles.row]}>
      {firstStamp && <StampPicture stamp={firstStamp} size={STAMP_SIZE} isColored />}
      <View style={!isLargeText && styles.fill}>
        <View style={styles.row}>
          <AppText role="heading" variant="heading" style={styles.fill}>
            {t('welcomeCard.title', { nickname })}
          </AppText>
          <DismissButton
            label={t('welcomeCard.dismiss')}
            onPress={() => void dismissWelcome(account).catch(showError)}
          />
        </View>
        <AppText color="onSurfaceVariant">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  fill: { flex: 1 },
});
