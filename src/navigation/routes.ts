import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LegalDocumentId } from '../domain/legal/legalDocuments';
import type { AccountParams } from './featureRoutes/accountRoutes';
import type { CommunityParams } from './featureRoutes/communityRoutes';
import type { EventParams } from './featureRoutes/eventRoutes';
import type { ProgressParams } from './featureRoutes/progressRoutes';
import type { RecordParams } from './featureRoutes/recordRoutes';

export const ONBOARDING_STEPS = [
  'TermsStep',
  'ProfileStep',
  'MunicipalityStep',
  'GroupStep',
  'HealthStep',
] as const;
export type OnboardingStepName = (typeof ONBOARDING_STEPS)[number];

export type TabParams = Record<'Home' | 'Records' | 'Ranking' | 'Events' | 'Menu', undefined>;

type CoreParams = Record<OnboardingStepName, undefined> & {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LegalDocument: { documentId: LegalDocumentId };
  Display: undefined;
  ManualSteps: undefined;
};

export type StackParams = CoreParams &
  RecordParams &
  CommunityParams &
  EventParams &
  AccountParams &
  ProgressParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
