import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import type { DevContext } from '../dev-context';
import { ControlPanel } from './control-panel';
import { LockScreen } from './lock-screen';
import { IS_BROWSER } from './section-props';
import { SimulationMarker } from './simulation-marker';
import { SystemToast } from './system-toast';

/** These views are outside the router's safe-area provider. The app never rotates. */
const INSETS = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});

/** The marker takes its own row under the app, so it covers nothing. The rest floats above both. */
export function DevTools({ context }: { readonly context: DevContext }): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <SafeAreaInsetsContext value={INSETS}>
      {IS_BROWSER && <LockScreen devices={context.devices} />}
      <SimulationMarker context={context} onPress={() => setIsPanelOpen(true)} />
      <View style={styles.overlay}>
        {isPanelOpen && <ControlPanel context={context} onClose={() => setIsPanelOpen(false)} />}
        {IS_BROWSER && <SystemToast devices={context.devices} />}
      </View>
    </SafeAreaInsetsContext>
  );
}
