import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSections } from '../../components/menu/TextSections';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { getLegalSections } from '../../domain/legal/legalDocuments';
import { usePreferences } from '../../hooks/ui/usePreferences';
import { useServices } from '../../hooks/ui/useServices';
import type { ScreenProps } from '../../navigation/routes';

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>): ReactNode {
  const { t } = useTranslation();
  const { config } = useServices();
  const { language } = usePreferences();
  const { documentId } = route.params;

  return (
    <Screen header={<StackHeader title={t(`legal.${documentId}`)} />}>
      <TextSections sections={getLegalSections(documentId, language, config)} />
    </Screen>
  );
}
