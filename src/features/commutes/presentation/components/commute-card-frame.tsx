import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/core/components/card';
import { IconButton } from '@/core/components/icon-button';
import { IconLabel } from '@/core/components/icon-label';
import { Row } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import { ROUTES } from '@/core/navigation/routes';
import { getReadableTextColor } from '@/core/theme/contrast';
import { spacing } from '@/core/theme/tokens';
import { useProfile } from '@/features/profile/presentation/use-profile';
import {
  SAVED_STATION_ICONS,
  SAVED_STATION_KINDS,
} from '@/features/search/presentation/components/saved-station-button';

import { commuteCardMessages } from '../../messages';

interface CommuteCardFrameProps {
  readonly toId: string;
  /** Follows the title. */
  readonly dayText?: string;
  readonly lineColor?: string;
  readonly onReverse?: () => void;
  readonly children: ReactNode;
}

const styles = StyleSheet.create({
  // The buttons' touch targets reach into the card's padding.
  header: { marginTop: -spacing.md, marginRight: -spacing.md, marginBottom: -spacing.sm },
  buttons: { gap: 0 },
});

/** The card and its header: where the commute goes, and the way to the list of commutes. */
export function CommuteCardFrame({
  toId,
  dayText,
  lineColor,
  onReverse,
  children,
}: CommuteCardFrameProps): ReactElement {
  const messages = useMessages(commuteCardMessages);
  const profile = useProfile();
  const kind = SAVED_STATION_KINDS.find((other) => profile[`${other}StationId`] === toId);
  const title = messages[kind ?? 'other'];
  const color = lineColor === undefined ? undefined : getReadableTextColor(lineColor);
  const buttonProps = { variant: 'plain', tone: 'secondaryText', color } as const;

  return (
    <Card style={lineColor !== undefined && { backgroundColor: lineColor }}>
      <Row justify="space-between" style={styles.header}>
        <IconLabel
          icon={kind === undefined ? Route : SAVED_STATION_ICONS[kind]}
          text={dayText === undefined ? title : `${title} · ${dayText}`}
          variant="label"
          color={color}
        />
        <Row style={styles.buttons}>
          {onReverse !== undefined && (
            <IconButton
              {...buttonProps}
              icon={ArrowUpDown}
              label={messages.reverse}
              onPress={onReverse}
            />
          )}
          <IconButton
            {...buttonProps}
            icon={Pencil}
            label={messages.manage}
            onPress={() => router.push(ROUTES.commutes)}
          />
        </Row>
      </Row>
      {children}
    </Card>
  );
}
