import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountLinks } from '../../components/account/AccountLinks';
import { ProfileMenuRow } from '../../components/account/ProfileMenuRow';
import { BenefitCardMenuRow } from '../../components/benefits/BenefitCardMenuRow';
import { BloodPressurePageMenuCard } from '../../components/bloodPressurePage/BloodPressurePageMenuCard';
import { GroupMenuRow } from '../../components/groups/GroupMenuRow';
import { LegalLinks } from '../../components/menu/LegalLinks';
import { NoticesMenuRow } from '../../components/notices/NoticesMenuRow';
import { PublicNameMenuRow } from '../../components/publicNames/PublicNameMenuRow';
import { NotificationsMenuRow } from '../../components/reminders/NotificationsMenuRow';
import { GoalMenuRow } from '../../components/steps/GoalMenuRow';
import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { TabHeader } from '../../components/ui/TabHeader';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useServices } from '../../hooks/ui/useServices';

export function MenuScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { config } = useServices();
  const { theme, language } = usePreferences();

  return (
    <Screen header={<TabHeader title={t('tabs.Menu')} />}>
      <ListGroup>
        <ProfileMenuRow />
        <BenefitCardMenuRow />
        <NoticesMenuRow />
      </ListGroup>
      <BloodPressurePageMenuCard />
      <SectionLabel>{t('menu.settings')}</SectionLabel>
      <ListGroup>
        <GroupMenuRow />
        <GoalMenuRow />
        <NotificationsMenuRow />
        <PublicNameMenuRow />
        <ListRow
          leading={<IconTile icon={SunMoon} color="purple" />}
          title={t('display.title')}
          subtitle={`${t(`display.themes.${theme}`)} · ${t(`display.languages.${language}`)}`}
          onPress={() => navigation.navigate('Display')}
        />
      </ListGroup>
      <SectionLabel>{t('menu.accountAndHelp')}</SectionLabel>
      <AccountLinks />
      <SectionLabel>{t('menu.about')}</SectionLabel>
      <LegalLinks>
        <ListRow
          leading={<IconTile icon={BookOpen} color="onSurfaceVariant" />}
          title={t('sources.title')}
          onPress={() => navigation.navigate('Sources', {})}
        />
      </LegalLinks>
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('menu.version', { version: config.appVersion })}
      </AppText>
    </Screen>
  );
}
