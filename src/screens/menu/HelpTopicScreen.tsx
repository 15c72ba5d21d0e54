import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactCard } from '../../components/help/ContactCard';
import { HELP_FIGURES } from '../../components/help/helpTopics';
import { InstructionCard } from '../../components/help/InstructionCard';
import { PointValueList } from '../../components/help/PointValueList';
import { TextSections } from '../../components/menu/TextSections';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useServices } from '../../hooks/useServices';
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
      <ContactCard />
    </Screen>
  );
}
