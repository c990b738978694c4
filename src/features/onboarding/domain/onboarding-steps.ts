import { canPrompt, type PermissionState } from '@/core/devices/permission';
import type { Profile } from '@/features/profile/domain/profile';

const QUESTION_STEPS = ['bike', 'access', 'home', 'work'] as const;
const PERMISSION_STEPS = ['location', 'notifications'] as const;

export type PermissionStep = (typeof PERMISSION_STEPS)[number];
export type OnboardingStep = 'welcome' | (typeof QUESTION_STEPS)[number] | PermissionStep;

/** A question that was passed over has no entry. */
export type OnboardingAnswers = Partial<
  Pick<Profile, 'bike' | 'access' | 'homeStationId' | 'workStationId'>
>;

/** Omits a permission for which the system would show no prompt. */
export function listOnboardingSteps(
  permissions: Readonly<Record<PermissionStep, PermissionState>>,
): OnboardingStep[] {
  const permissionSteps = PERMISSION_STEPS.filter((name) => canPrompt(permissions[name]));
  return ['welcome', ...QUESTION_STEPS, ...permissionSteps];
}

export function isPermissionStep(step: OnboardingStep): step is PermissionStep {
  return PERMISSION_STEPS.some((name) => name === step);
}
