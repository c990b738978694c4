import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { SentenceView } from '@/core/components/sentence-view';
import { Column, Row } from '@/core/components/stack';
import { formatSpokenWeekdays } from '@/core/forms/format-weekdays';
import { commonMessages } from '@/core/i18n/common-messages';
import { capitalizeText, formatList } from '@/core/i18n/format';
import { defineMessages, type Language } from '@/core/i18n/messages';
import { useLanguage } from '@/core/i18n/use-messages';
import { useIsLargeText } from '@/core/theme/use-theme';
import { formatClockTime } from '@/core/time/time';

import type { TimeWindow, WeeklyHours } from '../../domain/rules';

const hoursMessages = defineMessages({
  en: {
    timeRange: (from: string, to: string) => `${from} to ${to}`,
    untilClosing: (from: string) => `${from} to closing`,
  },
  pt: {
    timeRange: (from, to) => `${from} às ${to}`,
    untilClosing: (from) => `${from} até fechar`,
  },
});

const styles = StyleSheet.create({ column: { flex: 1 } });

function formatDays(weekdays: readonly number[], language: Language): string {
  const flags = commonMessages[language].weekdays.map((_name, weekday) =>
    weekdays.includes(weekday),
  );
  return capitalizeText(formatSpokenWeekdays(flags, language));
}

function formatWindow({ from, to }: TimeWindow, language: Language): string {
  const { timeRange, untilClosing } = hoursMessages[language];
  return to === undefined
    ? untilClosing(formatClockTime(from))
    : timeRange(formatClockTime(from), formatClockTime(to));
}

/** One row for each set of weekdays, with its time windows. */
export function WeeklyHoursTable({
  hours,
}: {
  readonly hours: readonly WeeklyHours[];
}): ReactElement {
  const language = useLanguage();
  const columnStyle = useIsLargeText() ? undefined : styles.column;
  return (
    <Column gap="xs">
      {hours.map((entry, index) => {
        const days = formatDays(entry.weekdays, language);
        const windows = entry.windows.map((window) => formatWindow(window, language));
        return (
          <SentenceView key={index} label={`${days}: ${formatList(windows, language)}`}>
            <Row align="flex-start" gap="xxs" stacksOnLargeText>
              <AppText variant="callout" tone="secondaryText" style={columnStyle}>
                {days}
              </AppText>
              <AppText variant="callout" weight="medium" style={columnStyle}>
                {windows.join('\n')}
              </AppText>
            </Row>
          </SentenceView>
        );
      })}
    </Column>
  );
}
