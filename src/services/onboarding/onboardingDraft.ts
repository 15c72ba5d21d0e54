import type { ProfileInput } from '../../domain/account/profile';

/** What the resident has entered so far. It is stored at every change. */
export interface OnboardingDraft extends ProfileInput {
  hasAcceptedTerms: boolean;
  /** The number of onboarding steps on the navigation stack, which a restart reopens. */
  openStepCount: number;
  joinCode: string;
  /** The group that is joined when onboarding ends. Null until `joinCode` has been verified. */
  joinedGroupName: string | null;
}

export const EMPTY_ONBOARDING_DRAFT: OnboardingDraft = {
  hasAcceptedTerms: false,
  openStepCount: 0,
  nickname: '',
  birthYear: null,
  sex: null,
  heightCm: '',
  municipalityId: null,
  joinCode: '',
  joinedGroupName: null,
};
