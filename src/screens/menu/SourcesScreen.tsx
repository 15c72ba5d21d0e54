import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SourceCitation } from '../../components/menu/SourceCitation';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { StackHeader } from '../../components/ui/StackHeader';
import { SOURCE_IDS_BY_TOPIC } from '../../domain/sources';
import { useServices } from '../../hooks/ui/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function SourcesScreen({ route }: ScreenProps<'Sources'>): ReactNode {
  const { t } = useTranslation();
  const { map, course } = useServices().config;
  const { topic } = route.params;
  const sourceIds = topic ? SOURCE_IDS_BY_TOPIC[topic] : Object.values(SOURCE_IDS_BY_TOPIC).flat();
  const credits = [map, course].flatMap((data) => data?.credit ?? []);

  return (
    <Screen header={<StackHeader title={t('sources.title')} />}>
      {sourceIds.length > 0 && (
        <AppText color="onSurfaceVariant">{t('sources.disclaimer')}</AppText>
      )}
      {sourceIds.map((sourceId) => (
        <SourceCitation key={sourceId} sourceId={sourceId} />
      ))}
      {(topic === undefined || topic === 'map') && credits.length > 0 && (
        <>
          <SectionLabel>{t('sources.mapData')}</SectionLabel>
          <Card>
            {credits.map((credit) => (
              <AppText key={credit} variant="caption">
                {credit}
              </AppText>
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
