import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import { type ReactElement, useState } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { radii, spacing } from '@/core/theme/tokens';
import { createStylesHook, useIsLargeText } from '@/core/theme/use-theme';
import { useProfile, useUpdateProfile } from '@/features/profile/presentation/use-profile';
import type { Station } from '@/features/transit-data/domain/timetable';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { searchMessages } from '../../messages';
import { StationPickerModal } from './station-picker-modal';

export const SAVED_STATION_KINDS = ['home', 'work'] as const;
export type SavedStationKind = (typeof SAVED_STATION_KINDS)[number];

export const SAVED_STATION_ICONS = { home: House, work: Briefcase } as const;

interface SavedStationButtonProps {
  readonly kind: SavedStationKind;
  /** Replaces the station's name under the title. */
  readonly detail?: string;
  readonly onOpen: (station: Station) => void;
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  halfWidth: { flex: 1 },
}));

/** Returns undefined when the station is not set, or has left the data. */
export function useSavedStation(kind: SavedStationKind): Station | undefined {
  const stationId = useProfile()[`${kind}StationId`];
  return useTransitData().stationsById.get(stationId ?? '');
}

/** The Home or the Work button. While its station is not set, it asks for one. */
export function SavedStationButton({
  kind,
  detail,
  onOpen,
}: SavedStationButtonProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const messages = useMessages(searchMessages);
  const title = useMessages(commonMessages)[kind];
  const station = useSavedStation(kind);
  const updateProfile = useUpdateProfile();
  const [isPicking, setIsPicking] = useState(false);
  const subtitle = station === undefined ? messages.setStation : (detail ?? station.name);

  function saveStation(stationId: string): void {
    setIsPicking(false);
    void updateProfile(
      kind === 'home' ? { homeStationId: stationId } : { workStationId: stationId },
    );
  }

  return (
    <>
      <Touchable
        label={`${title}, ${subtitle}`}
        onPress={() => (station === undefined ? setIsPicking(true) : onOpen(station))}
        style={[styles.button, !isLargeText && styles.halfWidth]}
      >
        <AppIcon icon={SAVED_STATION_ICONS[kind]} />
        <Column isFlexible>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" tone="secondaryText">
            {subtitle}
          </AppText>
        </Column>
      </Touchable>
      {isPicking && (
        <StationPickerModal
          title={messages[`${kind}Station`]}
          onSelect={saveStation}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
