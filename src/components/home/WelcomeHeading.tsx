import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLocalizedName } from '../../domain/language';
import { useAccount, useUser } from '../../hooks/account/useAccount';
import { useCourseProgress } from '../../hooks/course/useCourseProgress';
import { useCourseText } from '../../hooks/course/useCourseText';
import { useIsNarrowWindow } from '../../hooks/ui/useIsNarrowWindow';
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
  const isNarrowWindow = useIsNarrowWindow();
  const { showError } = useToast();
  const { getWaypointName } = useCourseText();
  const firstStamp = useCourseProgress()?.stamps[0];
  const isTitleBesideButton = !isLargeText || firstStamp === undefined;
  const message = firstStamp
    ? t('welcomeCard.courseMessage', {
        start: getWaypointName(firstStamp.waypoint),
        prefecture: getLocalizedName(account.config.prefecture, language),
      })
    : t('welcomeCard.message');
  const messageText = <AppText color="onSurfaceVariant">{message}</AppText>;

  return (
    <View style={styles.heading}>
      <View style={isLargeText ? styles.stack : styles.row}>
        {firstStamp && <StampPicture stamp={firstStamp} size={STAMP_SIZE} isColored />}
        <View style={!isLargeText && styles.fill}>
          <AppText
            role="heading"
            variant="heading"
            style={isTitleBesideButton && styles.titleBesideButton}
          >
            {t('welcomeCard.title', { nickname })}
          </AppText>
          {!isNarrowWindow && messageText}
        </View>
      </View>
      {isNarrowWindow && messageText}
      <View style={styles.button}>
        <DismissButton
          label={t('welcomeCard.dismiss')}
          onPress={() => void dismissWelcome(account).catch(showError)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stack: { gap: SPACING.md },
  fill: { flex: 1 },
  titleBesideButton: { marginRight: SPACING.xl },
  button: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
