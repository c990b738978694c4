import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { getItem } from '@/core/collections';
import { usePermissions } from '@/core/permissions/use-permissions';
import {
  listOnboardingSteps,
  type OnboardingAnswers,
  type OnboardingStep,
} from '@/features/onboarding/domain/onboarding-steps';
import { useProfileStore, useUpdateProfile } from '@/features/profile/presentation/use-profile';

interface Onboarding {
  readonly step: OnboardingStep;
  readonly stepIndex: number;
  readonly lastStepIndex: number;
  readonly answers: OnboardingAnswers;
  /** Records `answer` and shows the next step, or finishes after the last one. */
  readonly advance: (answer?: OnboardingAnswers) => void;
  readonly stepBack: () => void;
  /** Finishes with the answers given so far. */
  readonly skip: () => void;
}

export function useOnboarding(): Onboarding {
  const permissions = usePermissions();
  const profileStore = useProfileStore();
  const updateProfile = useUpdateProfile();
  // Fixed at the start, so that granting a permission does not renumber the steps.
  const [steps] = useState(() => listOnboardingSteps(permissions));
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<OnboardingAnswers>({});
  const lastStepIndex = steps.length - 1;

  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  async function finish(finalAnswers: OnboardingAnswers): Promise<void> {
    const change = { ...finalAnswers, hasCompletedOnboarding: true };
    const isSaved = await updateProfile(change);
    // A full disk is reported, but must not keep the rider from the timetable.
    if (!isSaved) profileStore.getState().updateInMemory(change);
  }

  return {
    step: getItem(steps, stepIndex),
    stepIndex,
    lastStepIndex,
    answers,
    advance(answer) {
      const nextAnswers = { ...answers, ...answer };
      setAnswers(nextAnswers);
      if (stepIndex < lastStepIndex) setStepIndex(stepIndex + 1);
      else void finish(nextAnswers);
    },
    stepBack: () => setStepIndex(stepIndex - 1),
    skip: () => void finish(answers),
  };
}
