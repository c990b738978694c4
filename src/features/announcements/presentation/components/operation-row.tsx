import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ban from 'lucide-react-native/icons/ban';
import Bike from 'lucide-react-native/icons/bike';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Info from 'lucide-react-native/icons/info';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { IconLabel } from '@/core/components/icon-label';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { formatList } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { useOpenWebPage } from '@/core/navigation/use-open-web-page';
import { sizes } from '@/core/theme/tokens';
import { formatFullDate } from '@/core/time/time';
import { useToday } from '@/core/time/use-now';
import type { SpecialOperation } from '@/features/transit-data/domain/rules';
import { getLine } from '@/features/transit-data/domain/transit-data';
import { LineBadges } from '@/features/transit-data/presentation/components/line-badge';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { announcementMessages } from '../../messages';
import { formatEventDate } from '../format-event-date';
import { DatedRow } from './dated-row';

const EFFECT_ICONS = {
  closed: Ban,
  special_service: CalendarClock,
  unconfirmed: ClockAlert,
  information: Info,
};

function listConsequences(
  { effect, isFareWaived, bikes }: SpecialOperation,
  language: Language,
): { readonly icon: LucideIcon; readonly text: string }[] {
  const messages = announcementMessages[language];
  return [
    { icon: EFFECT_ICONS[effect.type], text: messages.effects[effect.type] },
    ...(isFareWaived ? [{ icon: Ticket, text: messages.fareWaived }] : []),
    ...(bikes === undefined ? [] : [{ icon: Bike, text: messages.bikes[bikes] }]),
  ];
}

/** One special operation. A tap opens its original news item. */
export function OperationRow({
  operation,
}: {
  readonly operation: SpecialOperation;
}): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const messages = useMessages(announcementMessages);
  const today = useToday();
  const openWebPage = useOpenWebPage();

  const { date, lineIds } = operation;
  const isUpcoming = date >= today;
  const hasAllLines = lineIds.length === data.timetable.lines.length;
  const lineNames = lineIds.map((lineId) => getLine(data, lineId).name);
  const consequences = listConsequences(operation, language);
  const description = isUpcoming ? operation.description?.[language] : undefined;
  const sourceText = messages.source(operation.source.label, formatFullDate(operation.publishedAt));
  const label = [
    `${formatEventDate(date, today, language)}: ${operation.title[language]}`,
    ...consequences.map(({ text }) => text),
    hasAllLines ? messages.allLines : formatList(lineNames, language),
    description === undefined ? sourceText : `${description} ${sourceText}`,
  ].join('. ');

  return (
    <Touchable role="link" label={label} onPress={() => openWebPage(operation.url)}>
      <DatedRow date={date} isHighlighted={isUpcoming}>
        <AppText variant="headline" weight={isUpcoming ? 'semibold' : 'medium'}>
          {operation.title[language]}
        </AppText>
        <Row wraps>
          {consequences.map(({ icon, text }) => (
            <IconLabel
              key={text}
              icon={icon}
              text={text}
              variant={isUpcoming ? 'label' : 'callout'}
              tone={isUpcoming ? 'text' : 'secondaryText'}
            />
          ))}
        </Row>
        {hasAllLines ? (
          <AppText variant="callout" tone="secondaryText">
            {messages.allLines}
          </AppText>
        ) : (
          <LineBadges lineIds={lineIds} />
        )}
        {description !== undefined && <AppText variant="callout">{description}</AppText>}
        <Row gap="xs">
          <AppText variant="caption" tone="secondaryText">
            {sourceText}
          </AppText>
          <AppIcon icon={ArrowUpRight} size={sizes.iconSmall} tone="secondaryText" />
        </Row>
      </DatedRow>
    </Touchable>
  );
}
