import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Bike from 'lucide-react-native/icons/bike';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Info from 'lucide-react-native/icons/info';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconLabel } from '@/core/components/icon-label';
import { Row } from '@/core/components/stack';
import type { Language } from '@/core/i18n/messages';
import { radii, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import type { SpecialOperation } from '@/features/transit-data/domain/rules';

import { announcementMessages } from '../../messages';

interface EffectTag {
  readonly icon: LucideIcon;
  readonly text: string;
  readonly isWarning: boolean;
}

interface EffectTagsProps {
  readonly tags: readonly EffectTag[];
  /** False for a past operation, which warns of nothing. */
  readonly isActive: boolean;
}

const EFFECT_ICONS = {
  closed: Ban,
  special_service: CalendarClock,
  unconfirmed: ClockAlert,
  information: Info,
};

const useStyles = createStylesHook((colors) => ({
  tag: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  warning: { backgroundColor: colors.warningSurface },
}));

/** Lists what an operation changes: the service, the fare and the bike rules. */
export function listEffectTags(
  { effect, isFareWaived, bikes }: SpecialOperation,
  language: Language,
): EffectTag[] {
  const messages = announcementMessages[language];
  const { type } = effect;
  const tags = [
    { icon: EFFECT_ICONS[type], text: messages.effects[type], isWarning: type !== 'information' },
  ];
  if (isFareWaived) tags.push({ icon: Ticket, text: messages.fareWaived, isWarning: false });
  if (bikes !== undefined)
    tags.push({ icon: Bike, text: messages.bikes[bikes], isWarning: bikes === 'forbidden' });
  return tags;
}

export function EffectTags({ tags, isActive }: EffectTagsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" wraps>
      {tags.map(({ icon, text, isWarning }) => (
        <View key={text} style={[styles.tag, isActive && isWarning && styles.warning]}>
          <IconLabel
            icon={icon}
            text={text}
            variant="label"
            tone={isActive && isWarning ? 'warning' : 'secondaryText'}
          />
        </View>
      ))}
    </Row>
  );
}
