import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactCard } from '../../components/menu/ContactCard';
import { HELP_FIGURES } from '../../components/menu/helpTopics';
import { InstructionCard } from '../../components/menu/InstructionCard';
import { PointValueList } from '../../components/menu/PointValueList';
import { SourcesLink } from '../../components/menu/SourcesLink';
import { TextSections } from '../../components/menu/TextSections';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useServices } from '../../hooks/ui/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function HelpTopicScreen({ route }: ScreenProps<'HelpTopic'>): ReactNode {
  const { t } = useTranslation();
  const { healthStore } = useServices().platform;
  const { topic } = route.params;
  const sections = t(`help.topics.${topic}.sections`, { returnObjects: true, ...HELP_FIGURES });

  return (
    <Screen header={<StackHeader title={t(`help.topics.${topic}.title`)} />}>
      {topic === 'points' && <PointValueList />}
      {topic === 'steps' && <InstructionCard procedure={healthStore.provider} />}
      {topic === 'transfer' && <InstructionCard procedure="transfer" />}
      <TextSections sections={sections} />
      {topic === 'estimates' && <SourcesLink topic="estimates" />}
      <ContactCard />
    </Screen>
  );
}
