import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { formMessages } from '@/core/forms/messages';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import type { StoredRecord } from '@/core/storage/record-list-store';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { AppIcon } from './app-icon';
import { IconButton } from './icon-button';
import { Column } from './stack';
import { Touchable } from './touchable';

declare module 'react-native-swipe-list-view' {
  // The library's types predate React 18, which stopped adding `children` implicitly.
  interface IPropsSwipeRow<T> {
    item: T;
    children: [hiddenContent: ReactElement, visibleContent: ReactElement];
  }
}

export interface SwipeDeleteRow {
  /** Completes the delete button's label. */
  readonly name: string;
  /** The sentence that a screen reader says for `content`. */
  readonly label: string;
  /** Pressing it opens the record, so it must hold no control. */
  readonly content: ReactNode;
  /** A control above the delete button, such as a switch. */
  readonly accessory?: ReactNode;
}

interface SwipeDeleteListProps<Item extends StoredRecord> {
  readonly records: readonly Item[];
  readonly renderRow: (record: Item) => SwipeDeleteRow;
  readonly onOpen: (record: Item) => void;
  /** Usually the result of `useDeleteRecord`, which offers undo. */
  readonly onDelete: (record: Item) => unknown;
}

const DELETE_SWIPE_DISTANCE = 2.5 * sizes.touchTarget;
/** With the library's default of 2 points, a tap that drifts slightly becomes a swipe. */
const SWIPE_START_DISTANCE = spacing.md;

const useStyles = createStylesHook((colors) => ({
  underlay: {
    flex: 1,
    // Keeps the colour from showing at the edge of the card's rounded corners.
    margin: sizes.divider,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    borderRadius: radii.xl,
    backgroundColor: colors.danger,
  },
  card: { flexDirection: 'row', borderRadius: radii.xl, backgroundColor: colors.surface },
  content: { flex: 1, gap: spacing.xs, padding: spacing.lg, paddingRight: 0 },
  controls: { padding: spacing.sm },
}));

/** Drops the props that `SwipeRow` adds to its children, which a native view must not receive. */
function Layer({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  return <View style={style}>{children}</View>;
}

/** Cards that can each be deleted by a swipe, by a button, or by a screen reader's action. */
export function SwipeDeleteList<Item extends StoredRecord>({
  records,
  renderRow,
  onOpen,
  onDelete,
}: SwipeDeleteListProps<Item>): ReactElement {
  const styles = useStyles();
  const { deleteRecord } = useMessages(formMessages);
  const deleteAction = { name: 'delete', label: useMessages(commonMessages).delete };

  return (
    <Column gap="md">
      {records.map((record) => {
        const { name, label, content, accessory } = renderRow(record);
        return (
          <SwipeRow
            key={record.id}
            disableRightSwipe
            disableHiddenLayoutCalculation
            closeOnRowPress={false}
            // The row tracks its offset with a JavaScript listener on the animated value.
            useNativeDriver={false}
            directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
            swipeGestureEnded={(_key, { translateX }) => {
              if (translateX <= -DELETE_SWIPE_DISTANCE) onDelete(record);
            }}
          >
            <Layer style={styles.underlay}>
              <AppIcon icon={Trash} size={sizes.iconLarge} tone="background" />
            </Layer>
            <Layer style={styles.card}>
              <Touchable
                label={label}
                onPress={() => onOpen(record)}
                accessibilityActions={[deleteAction]}
                onAccessibilityAction={({ nativeEvent }) => {
                  if (nativeEvent.actionName === deleteAction.name) onDelete(record);
                }}
                style={styles.content}
              >
                {content}
              </Touchable>
              <Column align="center" justify="center" style={styles.controls}>
                {accessory}
                <IconButton
                  icon={Trash}
                  label={deleteRecord(name)}
                  variant="plain"
                  tone="secondaryText"
                  onPress={() => onDelete(record)}
                />
              </Column>
            </Layer>
          </SwipeRow>
        );
      })}
    </Column>
  );
}
