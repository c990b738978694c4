import Accessibility from 'lucide-react-native/icons/accessibility';
import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { Banner } from '@/core/components/banner';
import { DividedList } from '@/core/components/divided-list';
import { ListRow } from '@/core/components/list-row';
import { Section } from '@/core/components/section';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { stationMessages } from '@/features/stations/messages';
import { ACCESS_FACILITIES } from '@/features/stations/presentation/components/accessibility-summary';
import type { Station } from '@/features/transit-data/domain/timetable';
import { SourceLine } from '@/features/transit-data/presentation/components/source-line';

import { stationDetailMessages } from '../../../messages';

const AVAILABILITY_TONES = { yes: 'success', no: 'text', unknown: 'secondaryText' } as const;

export function AccessibilitySection({ station }: { readonly station: Station }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(stationDetailMessages);
  const facilityMessages = useMessages(stationMessages);
  const { accessibilitySource, accessibilityYear, helpNote } = station;
  const hasData = ACCESS_FACILITIES.some(({ field }) => station[field] !== 'unknown');
  const note = helpNote?.[language] ?? (hasData ? undefined : messages.noAccessData);

  return (
    <Section
      title={messages.accessibility}
      accessory={
        accessibilityYear !== undefined && (
          <AppText variant="caption" tone="secondaryText">
            {facilityMessages.accessYear(accessibilityYear)}
          </AppText>
        )
      }
    >
      {hasData && (
        <DividedList>
          {ACCESS_FACILITIES.map(({ field, icon }) => (
            <ListRow
              key={field}
              icon={icon}
              title={facilityMessages[field]}
              label={`${facilityMessages[field]}: ${messages.availability[station[field]]}`}
              trailing={
                <AppText variant="label" tone={AVAILABILITY_TONES[station[field]]}>
                  {messages.availability[station[field]]}
                </AppText>
              }
            />
          ))}
        </DividedList>
      )}
      {note !== undefined && <Banner variant="neutral" icon={Accessibility} text={note} />}
      {accessibilitySource !== undefined && <SourceLine source={accessibilitySource} />}
    </Section>
  );
}
