import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bike from 'lucide-react-native/icons/bike';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Route from 'lucide-react-native/icons/route';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconCircle } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { spacing } from '@/core/theme/tokens';

import { homeMessages } from '../../../messages';

/** Each `name` is a key of both `ROUTES` and `homeMessages`. */
const SHORTCUTS = [
  { name: 'lines', icon: Route },
  { name: 'routines', icon: AlarmClock },
  { name: 'fares', icon: Ticket },
  { name: 'bike', icon: Bike },
  { name: 'announcements', icon: Megaphone },
] as const;

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});

export function Shortcuts(): ReactElement {
  const messages = useMessages(homeMessages);
  return (
    <Row align="flex-start" wraps>
      {SHORTCUTS.map(({ name, icon }) => (
        <Touchable
          key={name}
          label={messages[name]}
          onPress={() => router.push(ROUTES[name])}
          style={styles.shortcut}
        >
          <IconCircle icon={icon} />
          <AppText variant="caption" weight="semibold">
            {messages[name]}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}
