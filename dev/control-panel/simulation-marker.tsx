import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { commonMessages } from '@/core/i18n/common-messages';
import { defineMessages } from '@/core/i18n/messages';
import { useMessages } from '@/core/i18n/use-messages';
import { opacities, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import { formatDayMonth, formatInstantTime, getLocalDate, getWeekday } from '@/core/time/time';

import type { DevContext } from '../dev-context';
import { useSimulatedMinute } from './use-simulated-minute';

const messages = defineMessages({
  en: { title: 'Simulation', action: 'Controls' },
  pt: { title: 'Simulação', action: 'Controles' },
});

const useStyles = createStylesHook((colors) => ({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    backgroundColor: colors.primary,
  },
  pressed: { opacity: opacities.pressed },
  description: { flex: 1 },
}));

interface SimulationMarkerProps {
  readonly context: DevContext;
  readonly onPress: () => void;
}

export function SimulationMarker({ context, onPress }: SimulationMarkerProps): ReactElement {
  const styles = useStyles();
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + spacing.xs };
  const { title, action } = useMessages(messages);
  const { shortWeekdays } = useMessages(commonMessages);
  const now = useSimulatedMinute(context.devices.clock);
  const date = getLocalDate(now);
  const description = `${title} · ${shortWeekdays[getWeekday(date)]} ${formatDayMonth(date)} ${formatInstantTime(now)}`;
  return (
    <Pressable
      role="button"
      aria-label={`${description}, ${action}`}
      onPress={onPress}
      style={({ pressed }) => [styles.marker, bottomPadding, pressed && styles.pressed]}
    >
      <AppIcon icon={FlaskConical} size={sizes.iconSmall} tone="onPrimary" />
      <AppText variant="caption" tone="onPrimary" style={styles.description}>
        {description}
      </AppText>
      <AppText variant="caption" weight="semibold" tone="onPrimary">
        {action}
      </AppText>
    </Pressable>
  );
}
