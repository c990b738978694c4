import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/stack';
import { getReadableTextColor } from '@/core/theme/contrast';
import { radii, spacing } from '@/core/theme/tokens';

import { getLine } from '../../domain/transit-data';
import { useTransitData } from '../use-transit-data';

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.sm },
});

/** Always carries the line's name, because several lines share a colour. */
export function LineBadge({ lineId }: { readonly lineId: string }): ReactElement {
  const line = getLine(useTransitData(), lineId);
  return (
    <View style={[styles.badge, { backgroundColor: line.color }]}>
      <AppText variant="caption" weight="bold" color={getReadableTextColor(line.color)}>
        {line.shortName}
      </AppText>
    </View>
  );
}

export function LineBadges({ lineIds }: { readonly lineIds: readonly string[] }): ReactElement {
  return (
    <Row gap="xs" wraps>
      {lineIds.map((lineId) => (
        <LineBadge key={lineId} lineId={lineId} />
      ))}
    </Row>
  );
}
