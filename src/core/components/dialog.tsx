import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { AppModal } from './app-modal';
import { AppText } from './app-text';
import { Column } from './stack';

interface DialogProps {
  readonly title: string;
  readonly description?: string;
  /** Called for a tap outside and for Android's back action. `children` must offer a way out too. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  panel: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
}));

/** A modal panel within reach of the thumb, shown while it is mounted. */
export function Dialog({ title, description, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingBottom: insets.bottom + spacing.md,
  };
  return (
    <AppModal transparent animationType="fade" label={title} onClose={onClose}>
      <View style={[styles.scrim, padding]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView style={styles.panel} contentContainerStyle={styles.content} bounces={false}>
          <Column gap="sm">
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {description !== undefined && (
              <AppText variant="callout" tone="secondaryText">
                {description}
              </AppText>
            )}
          </Column>
          <Column gap="sm">{children}</Column>
        </ScrollView>
      </View>
    </AppModal>
  );
}
