import Accessibility from 'lucide-react-native/icons/accessibility';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ban from 'lucide-react-native/icons/ban';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/icon-label';
import { SentenceView } from '@/core/components/sentence-view';
import { Row } from '@/core/components/stack';
import { useMessages } from '@/core/i18n/use-messages';
import type { Station } from '@/features/transit-data/domain/timetable';

import { stationMessages } from '../../messages';

/** Each `field` is a key of both `Station` and `stationMessages`. */
export const ACCESS_FACILITIES = [
  { field: 'hasElevator', icon: ArrowUpDown },
  { field: 'hasRamp', icon: TriangleRight },
  { field: 'hasLift', icon: Accessibility },
] as const;

/** One line with the facilities that the station is known to have, and the year of that data. */
export function AccessibilitySummary({ station }: { readonly station: Station }): ReactElement {
  const messages = useMessages(stationMessages);
  const facilities = ACCESS_FACILITIES.filter(({ field }) => station[field] === 'yes').map(
    ({ field, icon }) => ({ icon, text: messages[field] }),
  );
  const absence = ACCESS_FACILITIES.every(({ field }) => station[field] === 'no')
    ? { icon: Ban, text: messages.noStepFreeAccess }
    : { icon: CircleQuestionMark, text: messages.unknownAccess };
  const labels = facilities.length > 0 ? facilities : [absence];
  const yearTexts =
    station.accessibilityYear === undefined ? [] : [messages.accessYear(station.accessibilityYear)];

  return (
    <SentenceView label={[...labels.map(({ text }) => text), ...yearTexts].join(', ')}>
      <Row wraps>
        {labels.map((label) => (
          <IconLabel key={label.text} {...label} />
        ))}
        {yearTexts.map((text) => (
          <AppText key={text} variant="caption" tone="secondaryText">
            {text}
          </AppText>
        ))}
      </Row>
    </SentenceView>
  );
}
