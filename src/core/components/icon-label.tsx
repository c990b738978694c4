import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { sizes, type TextVariant } from '@/core/theme/tokens';

import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { Row } from './stack';

interface IconLabelProps {
  readonly icon: LucideIcon;
  readonly text: string;
  readonly variant?: TextVariant;
  readonly tone?: ColorName;
  /** Overrides `tone`; for a label on a line's colour. */
  readonly color?: string;
}

const styles = StyleSheet.create({ row: { flexShrink: 1 } });

/** A small icon before a short text. */
export function IconLabel({
  icon,
  text,
  variant = 'caption',
  tone = 'secondaryText',
  color,
}: IconLabelProps): ReactElement {
  return (
    <Row gap="xs" style={styles.row}>
      <AppIcon icon={icon} size={sizes.iconSmall} tone={tone} color={color} />
      <AppText variant={variant} tone={tone} color={color}>
        {text}
      </AppText>
    </Row>
  );
}
