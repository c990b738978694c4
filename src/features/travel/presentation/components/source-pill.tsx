import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconLabel } from '@/core/components/icon-label';
import { SentenceView } from '@/core/components/sentence-view';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { radii, sizes, spacing } from '@/core/theme/tokens';

import type { TravelProgress } from '../../domain/travel-progress';
import { travelMessages } from '../messages';

interface SourcePillProps {
  readonly source: TravelProgress['source'];
  readonly color: string;
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: sizes.divider,
  },
});

/** Says whether the position comes from GPS or is an estimate. */
export function SourcePill({ source, color }: SourcePillProps): ReactElement {
  const messages = useMessages(travelMessages);
  const { estimate } = useMessages(commonMessages);
  const { icon, text, label } =
    source === 'gps'
      ? { icon: LocateFixed, text: messages.gps, label: messages.spokenGps }
      : { icon: Clock, text: estimate, label: messages.spokenEstimate };
  return (
    <SentenceView label={label} style={[styles.pill, { borderColor: color }]}>
      <IconLabel icon={icon} text={text} variant="label" color={color} />
    </SentenceView>
  );
}
