import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/core/theme/tokens';

import { AppText } from './app-text';
import { Button } from './button';
import { RailIllustration } from './rail-illustration';
import { Column } from './stack';

interface EmptyStateProps extends ComponentProps<typeof RailIllustration> {
  readonly title: string;
  readonly description?: string;
  readonly action?: ComponentProps<typeof Button>;
  readonly children?: ReactNode;
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.lg },
  centered: { textAlign: 'center' },
});

/** Says what happened and offers one action. */
export function EmptyState({
  title,
  description,
  action,
  children,
  ...illustrationProps
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <RailIllustration {...illustrationProps} />
      <Column gap="xs">
        <AppText variant="heading" role="heading" style={styles.centered}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="callout" tone="secondaryText" style={styles.centered}>
            {description}
          </AppText>
        )}
      </Column>
      {children}
      {action !== undefined && <Button {...action} />}
    </Column>
  );
}
