import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { errorMessages } from '@/core/errors/error-messages';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import type { Notice } from './notice-store';
import { useNoticeStore } from './use-notices';

const NOTICE_DURATION_MS = 8000;
/** Keeps the notice above a screen's footer button. */
const FOOTER_CLEARANCE = sizes.control + spacing.lg + spacing.md;

const useStyles = createStylesHook((colors) => ({
  notice: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  body: { flex: 1 },
  text: { paddingVertical: spacing.sm },
  actionTitle: { textDecorationLine: 'underline' },
}));

function NoticeCard({
  notice,
  onDismiss,
}: {
  readonly notice: Notice;
  readonly onDismiss: () => void;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const errorTexts = useMessages(errorMessages);
  const { close } = useMessages(commonMessages);
  const text = notice.type === 'error' ? errorTexts[notice.error.messageKey] : notice.text;
  const action = notice.type === 'message' ? notice.action : undefined;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timeout = setTimeout(onDismiss, NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notice, text, onDismiss]);

  return (
    <Row
      role="alert"
      gap="md"
      style={[styles.notice, { bottom: insets.bottom + FOOTER_CLEARANCE }]}
    >
      <AppIcon icon={notice.type === 'error' ? TriangleAlert : CircleCheck} tone="onPrimary" />
      <Row justify="space-between" stacksOnLargeText style={styles.body}>
        <AppText variant="callout" tone="onPrimary" style={styles.text}>
          {text}
        </AppText>
        {action !== undefined && (
          <Touchable
            label={action.title}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <AppText variant="label" tone="onPrimary" style={styles.actionTitle}>
              {action.title}
            </AppText>
          </Touchable>
        )}
      </Row>
      <IconButton icon={X} label={close} variant="plain" tone="onPrimary" onPress={onDismiss} />
    </Row>
  );
}

export function NoticeHost(): ReactElement | null {
  const { notice, dismissNotice } = useStore(useNoticeStore());
  return notice === undefined ? null : <NoticeCard notice={notice} onDismiss={dismissNotice} />;
}
