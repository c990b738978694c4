import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { AppText } from './app-text';
import { BackButton } from './back-button';
import { Row } from './stack';

interface PageProps {
  readonly title?: string;
  readonly subtitle?: string;
  /** Replaces the back button. */
  readonly leading?: ReactNode;
  /** Shown at the end of the top bar. */
  readonly trailing?: ReactNode;
  /** Fixed above the home bar, or above the keyboard. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.lg },
  titles: { gap: spacing.xs, marginBottom: -spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));

/** A scrolling screen with a back button and a large title, clear of the safe areas and keyboard. */
export function Page({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
  footer,
  children,
}: PageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };
  return (
    // Android draws edge to edge, so it needs the padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <Row justify="space-between" gap="md" style={styles.bar}>
        {leading}
        {trailing}
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, bottomPadding]}
      >
        {title !== undefined && (
          <View style={styles.titles}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText variant="callout" tone="secondaryText">
                {subtitle}
              </AppText>
            )}
          </View>
        )}
        {children}
      </ScrollView>
      {footer !== undefined && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}
