import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HOME_BLOOD_PRESSURE_THRESHOLD } from '../../domain/records/bloodPressure';
import { SOURCE_URLS, type SourceId } from '../../domain/sources';
import { YEN_SAVED_PER_STEP } from '../../domain/steps/dailySteps';
import { STEP_GUIDELINE } from '../../domain/steps/stepGoal';
import { useServices } from '../../hooks/ui/useServices';
import { useToast } from '../../hooks/ui/useToast';
import { SPACING } from '../../theme/dimensions';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

const FIGURES = {
  ...STEP_GUIDELINE,
  threshold: HOME_BLOOD_PRESSURE_THRESHOLD,
  yenPerStep: YEN_SAVED_PER_STEP,
};

export function SourceCitation({ sourceId }: { sourceId: SourceId }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices().platform;
  const { showError } = useToast();

  return (
    <>
      <SectionLabel>{t(`sources.entries.${sourceId}.heading`)}</SectionLabel>
      <ListGroup>
        <AppText style={styles.summary}>
          {t(`sources.entries.${sourceId}.summary`, FIGURES)}
        </AppText>
        <ListRow
          title={t(`sources.entries.${sourceId}.title`)}
          titleColor="primary"
          subtitle={t(`sources.entries.${sourceId}.publisher`)}
          trailing={<Icon icon={ExternalLink} color="onSurfaceVariant" />}
          onPress={() => void links.openUrl(SOURCE_URLS[sourceId]).catch(showError)}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ summary: { padding: SPACING.lg } });
