import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/core/components/divided-list';
import { IconButton } from '@/core/components/icon-button';
import { PickedValue } from '@/core/components/picked-value';
import { Column, Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { useMessages } from '@/core/i18n/use-messages';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import type { Station } from '@/features/transit-data/domain/timetable';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { plannerMessages } from '../../../messages/planner-messages';
import type { TripEnd, TripEnds } from './_use-trip-ends';

const DOT_SIZE = 14;
const DOT_BORDER_WIDTH = 3;

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  end: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: DOT_BORDER_WIDTH,
    borderColor: colors.text,
  },
  swap: { paddingVertical: spacing.sm, paddingLeft: spacing.xs },
  filledDot: { backgroundColor: colors.text },
  divider: { marginLeft: DOT_SIZE + spacing.lg },
}));

interface EndButtonProps {
  readonly end: TripEnd;
  readonly name: string | undefined;
  readonly detail: string | undefined;
  readonly onPick: (end: TripEnd) => void;
}

function EndButton({ end, name, detail, onPick }: EndButtonProps): ReactElement {
  const styles = useStyles();
  const messages = useMessages(plannerMessages);
  const title = name ?? (end === 'from' ? messages.fromPrompt : messages.toPrompt);
  return (
    <Touchable
      label={`${messages[end]}: ${detail === undefined ? title : `${title}, ${detail}`}`}
      onPress={() => onPick(end)}
      style={styles.end}
    >
      <View style={[styles.dot, end === 'to' && styles.filledDot]} />
      <PickedValue text={title} detail={detail} isEmpty={name === undefined} />
    </Touchable>
  );
}

interface EndsCardProps {
  readonly ends: TripEnds;
  readonly onPick: (end: TripEnd) => void;
}

export function EndsCard({ ends, onPick }: EndsCardProps): ReactElement {
  const styles = useStyles();
  const messages = useMessages(plannerMessages);
  const { stations } = useTransitData().timetable;
  const { from, to, place } = ends;
  const getCityIfAmbiguous = (station: Station | undefined): string | undefined =>
    stations.some((other) => other !== station && other.name === station?.name)
      ? station?.city
      : undefined;

  return (
    <Row stacksOnLargeText gap="xxs" style={styles.card}>
      <Column isFlexible>
        <EndButton end="from" name={from?.name} detail={getCityIfAmbiguous(from)} onPick={onPick} />
        <View style={styles.divider}>
          <Divider />
        </View>
        <EndButton
          end="to"
          name={(place ?? to)?.name}
          detail={place && to ? messages.viaStation(to.name) : getCityIfAmbiguous(to)}
          onPick={onPick}
        />
      </Column>
      <Column align="flex-end" style={styles.swap}>
        <IconButton
          variant="raised"
          icon={ArrowUpDown}
          label={messages.swap}
          onPress={ends.swapEnds}
        />
      </Column>
    </Row>
  );
}
