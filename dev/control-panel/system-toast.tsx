import { type ReactElement, useEffect, useState } from 'react';
import { Image } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { getFloatingStyle } from '@/core/components/floating-style';
import { Column } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import { SECOND_MS } from '@/core/time/time';

import type { FakeDevices } from '../fakes/create-fake-devices';
import type { LinkRequest } from '../fakes/fake-link-opener';
import { tapNotification } from './tap-notification';

const TOAST_DURATION_MS = 6 * SECOND_MS;

interface Toast {
  readonly title: string;
  readonly body: string;
  readonly onPress?: () => void;
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    ...getFloatingStyle(colors),
    alignSelf: 'center',
    marginTop: spacing.sm,
    width: '94%',
    maxWidth: sizes.dialogWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.raised,
  },
  icon: { width: sizes.chip, height: sizes.chip, borderRadius: radii.sm },
}));

function describeLinkRequest(request: LinkRequest): Toast {
  switch (request.type) {
    case 'webPage':
      return { title: 'A phone opens this page', body: request.url };
    case 'walkingDirections':
      return {
        title: 'A phone opens its maps app',
        body: `${request.destination.lat}, ${request.destination.lon}`,
      };
    case 'appSettings':
      return { title: 'A phone opens its settings', body: 'Set permissions in the control panel.' };
    case 'share':
      return { title: 'A phone shares this text', body: request.text };
  }
}

/** Shows what a phone would show outside the app: a delivered notification or an opened link. */
export function SystemToast({ devices }: { readonly devices: FakeDevices }): ReactElement | null {
  const styles = useStyles();
  const [toast, setToast] = useState<Toast>();

  useEffect(
    () => devices.links.onRequest((request) => setToast(describeLinkRequest(request))),
    [devices],
  );
  useEffect(
    () =>
      devices.notifications.onDeliver(({ id, title, body }) =>
        setToast({ title, body, onPress: () => tapNotification(devices, id) }),
      ),
    [devices],
  );
  useEffect(() => {
    const timeout = setTimeout(() => setToast(undefined), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (toast === undefined) return null;
  return (
    <Touchable
      label={`${toast.title}. ${toast.body}`}
      onPress={() => {
        setToast(undefined);
        toast.onPress?.();
      }}
      style={styles.toast}
    >
      <Image source={require('@assets/images/icon.png')} aria-hidden style={styles.icon} />
      <Column isFlexible>
        <AppText variant="label">{toast.title}</AppText>
        <AppText variant="callout">{toast.body}</AppText>
      </Column>
    </Touchable>
  );
}
