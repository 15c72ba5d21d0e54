import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { OnboardingDraft } from '../../services/onboarding/onboardingDraft';
import { useServices } from '../ui/useServices';
import { useToast } from '../ui/useToast';

export function useOnboardingDraft(): [
  OnboardingDraft,
  (changes: Partial<OnboardingDraft>) => void,
] {
  const { onboardingDraft } = useServices();
  const { showError } = useToast();
  const updateDraft = useCallback(
    (changes: Partial<OnboardingDraft>) => void onboardingDraft.update(changes).catch(showError),
    [onboardingDraft, showError],
  );
  return [useStore(onboardingDraft.store), updateDraft];
}
