import type { LucideIcon } from 'lucide-react-native';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/stack';
import { ToggleIndicator } from '@/core/components/toggle';
import { Touchable } from '@/core/components/touchable';
import { useMessages } from '@/core/i18n/use-messages';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import { useProfile, useUpdateProfile } from '@/features/profile/presentation/use-profile';

import { travelMessages } from '../../messages';

interface ToggleTileProps {
  readonly icon: LucideIcon;
  readonly preference: 'sound' | 'voice';
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  title: { flexGrow: 1 },
  note: { textAlign: 'center' },
}));

function ToggleTile({ icon, preference }: ToggleTileProps): ReactElement {
  const styles = useStyles();
  const title = useMessages(travelMessages)[preference];
  const isOn = useProfile()[preference];
  const updateProfile = useUpdateProfile();
  return (
    <Touchable
      role="switch"
      label={title}
      aria-checked={isOn}
      onPress={() => void updateProfile({ [preference]: !isOn })}
      style={styles.tile}
    >
      <AppIcon icon={icon} />
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
      <ToggleIndicator isOn={isOn} />
    </Touchable>
  );
}

export function AlertToggles(): ReactElement {
  const styles = useStyles();
  const { voiceLimit } = useMessages(travelMessages);
  const { voice } = useProfile();
  return (
    <Column gap="sm">
      {voice && (
        <AppText variant="caption" tone="secondaryText" style={styles.note}>
          {voiceLimit}
        </AppText>
      )}
      <Row stacksOnLargeText>
        <ToggleTile icon={Volume2} preference="sound" />
        <ToggleTile icon={Speech} preference="voice" />
      </Row>
    </Column>
  );
}
