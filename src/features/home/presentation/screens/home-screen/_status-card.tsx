import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { IconLabel } from '@/core/components/icon-label';
import { SentenceView } from '@/core/components/sentence-view';
import { spacing } from '@/core/theme/tokens';

interface StatusCardProps {
  readonly icon: LucideIcon;
  readonly context: string;
  readonly title: string;
  /** What a screen reader says after `context`. */
  readonly spokenText: string;
  readonly action?: ComponentProps<typeof Button>;
  readonly children: ReactNode;
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, texts: { gap: spacing.xs } });

export function StatusCard({
  icon,
  context,
  title,
  spokenText,
  action,
  children,
}: StatusCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <SentenceView label={`${context}. ${spokenText}`} style={styles.texts}>
        <IconLabel icon={icon} text={context} variant="label" />
        <AppText variant="heading">{title}</AppText>
        <AppText tone="secondaryText">{children}</AppText>
      </SentenceView>
      {action !== undefined && <Button {...action} />}
    </Card>
  );
}
