import { useEffect, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ProfileFields } from '../../components/account/ProfileFields';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/form/FieldError';
import { createProfileSchema } from '../../domain/account/profile';
import { getDayStart } from '../../domain/dates';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import { useToday } from '../../hooks/ui/useDeviceStatus';
import { useSchemaForm } from '../../hooks/ui/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { FIXED_TEXT_MAX_SCALE } from '../../theme/typography';

/** These fields take no focus, so the form does not scroll to their errors. The footer names them. */
const CHOICE_FIELD_NAMES = ['birthYear', 'sex'] as const;

export function ProfileStepScreen({ navigation }: ScreenProps<'ProfileStep'>): ReactNode {
  const { t } = useTranslation();
  const [{ nickname, birthYear, sex, heightCm }, updateDraft] = useOnboardingDraft();
  const schema = createProfileSchema(getDayStart(useToday())).omit(['municipalityId']);
  const form = useSchemaForm(schema, { nickname, birthYear, sex, heightCm });
  const submitForm = form.handleSubmit(() => navigation.navigate('MunicipalityStep'));

  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => updateDraft(values) }),
    [subscribe, updateDraft],
  );

  function submitStep(): void {
    // The errors of the birth year and sex can be out of view while the keyboard is open.
    Keyboard.dismiss();
    void submitForm();
  }

  const { errors } = form.formState;
  const missingChoice = CHOICE_FIELD_NAMES.find((name) => errors[name] !== undefined);
  const footer = (
    <>
      <FieldError
        message={missingChoice && t(`onboarding.profile.missing.${missingChoice}`)}
        maxScale={FIXED_TEXT_MAX_SCALE}
      />
      <Button label={t('common.continue')} onPress={submitStep} />
    </>
  );

  return (
    <OnboardingStep
      name="ProfileStep"
      title={t('onboarding.profile.title')}
      description={t('onboarding.profile.description')}
      footer={footer}
    >
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
    </OnboardingStep>
  );
}
