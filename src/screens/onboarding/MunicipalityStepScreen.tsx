import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ChoiceRow } from '../../components/ui/form/ChoiceRow';
import { FieldError } from '../../components/ui/form/FieldError';
import { ListGroup } from '../../components/ui/ListGroup';
import { QueryView } from '../../components/ui/QueryView';
import { Skeleton } from '../../components/ui/Skeleton';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { useMunicipalities, useMunicipalityOptions } from '../../hooks/useMunicipalities';
import type { ScreenProps } from '../../navigation/routes';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';

export function MunicipalityStepScreen({ navigation }: ScreenProps<'MunicipalityStep'>): ReactNode {
  const { t } = useTranslation();
  const [{ municipalityId }, updateDraft] = useOnboardingDraft();
  const query = useMunicipalities();
  const options = useMunicipalityOptions();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submitStep(): void {
    setHasSubmitted(true);
    if (municipalityId !== null) navigation.navigate('GroupStep');
  }

  const isMissing = hasSubmitted && municipalityId === null;
  const footer = (
    <>
      <FieldError
        message={isMissing ? t('onboarding.municipality.missing') : undefined}
        maxScale={FIXED_TEXT_MAX_SCALE}
      />
      <Button label={t('common.continue')} onPress={submitStep} />
    </>
  );

  return (
    <OnboardingStep
      name="MunicipalityStep"
      title={t('onboarding.municipality.title')}
      description={t('onboarding.municipality.description')}
      footer={options.length > 0 && footer}
    >
      <QueryView query={query} skeleton={<Skeleton blocks={['row', 'row', 'row', 'row', 'row']} />}>
        {(municipalities) =>
          municipalities.length === 0 ? (
            <EmptyState
              illustration="map"
              title={t('onboarding.municipality.emptyTitle')}
              message={t('onboarding.municipality.emptyMessage')}
              action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
            />
          ) : (
            <ListGroup>
              {options.map(({ value, label }) => (
                <ChoiceRow
                  key={value}
                  role="radio"
                  label={label}
                  isChecked={value === municipalityId}
                  onPress={() => updateDraft({ municipalityId: value })}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </OnboardingStep>
  );
}
