import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/core/components/touchable';
import { useMessages } from '@/core/i18n/use-messages';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { mapMessages } from '../../messages';

interface SheetHandleProps {
  readonly isExpanded: boolean;
  readonly onPress: () => void;
}

const HANDLE_HEIGHT = 20;

const useStyles = createStylesHook((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  // The target reaches above the sheet, so that it takes no room from the content.
  target: { width: 2 * sizes.touchTarget, alignItems: 'center', justifyContent: 'flex-end' },
  grabber: {
    width: 36,
    height: 5,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
}));

/** The library's own background announces itself to screen readers, in English. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

/** A press moves the sheet too, for riders who cannot drag it. */
export function SheetHandle({ isExpanded, onPress }: SheetHandleProps): ReactElement {
  const styles = useStyles();
  const { collapseSheet, expandSheet } = useMessages(mapMessages);
  return (
    <View style={styles.handle}>
      <Touchable
        label={isExpanded ? collapseSheet : expandSheet}
        onPress={onPress}
        style={styles.target}
      >
        <View style={styles.grabber} />
      </Touchable>
    </View>
  );
}
