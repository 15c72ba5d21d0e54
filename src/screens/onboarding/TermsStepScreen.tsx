import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '../../components/menu/LegalLinks';
import { OnboardingStep } from '../../components/onboarding/OnboardingStep';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useOnboardingDraft } from '../../hooks/onboarding/useOnboardingDraft';
import type { ScreenProps } from '../../navigation/routes';

export function TermsStepScreen({ navigation }: ScreenProps<'TermsStep'>): ReactNode {
  const { t } = useTranslation();
  const [, updateDraft] = useOnboardingDraft();

  function acceptTerms(): void {
    updateDraft({ hasAcceptedTerms: true });
    navigation.navigate('ProfileStep');
  }

  return (
    <OnboardingStep
      name="TermsStep"
      title={t('onboarding.terms.title')}
      description={t('onboarding.terms.description')}
      footer={<Button label={t('onboarding.terms.accept')} onPress={acceptTerms} />}
    >
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Trophy} color="points" />}
          title={t('onboarding.terms.publicTitle')}
          subtitle={t('onboarding.terms.publicDetail')}
        />
        <ListRow
          leading={<IconTile icon={Lock} color="primary" />}
          title={t('onboarding.terms.privateTitle')}
          subtitle={t('onboarding.terms.privateDetail')}
        />
        <ListRow
          leading={<IconTile icon={Smartphone} color="blue" />}
          title={t('onboarding.terms.accountTitle')}
          subtitle={t('onboarding.terms.accountDetail')}
        />
      </ListGroup>
      <LegalLinks />
    </OnboardingStep>
  );
}
