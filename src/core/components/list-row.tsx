import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/core/theme/colors';
import { sizes, spacing } from '@/core/theme/tokens';
import { useIsLargeText } from '@/core/theme/use-theme';

import { AppIcon, IconCircle } from './app-icon';
import { AppText } from './app-text';
import { SentenceView } from './sentence-view';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  readonly title: string;
  readonly subtitle?: string;
  /** What a screen reader says; defaults to the title and subtitle. */
  readonly label?: string;
  readonly icon?: LucideIcon;
  readonly tone?: ColorName;
  /** Replaces the chevron. It must not be a control. */
  readonly trailing?: ReactNode;
  /** Shown under the subtitle. */
  readonly children?: ReactNode;
  readonly onPress?: () => void;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: spacing.xxs },
});

export function ListRow({
  title,
  subtitle,
  label = subtitle === undefined ? title : `${title}, ${subtitle}`,
  icon,
  tone,
  trailing,
  children,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon !== undefined && !isLargeText && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText weight="medium" tone={tone}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondaryText">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing ?? (onPress !== undefined && <AppIcon icon={ChevronRight} tone="secondaryText" />)}
    </>
  );
  return onPress === undefined ? (
    <SentenceView label={label} style={styles.row}>
      {content}
    </SentenceView>
  ) : (
    <Touchable {...accessibilityProps} label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}
