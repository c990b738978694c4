import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useReducer } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { Section } from '@/core/components/section';
import { Row } from '@/core/components/stack';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import { SECOND_MS } from '@/core/time/time';

import type { DevContext } from '../dev-context';
import { RideSimulationPanel } from '../ride-simulation/ride-simulation-panel';
import { ClockSection } from './clock-section';
import { DataSection } from './data-section';
import { NotificationsSection } from './notifications-section';
import { PositionSection } from './position-section';
import { IS_BROWSER, type SectionProps } from './section-props';
import { StorageSection } from './storage-section';
import { SystemSection } from './system-section';

const useStyles = createStylesHook((colors) => ({
  area: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    height: '62%',
    width: '100%',
    maxWidth: sizes.dialogWidth + 2 * spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 32px ${colors.scrim}`,
  },
  header: { padding: spacing.lg, paddingBottom: spacing.sm },
  content: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));

interface ControlPanelProps {
  readonly context: DevContext;
  readonly onClose: () => void;
}

export function ControlPanel({ context, onClose }: ControlPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The fakes are plain objects, so the panel polls them.
  const [revision, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(redraw, SECOND_MS);
    return () => clearInterval(interval);
  }, []);

  const sectionProps: SectionProps = {
    context,
    applyChange: (change) => {
      change();
      redraw();
      if (context.appDevices.lifecycle.isActive()) void context.services.synchronize();
    },
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.area}>
      <View role="region" aria-label="Control panel" style={styles.panel}>
        <Row justify="space-between" style={styles.header}>
          <AppText variant="title" role="heading">
            Control panel
          </AppText>
          <IconButton icon={X} label="Close the control panel" onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <ClockSection {...sectionProps} />
          <PositionSection {...sectionProps} />
          <Section title="Ride">
            <RideSimulationPanel devices={context.devices} services={context.services} />
          </Section>
          {IS_BROWSER && <SystemSection {...sectionProps} />}
          <DataSection {...sectionProps} />
          <NotificationsSection context={context} revision={revision} onOpenApp={onClose} />
          <StorageSection context={context} onOpenApp={onClose} />
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}
