import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { SentenceView } from '@/core/components/sentence-view';
import { Column } from '@/core/components/stack';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useToday } from '@/core/time/use-now';
import type { Holiday } from '@/features/transit-data/domain/rules';

import { announcementMessages } from '../../../messages';
import { DatedRow } from '../../components/dated-row';
import { formatEventDate } from '../../format-event-date';

export function HolidayRow({ holiday }: { readonly holiday: Holiday }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(announcementMessages);
  const date = formatEventDate(holiday.date, useToday(), language);
  const regionText =
    holiday.region === undefined ? '' : ` (${messages.regionOnly(holiday.region)})`;
  const name = holiday.name[language] + regionText;
  return (
    <SentenceView label={`${date}: ${name}. ${messages.holidayUnconfirmed}`}>
      <DatedRow date={holiday.date}>
        <Column>
          <AppText weight="medium">{name}</AppText>
          <AppText variant="callout" tone="secondaryText">
            {messages.holidayUnconfirmed}
          </AppText>
        </Column>
      </DatedRow>
    </SentenceView>
  );
}
