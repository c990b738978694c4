import Accessibility from 'lucide-react-native/icons/accessibility';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppModal } from '@/core/components/app-modal';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { IconButton } from '@/core/components/icon-button';
import { Page } from '@/core/components/page';
import { Column } from '@/core/components/stack';
import { commonMessages } from '@/core/i18n/common-messages';
import type { Language } from '@/core/i18n/messages';
import { sizes, spacing } from '@/core/theme/tokens';
import { createStylesHook } from '@/core/theme/use-theme';
import { formatClockTime } from '@/core/time/time';
import type { AccessNeed } from '@/features/profile/domain/profile';
import { getBoardingStop, listRides, type RideLeg } from '@/features/routing/domain/itinerary';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';

import { itineraryMessages, staffCardMessages } from '../../../messages/itinerary-messages';
import type { TripContext } from '../../trip-context';

interface StaffCardProps {
  readonly trip: TripContext;
  readonly need: Exclude<AccessNeed, 'none'>;
}

const STAFF_LANGUAGE = 'pt';
/** The card is large at the default text size; at 200% a long name would not fit on one line. */
const LARGE_TEXT_PROPS = { maxFontSizeMultiplier: 1.3, accessibilityLanguage: 'pt-BR' } as const;

const useStyles = createStylesHook((colors) => ({
  request: { gap: spacing.md, padding: spacing.xl, backgroundColor: colors.primary },
}));

function formatTrain({ data, itinerary }: TripContext, ride: RideLeg, language: Language): string {
  const { firstTrain, nextTrain } = staffCardMessages[language];
  const { stationId, departure } = getBoardingStop(ride);
  const time = formatClockTime(departure);
  const line = getLine(data, ride.lineId).name;
  const terminus = getStation(data, ride.terminusId).name;
  return ride === listRides(itinerary)[0]
    ? firstTrain(time, line, terminus)
    : nextTrain(time, line, terminus, getStation(data, stationId).name);
}

function StaffCard({ trip, need }: StaffCardProps): ReactElement {
  const { data, itinerary, language } = trip;
  const styles = useStyles();
  const staffTexts = staffCardMessages[STAFF_LANGUAGE];
  const riderTexts = staffCardMessages[language];
  const destination = getStation(data, itinerary.toId).name;
  const rides = listRides(itinerary);
  return (
    <>
      <Card style={styles.request}>
        <AppIcon icon={Accessibility} size={sizes.iconCircle} tone="onPrimary" />
        <AppText {...LARGE_TEXT_PROPS} variant="title" tone="onPrimary" role="heading">
          {staffTexts.needs[need]}
        </AppText>
      </Card>
      <AppText {...LARGE_TEXT_PROPS} variant="title">
        {staffTexts.destination(destination)}
      </AppText>
      {rides.map((ride) => (
        <Column key={ride.tripId} gap="sm" align="flex-start">
          <LineBadge lineId={ride.lineId} />
          <AppText {...LARGE_TEXT_PROPS} variant="countdown" weight="medium" isNumeric={false}>
            {formatTrain(trip, ride, STAFF_LANGUAGE)}
          </AppText>
        </Column>
      ))}
      {language !== STAFF_LANGUAGE && (
        <Card>
          <AppText variant="callout" tone="secondaryText">
            {[
              riderTexts.needs[need],
              riderTexts.destination(destination),
              ...rides.map((ride) => formatTrain(trip, ride, language)),
            ].join(' ')}
          </AppText>
        </Card>
      )}
    </>
  );
}

/** Opens a full-screen card that tells station staff what the rider needs, in Portuguese. */
export function StaffCardButton(props: StaffCardProps): ReactElement {
  const { language } = props.trip;
  const { staffCard } = itineraryMessages[language];
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={HandHelping}
        title={staffCard}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppModal label={staffCard} onClose={close}>
          <Page
            leading={<IconButton icon={X} label={commonMessages[language].close} onPress={close} />}
          >
            <StaffCard {...props} />
          </Page>
        </AppModal>
      )}
    </>
  );
}
