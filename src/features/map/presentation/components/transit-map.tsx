import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapAssetUrls } from '@/core/devices/map-view';
import { useDevices } from '@/core/devices/use-devices';
import type { Coordinates } from '@/core/geo/geo';
import { useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/use-theme';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { chooseLabelSide } from '../../domain/label-side';
import {
  fitCamera,
  getMapLimits,
  listFramedPoints,
  type MapViewport,
} from '../../domain/map-camera';
import { resolveMapFocus } from '../../domain/map-focus';
import type { MapSubject } from '../../domain/map-subject';
import { findPressedStation } from '../../domain/station-press';
import { mapMessages } from '../../messages';
import { getMapColors } from '../style/map-colors';
import { buildMapStyle, buildRiderOverlay } from '../style/map-style';

interface TransitMapProps {
  readonly subject: MapSubject;
  readonly riderPosition?: Coordinates;
  readonly viewport: MapViewport;
  readonly onPressStation: (stationId: string) => void;
}

const CAMERA_DURATION_MS = 450;

/** Keeps one object while the content is equal, because screens write their subject inline. */
function useStableSubject(subject: MapSubject): MapSubject {
  const [stableSubject, setStableSubject] = useState(subject);
  if (JSON.stringify(subject) === JSON.stringify(stableSubject)) return stableSubject;
  setStableSubject(subject);
  return subject;
}

/** Rounds to about 100 m, so that the jitter of fixes does not keep moving the camera. */
function roundPosition({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

export function TransitMap({
  riderPosition,
  viewport,
  onPressStation,
  ...props
}: TransitMapProps): ReactElement {
  const { MapView } = useDevices();
  const data = useTransitData();
  const theme = useTheme();
  const messages = useMessages(mapMessages);
  const isMotionReduced = useReducedMotion();
  const subject = useStableSubject(props.subject);

  const focus = useMemo(() => resolveMapFocus(data, subject), [data, subject]);
  const overlay = useMemo(() => buildRiderOverlay(riderPosition, theme), [riderPosition, theme]);
  const framedRider = useMemo(() => {
    const includesRider = subject.type === 'stations' && subject.includesRider === true;
    return includesRider && riderPosition ? roundPosition(riderPosition) : undefined;
  }, [subject, riderPosition]);
  const labelSide = useMemo(
    () => chooseLabelSide(listFramedPoints(data, focus, undefined), framedRider),
    [data, focus, framedRider],
  );
  const createStyle = useCallback(
    (assetUrls: MapAssetUrls | undefined) =>
      buildMapStyle(data, focus, labelSide, theme, assetUrls),
    [data, focus, labelSide, theme],
  );

  function reportPressedStation(point: Coordinates, zoom: number): void {
    const station = findPressedStation(data, point, zoom);
    if (station !== undefined) onPressStation(station.id);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={messages.map}
      style={[StyleSheet.absoluteFill, { backgroundColor: getMapColors(theme).land }]}
    >
      <MapView
        key={focus.region}
        createStyle={createStyle}
        overlay={overlay}
        camera={fitCamera(listFramedPoints(data, focus, framedRider), viewport)}
        cameraDurationMs={isMotionReduced ? 0 : CAMERA_DURATION_MS}
        limits={getMapLimits(data, focus.region)}
        onPress={reportPressedStation}
      />
    </View>
  );
}
