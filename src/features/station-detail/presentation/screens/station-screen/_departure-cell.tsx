import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { SentenceView } from '@/core/components/sentence-view';
import { Touchable } from '@/core/components/touchable';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { getReadableTextColor } from '@/core/theme/contrast';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook, useTheme } from '@/core/theme/use-theme';
import { formatClockTime } from '@/core/time/time';
import { getLine } from '@/features/transit-data/domain/transit-data';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import type { TimetableEntry } from '../../../domain/day-timetable';
import { stationDetailMessages } from '../../../messages';

interface DepartureCellProps {
  readonly entry: TimetableEntry;
  readonly footnote?: { readonly mark: string; readonly text: string };
  readonly hasReminder: boolean;
  readonly onPress: () => void;
}

const WEIGHTS = { past: 'regular', next: 'bold', future: 'medium' } as const;

const useStyles = createStylesHook((colors) => ({
  cell: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minWidth: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  taggedPill: { backgroundColor: colors.surface },
}));

/** One departure's minutes. The next train is filled with its line's colour. */
export function DepartureCell({
  entry,
  footnote,
  hasReminder,
  onPress,
}: DepartureCellProps): ReactElement {
  const { departure, status, isLast } = entry;
  const styles = useStyles();
  const { colors } = useTheme();
  const messages = useMessages(stationDetailMessages);
  const { estimate } = useMessages(commonMessages);
  const lineColor = getLine(useTransitData(), departure.lineId).color;
  const time = formatClockTime(departure.seconds);
  const color = {
    past: colors.secondaryText,
    next: getReadableTextColor(lineColor),
    future: colors.text,
  }[status];
  const label = [
    time,
    messages.spokenStatus[status],
    isLast && messages.spokenLast,
    footnote?.text,
    departure.isEstimate && estimate,
    hasReminder && messages.hasReminder,
  ]
    .filter(Boolean)
    .join(', ');

  const pill = (
    <View
      style={[
        styles.pill,
        (isLast || hasReminder) && styles.taggedPill,
        status === 'next' && { backgroundColor: lineColor },
      ]}
    >
      <AppText isNumeric color={color} weight={WEIGHTS[status]}>
        {`${time.slice(-2)}${footnote?.mark ?? ''}`}
      </AppText>
      {isLast && (
        <AppText variant="caption" weight="semibold" color={color}>
          {messages.lastTag}
        </AppText>
      )}
      {hasReminder && <AppIcon icon={BellRing} size={sizes.iconSmall} color={color} />}
    </View>
  );
  return status === 'past' ? (
    <SentenceView label={label} style={styles.cell}>
      {pill}
    </SentenceView>
  ) : (
    <Touchable label={label} onPress={onPress}>
      {pill}
    </Touchable>
  );
}
