import type { ProfileInput } from '../../domain/account/profile';

/** What the resident has entered so far. It is stored at every change. */
export interface OnboardingDraft extends ProfileInput {
  hasAcceptedTerms: boolean;
  /** The number of onboarding steps on the navigation stack, which a restart reopens. */
  openStepCount: number;
  joinCode: string;
  /** Null until the resident has joined a group. */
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
