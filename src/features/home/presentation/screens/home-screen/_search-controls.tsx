import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { getFloatingStyle } from '@/core/components/floating-style';
import { IconButton } from '@/core/components/icon-button';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';

import { homeMessages } from '../../../messages';

const useStyles = createStylesHook((colors) => ({
  field: {
    ...getFloatingStyle(colors),
    flex: 1,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
  },
}));

export function SearchControls(): ReactElement {
  const messages = useMessages(homeMessages);
  const styles = useStyles();
  return (
    <>
      <Touchable
        label={messages.search}
        onPress={() => router.push(ROUTES.search)}
        style={styles.field}
      >
        <Row gap="md">
          <AppIcon icon={Search} tone="secondaryText" />
          <AppText tone="secondaryText">{messages.search}</AppText>
        </Row>
      </Touchable>
      <IconButton
        icon={Settings2}
        label={messages.settings}
        variant="floating"
        onPress={() => router.push(ROUTES.settings)}
      />
    </>
  );
}
