import type { ReactElement } from 'react';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { SentenceView } from '@/core/components/sentence-view';
import { Column, Row } from '@/core/components/stack';
import { formatRelativeDate } from '@/core/i18n/format-day';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { formatInstantTime, getLocalDate } from '@/core/time/time';
import { useNow } from '@/core/time/use-now';
import { hasFieldErrors } from '@/core/validation/weekly-trip';
import { toSpokenText } from '@/features/routines/domain/format';
import { findNextRoutineNotification } from '@/features/routines/domain/notification-plan';
import { type Routine, validateRoutine } from '@/features/routines/domain/routine';
import { routineMessages } from '@/features/routines/messages/routine-messages';
import { NotificationSummary } from '@/features/routines/presentation/components/notification-summary';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

/** Shows the next notification that `routine` would send, with its real text. */
export function NotificationPreview({ routine }: { readonly routine: Routine }): ReactElement {
  const language = useLanguage();
  const messages = useMessages(routineMessages);
  const data = useTransitData();
  const now = useNow();
  const canNotify = routine.enabled && !hasFieldErrors(validateRoutine(data, routine));
  const next = canNotify ? findNextRoutineNotification(data, routine, now, language) : undefined;

  const placeholder = routine.enabled ? messages.previewIncomplete : messages.previewDisabled;
  const deliveryText =
    next &&
    messages.dayAtTime(
      formatRelativeDate(getLocalDate(next.deliverAt), getLocalDate(now), language),
      formatInstantTime(next.deliverAt),
    );
  const spokenText = next ? `${deliveryText}. ${next.title}. ${next.body}` : placeholder;
  return (
    <SentenceView label={toSpokenText(`${messages.nextNotification}: ${spokenText}`, language)}>
      <Column gap="sm">
        <Row justify="space-between" wraps>
          <AppText variant="label" tone="secondaryText">
            {messages.nextNotification}
          </AppText>
          {deliveryText !== undefined && <AppText variant="label">{deliveryText}</AppText>}
        </Row>
        <Card>
          {next === undefined ? (
            <AppText variant="callout" tone="secondaryText">
              {placeholder}
            </AppText>
          ) : (
            <NotificationSummary title={next.title} body={next.body} />
          )}
        </Card>
      </Column>
    </SentenceView>
  );
}
