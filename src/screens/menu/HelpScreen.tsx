import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactCard } from '../../components/menu/ContactCard';
import { HELP_TOPICS } from '../../components/menu/helpTopics';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useServices } from '../../hooks/ui/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactNode {
  const { t } = useTranslation();
  const { course } = useServices().config;
  const topics = HELP_TOPICS.filter(({ topic }) => topic !== 'course' || course !== null);
  return (
    <Screen header={<StackHeader title={t('menu.help')} />}>
      <ListGroup>
        {topics.map(({ topic, icon, color }) => (
          <ListRow
            key={topic}
            leading={<IconTile icon={icon} color={color} />}
            title={t(`help.topics.${topic}.title`)}
            subtitle={t(`help.topics.${topic}.summary`)}
            onPress={() => navigation.navigate('HelpTopic', { topic })}
          />
        ))}
      </ListGroup>
      <ContactCard />
    </Screen>
  );
}
