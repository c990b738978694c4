import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/stack';
import { formatShortWeekday } from '@/core/i18n/format';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook, useIsLargeText } from '@/core/theme/use-theme';
import type { LocalDate } from '@/core/time/time';

import { announcementMessages } from '../../messages';

interface DatedRowProps {
  readonly date: LocalDate;
  readonly isHighlighted?: boolean;
  readonly children: ReactNode;
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: spacing.md },
  tile: {
    minWidth: sizes.control,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  wideTile: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  highlightedTile: { backgroundColor: colors.primary },
  content: { gap: spacing.sm },
  besideTile: { flex: 1 },
}));

/** A calendar tile beside `children`, or above them when the system text is large. */
export function DatedRow({ date, isHighlighted = false, children }: DatedRowProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const { shortMonths } = useMessages(announcementMessages);
  const isLargeText = useIsLargeText();
  const [, month, day] = date.split('-');
  const captionTone = isHighlighted ? 'onPrimary' : 'secondaryText';
  return (
    <Row gap="md" align="flex-start" stacksOnLargeText style={styles.row}>
      <View
        style={[
          styles.tile,
          isLargeText && styles.wideTile,
          isHighlighted && styles.highlightedTile,
        ]}
      >
        <AppText variant="caption" tone={captionTone}>
          {formatShortWeekday(date, language)}
        </AppText>
        <AppText variant="heading" tone={isHighlighted ? 'onPrimary' : 'text'} isNumeric>
          {day}
        </AppText>
        <AppText variant="caption" tone={captionTone}>
          {shortMonths[Number(month) - 1]}
        </AppText>
      </View>
      <View style={[styles.content, !isLargeText && styles.besideTile]}>{children}</View>
    </Row>
  );
}
