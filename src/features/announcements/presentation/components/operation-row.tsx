import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { AppIcon } from '@/core/components/app-icon';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/stack';
import { Touchable } from '@/core/components/touchable';
import { formatList } from '@/core/i18n/format';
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
import { EffectTags, listEffectTags } from './effect-tags';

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
  const effectTags = listEffectTags(operation, language);
  const description = isUpcoming ? operation.description?.[language] : undefined;
  const sourceText = messages.source(
    operation.source.label,

    formatFullDate(operation.source.checkedAt),
  );
  const label = [
    `${formatEventDate(date, today, language)}: ${operation.title[language]}`,
    ...effectTags.map(({ text }) => text),
    hasAllLines ? messages.allLines : formatList(lineNames, language),
    description === undefined ? sourceText : `${description} ${sourceText}`,
  ].join('. ');

  return (
    <Touchable role="link" label={label} onPress={() => openWebPage(operation.url)}>
      <DatedRow date={date} isHighlighted={isUpcoming}>
        <AppText variant="headline" weight={isUpcoming ? 'semibold' : 'medium'}>
          {operation.title[language]}
        </AppText>
        <EffectTags tags={effectTags} isActive={isUpcoming} />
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
