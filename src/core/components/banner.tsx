import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { AppIcon } from './app-icon';
import { AppText } from './app-text';
import { SentenceView } from './sentence-view';
import { Touchable } from './touchable';

interface BannerProps {
  readonly text: string;
  /** Bold, before `text`. */
  readonly title?: string;
  readonly icon?: LucideIcon;
  readonly variant?: 'warning' | 'neutral';
  /** Names what `onPress` does. Without it, a pressable banner shows a chevron. */
  readonly actionTitle?: string;
  readonly onPress?: () => void;
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  warning: { backgroundColor: colors.warningSurface },
  neutral: { backgroundColor: colors.surface },
  texts: { flex: 1, gap: spacing.xxs },
  action: { textDecorationLine: 'underline' },
}));

export function Banner({
  text,
  title,
  icon = TriangleAlert,
  variant = 'warning',
  actionTitle,
  onPress,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const tone = variant === 'warning' ? 'warning' : 'text';
  const label = [title, text, actionTitle].filter((part) => part !== undefined).join(' ');
  const style = [styles.banner, styles[variant]];
  const content = (
    <>
      <AppIcon icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="callout" tone={tone}>
          {title !== undefined && <AppText variant="label" tone={tone}>{`${title} `}</AppText>}
          {text}
        </AppText>
        {actionTitle !== undefined && (
          <AppText variant="label" tone={tone} style={styles.action}>
            {actionTitle}
          </AppText>
        )}
      </View>
      {onPress !== undefined && actionTitle === undefined && (
        <AppIcon icon={ChevronRight} tone={tone} />
      )}
    </>
  );
  return onPress === undefined ? (
    <SentenceView label={label} style={style}>
      {content}
    </SentenceView>
  ) : (
    <Touchable label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}
