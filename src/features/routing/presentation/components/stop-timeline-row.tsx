import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { SentenceView } from '@/core/components/sentence-view';
import { Touchable, type TouchableProps } from '@/core/components/touchable';
import { spacing, textStyles } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-theme';

import { TimelineRail, type TimelineRailProps } from './timeline-rail';

interface StopTimelineRowProps extends TimelineRailProps, Pick<TouchableProps, 'aria-expanded'> {
  /** `HH:MM`. Pass `''` to keep the column empty, and omit it in a timeline without times. */
  readonly time?: string;
  /** The station's name, beside the dot. */
  readonly title?: string;
  /** The whole row as one sentence, for a screen reader. */
  readonly label: string;
  readonly onPress?: () => void;
  /** Shown under `title`. It must not contain a control. */
  readonly children?: ReactNode;
}

const TIME_COLUMN_WIDTH = 50;
const PADDING = spacing.sm;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  time: { flexShrink: 0, paddingTop: PADDING, lineHeight: textStyles.body.lineHeight },
  content: { flex: 1, gap: spacing.xs, paddingVertical: PADDING },
  centeredContent: { alignSelf: 'center' },
});

/** One row of a stop timeline. Stack rows without a gap, so that their rails join. */
export function StopTimelineRow({
  time,
  title,
  label,
  onPress,
  children,
  'aria-expanded': isExpanded,
  ...railProps
}: StopTimelineRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Large text needs the column's width for the name, so the time moves above it.
  const isLargeText = useIsLargeText();
  const { dot, state } = railProps;
  const tone = state === 'passed' ? 'secondaryText' : 'text';
  const isProminent = state === 'current' || (dot !== 'minor' && state !== 'passed');
  const timeTextProps = { variant: 'label', tone, isNumeric: true, children: time } as const;

  const content = (
    <>
      {time !== undefined && !isLargeText && (
        <AppText
          {...timeTextProps}
          style={[styles.time, { width: TIME_COLUMN_WIDTH * fontScale }]}
        />
      )}
      <TimelineRail
        {...railProps}
        dotCenter={PADDING + (textStyles.body.lineHeight * fontScale) / 2}
      />
      <View style={[styles.content, dot === undefined && styles.centeredContent]}>
        {isLargeText && Boolean(time) && <AppText {...timeTextProps} />}
        {title !== undefined && (
          <AppText tone={tone} weight={isProminent ? 'semibold' : 'regular'}>
            {title}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
  return onPress === undefined ? (
    <SentenceView label={label} style={styles.row}>
      {content}
    </SentenceView>
  ) : (
    <Touchable label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}
