import { useNavigation } from '@react-navigation/native';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BloodPressurePageMenuCard } from '../../components/bloodPressurePage/BloodPressurePageMenuCard';
import { GoalMenuRow } from '../../components/goal/GoalMenuRow';
import { GroupMenuRow } from '../../components/groups/GroupMenuRow';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { AccountLinks } from '../../components/menu/AccountLinks';
import { LegalLinks } from '../../components/menu/LegalLinks';
import { ProfileMenuRow } from '../../components/menu/ProfileMenuRow';
import { PublicNameMenuRow } from '../../components/publicNames/PublicNameMenuRow';
import { NotificationsMenuRow } from '../../components/reminders/NotificationsMenuRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TabHeader } from '../../components/TabHeader';
import { usePreferences } from '../../hooks/usePreferences';
import { useServices } from '../../hooks/useServices';

export function MenuScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { config } = useServices();
  const { theme, language } = usePreferences();

  return (
    <Screen header={<TabHeader title={t('tabs.Menu')} />}>
      <ListGroup>
        <ProfileMenuRow />
      </ListGroup>
      <BloodPressurePageMenuCard />
      <SectionLabel>{t('menu.settings')}</SectionLabel>
      <ListGroup>
        <GroupMenuRow />
        <GoalMenuRow />
        <NotificationsMenuRow />
        <PublicNameMenuRow />
        <ListRow
          leading={<IconTile icon={SunMoon} color="checkup" />}
          title={t('display.title')}
          subtitle={`${t(`display.themes.${theme}`)} · ${t(`display.languages.${language}`)}`}
          onPress={() => navigation.navigate('Display')}
        />
      </ListGroup>
      <SectionLabel>{t('menu.accountAndHelp')}</SectionLabel>
      <AccountLinks />
      <SectionLabel>{t('menu.about')}</SectionLabel>
      <LegalLinks />
      <AppText variant="caption" color="onSurfaceVariant" align="center">
        {t('menu.version', { version: config.appVersion })}
      </AppText>
    </Screen>
  );
}
