import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Coordinates } from '@/core/geo/geo';
import { getStationHref } from '@/core/navigation/routes';
import { sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import type { MapSubject } from '../../domain/map-subject';
import { useIsScreenReaderEnabled } from '../use-is-screen-reader-enabled';
import { ATTRIBUTION_HEIGHT, MapAttribution } from './map-attribution';
import { SheetBackground, SheetHandle } from './sheet-parts';
import { TransitMap } from './transit-map';

interface MapSheetLayoutProps {
  readonly subject: MapSubject;
  readonly riderPosition?: Coordinates;
  /** Laid out in a row under the status bar, with the free space between them. */
  readonly controls: ReactNode;
  /** The share of the screen's height left to the map when the screen opens. */
  readonly mapHeightRatio?: number;
  /** Fixed above the home bar. */
  readonly footer?: ReactNode;
  /** Called for a tap on a station of the map. By default its screen opens. */
  readonly onPressStation?: (stationId: string) => void;
  /** The sheet's scrolling content. It gets side margins and no gaps. */
  readonly children: ReactNode;
}

const SNAP_INDEXES = { collapsed: 0, opening: 1, expanded: 2 } as const;
const COLLAPSED_SHEET_HEIGHT = 104;
/** The least that the opening snap point differs from the other two, on short screens. */
const MIN_SNAP_DISTANCE = 72;

/** A sideways drag beyond this belongs to a row of chips; a vertical one moves the sheet. */
const DRAG_THRESHOLDS: [number, number] = [-8, 8];

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  stage: { flex: 1, overflow: 'hidden' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  content: { paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: sizes.divider,
    borderTopColor: colors.divider,
  },
}));

function useMeasuredHeight(estimate: number): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(estimate);
  return [height, (event) => setHeight(event.nativeEvent.layout.height)];
}

/** A full-screen map that follows `subject`, under floating controls and one draggable sheet. */
export function MapSheetLayout({
  subject,
  riderPosition,
  controls,
  mapHeightRatio = 0.3,
  footer,
  onPressStation = (stationId) => router.push(getStationHref(stationId)),
  children,
}: MapSheetLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const sheetPosition = useSharedValue(windowSize.height);
  const [snapIndex, setSnapIndex] = useState<number>(SNAP_INDEXES.opening);
  const [stageHeight, measureStage] = useMeasuredHeight(windowSize.height);
  const [controlsBottom, measureControls] = useMeasuredHeight(
    insets.top + sizes.control + 2 * spacing.sm,
  );
  // The sheet carries the answer, so the map mounts one render later.
  const isMapMounted = useDeferredValue(true, false);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  const sheetInset = footer === undefined ? insets.bottom : 0;
  const collapsedHeight = COLLAPSED_SHEET_HEIGHT + sheetInset;
  const openingTop = Math.max(
    windowSize.height * mapHeightRatio,
    controlsBottom + MIN_SNAP_DISTANCE,
  );
  const openingHeight = Math.max(stageHeight - openingTop, collapsedHeight + MIN_SNAP_DISTANCE);
  const snapPoints = useMemo(
    () => [collapsedHeight, openingHeight, '100%'],
    [collapsedHeight, openingHeight],
  );
  // The expanded sheet hides the map, so the camera stays as it was at the opening snap point.
  const sheetHeight = snapIndex === SNAP_INDEXES.collapsed ? collapsedHeight : openingHeight;
  const viewport = {
    width: windowSize.width,
    height: stageHeight,
    coveredTop: controlsBottom,
    coveredBottom: sheetHeight + ATTRIBUTION_HEIGHT,
  };

  const isExpanded = snapIndex === SNAP_INDEXES.expanded;
  const renderHandle = useCallback(
    () => (
      <SheetHandle
        isExpanded={isExpanded}
        onPress={() =>
          sheetRef.current?.snapToIndex(SNAP_INDEXES[isExpanded ? 'opening' : 'expanded'])
        }
      />
    ),
    [isExpanded],
  );

  return (
    <View style={styles.screen}>
      <View style={styles.stage} onLayout={measureStage}>
        {isMapMounted && (
          <TransitMap
            subject={subject}
            riderPosition={riderPosition}
            viewport={viewport}
            onPressStation={onPressStation}
          />
        )}
        <MapAttribution sheetPosition={sheetPosition} expandedPosition={controlsBottom} />
        <View
          style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}
          onLayout={measureControls}
        >
          {controls}
        </View>
        <BottomSheet
          ref={sheetRef}
          // The content scrolls only in the expanded sheet, and a screen reader must reach all of it.
          index={isScreenReaderEnabled ? SNAP_INDEXES.expanded : SNAP_INDEXES.opening}
          snapPoints={snapPoints}
          topInset={controlsBottom}
          activeOffsetY={DRAG_THRESHOLDS}
          failOffsetX={DRAG_THRESHOLDS}
          enableDynamicSizing={false}
          animateOnMount={false}
          animatedPosition={sheetPosition}
          backgroundComponent={SheetBackground}
          handleComponent={renderHandle}
          onChange={setSnapIndex}
          // By default the sheet is one accessibility element, which hides its content on iOS.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" testID="sheet-content">
            <View style={[styles.content, { paddingBottom: sheetInset + spacing.xl }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      {footer !== undefined && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      )}
    </View>
  );
}
