import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Languages from 'lucide-react-native/icons/languages';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PendingInvitationBanner } from '../../components/groups/PendingInvitationBanner';
import { TextSizeField } from '../../components/menu/TextSizeField';
import { SessionEndBanner } from '../../components/transfer/SessionEndBanner';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { HeaderRow } from '../../components/ui/HeaderRow';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { IllustrationBanner } from '../../components/ui/Illustration';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { getLocalizedName } from '../../domain/language';
import { MAX_STEP_POINTS } from '../../domain/points/stepPoints';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { SCREEN_GUTTER, SPACING } from '../../theme/dimensions';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  const { preferences, config } = useServices();
  const { language } = usePreferences();
  const { showError } = useToast();
  const otherLanguage = language === 'ja' ? 'en' : 'ja';

  return (
    <Screen
      footer={
        <>
          <Button label={t('welcome.start')} onPress={() => navigation.navigate('TermsStep')} />
          <Button
            variant="text"
            label={t('restore.link')}
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <View style={styles.header}>
        <HeaderRow>
          <View style={styles.brand}>
            <Icon icon={Footprints} color="primary" size="lg" />
            <AppText variant="value">{t('common.appName')}</AppText>
          </View>
          <Chip
            icon={Languages}
            label={t(`display.languages.${otherLanguage}`)}
            onPress={() => void preferences.update({ language: otherLanguage }).catch(showError)}
          />
        </HeaderRow>
      </View>
      <SessionEndBanner />
      <PendingInvitationBanner />
      <TextSizeField />
      <IllustrationBanner name="walk" />
      <View style={styles.headline}>
        <AppText variant="captionStrong" color="primary">
          {t('welcome.operator', { prefecture: getLocalizedName(config.prefecture, language) })}
        </AppText>
        <AppText role="heading" variant="title">
          {t('welcome.headline')}
        </AppText>
      </View>
      <View style={styles.features}>
        <ListRow
          leading={<IconTile icon={Footprints} color="primary" />}
          title={t('welcome.stepsTitle')}
          subtitle={t('welcome.stepsDetail', { points: MAX_STEP_POINTS })}
        />
        <ListRow
          leading={<IconTile icon={HeartPulse} color="bloodPressure" />}
          title={t('welcome.recordsTitle')}
          subtitle={t('welcome.recordsDetail')}
        />
        <ListRow
          leading={<IconTile icon={Store} color="points" />}
          title={t('welcome.benefitsTitle')}
          subtitle={t('welcome.benefitsDetail')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headline: { gap: SPACING.xs, paddingTop: SPACING.xs },
  features: { marginHorizontal: -SCREEN_GUTTER },
});
