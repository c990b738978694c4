import { useFocusEffect, useRouter } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { BackButton } from '@/core/components/back-button';
import { Button } from '@/core/components/button';
import { Page } from '@/core/components/page';
import { Column } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { isPermissionStep } from '@/features/onboarding/domain/onboarding-steps';
import { onboardingMessages } from '@/features/onboarding/messages';
import { useProfile } from '@/features/profile/presentation/use-profile';

import { PermissionButtons } from './_permission-buttons';
import { ProgressBar } from './_progress-bar';
import { StepContent } from './_step-content';
import { StepHeading } from './_step-heading';
import { useOnboarding } from './_use-onboarding';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

export function OnboardingScreen(): ReactElement {
  const router = useRouter();
  const messages = useMessages(onboardingMessages);
  const { hasCompletedOnboarding } = useProfile();
  const { step, stepIndex, lastStepIndex, answers, advance, stepBack, skip } = useOnboarding();

  // A plain effect would run before the router is ready when a link launches the app here.
  useFocusEffect(
    useCallback(() => {
      if (hasCompletedOnboarding) router.dismissTo(ROUTES.home);
    }, [hasCompletedOnboarding, router]),
  );

  const isWelcome = step === 'welcome';
  const navigation = (
    <>
      <BackButton onPress={stepBack} />
      <ProgressBar stepNumber={stepIndex} stepCount={lastStepIndex} />
    </>
  );
  const skipButton = (
    <Touchable label={messages.skip} onPress={skip}>
      <AppText variant="headline">{messages.skip}</AppText>
    </Touchable>
  );
  const footer = isPermissionStep(step) ? (
    <PermissionButtons name={step} onDone={() => advance()} />
  ) : (
    <Button title={isWelcome ? messages.start : messages.continue} onPress={() => advance()} />
  );

  // The key resets the scroll position for each step.
  return (
    <Page
      key={step}
      leading={isWelcome ? <View /> : navigation}
      trailing={skipButton}
      footer={footer}
    >
      <Column gap="lg" style={styles.content}>
        <StepHeading step={step} />
        <StepContent step={step} answers={answers} onAnswer={advance} />
      </Column>
    </Page>
  );
}
