import Accessibility from 'lucide-react-native/icons/accessibility';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bike from 'lucide-react-native/icons/bike';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import TramFront from 'lucide-react-native/icons/tram-front';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { RailIllustration } from '@/core/components/rail-illustration';
import { Column } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { useIsLargeText } from '@/core/theme/use-theme';
import type { OnboardingStep } from '@/features/onboarding/domain/onboarding-steps';
import { onboardingMessages } from '@/features/onboarding/messages';

const ILLUSTRATIONS: Readonly<Record<OnboardingStep, ComponentProps<typeof RailIllustration>>> = {
  welcome: { icon: TramFront, strokes: ['red', 'green'] },
  bike: { icon: Bike, strokes: ['green', 'orange'] },
  access: { icon: Accessibility, strokes: ['blue', 'red'] },
  home: { icon: House, strokes: ['red', 'orange'] },
  work: { icon: Briefcase, strokes: ['blue', 'green'] },
  location: { icon: MapPin, strokes: ['orange', 'blue'] },
  notifications: { icon: BellRing, strokes: ['green', 'red'] },
};

const MAX_ILLUSTRATION_HEIGHT = 200;

const styles = StyleSheet.create({
  // Takes a tall phone's spare height, which brings the answers nearer to the thumb.
  illustration: { flexGrow: 1, maxHeight: MAX_ILLUSTRATION_HEIGHT },
});

export function StepHeading({ step }: { readonly step: OnboardingStep }): ReactElement {
  const { title, subtitle } = useMessages(onboardingMessages).steps[step];
  const isLargeText = useIsLargeText();
  // A step is not a route, so the system does not announce it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <>
      {!isLargeText && (
        <Column justify="center" style={styles.illustration}>
          <RailIllustration {...ILLUSTRATIONS[step]} />
        </Column>
      )}
      <Column gap="xs">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText variant="callout" tone="secondaryText">
          {subtitle}
        </AppText>
      </Column>
    </>
  );
}
