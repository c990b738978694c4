import { type ReactElement, useState } from 'react';

import { getItem } from '@/core/collections';
import { AppText } from '@/core/components/app-text';
import { ChipGroup } from '@/core/components/chip-group';
import { Section } from '@/core/components/section';
import { SegmentedControl } from '@/core/components/segmented-control';
import type { ChoiceOption } from '@/core/components/single-choice';
import { Row } from '@/core/components/stack';
import { commonMessages } from '@/core/i18n/common-messages';
import { formatShortWeekday, formatWeekday } from '@/core/i18n/format';
import type { Language } from '@/core/i18n/messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { formatDayMonth, type LocalDate } from '@/core/time/time';
import { useClockValue, useToday } from '@/core/time/use-now';
import {
  listStationDirections,
  type StationDirection,
} from '@/features/timetable/domain/station-board';
import { getLine, getStation } from '@/features/transit-data/domain/transit-data';
import { LineBadge } from '@/features/transit-data/presentation/components/line-badge';
import { useTransitData } from '@/features/transit-data/presentation/use-transit-data';

import { getCurrentServiceDate, listPickerDates } from '../../../domain/day-timetable';
import { stationDetailMessages } from '../../../messages';
import { DayTimetable } from './_day-timetable';

/** More segments would break the stations' names on a narrow screen. */
const MAX_SEGMENT_COUNT = 3;

function getDirectionKey({ lineId, directionId }: StationDirection): string {
  return `${lineId}/${directionId}`;
}

function createDayOption(
  date: LocalDate,
  today: LocalDate,
  language: Language,
): ChoiceOption<LocalDate> {
  if (date === today) return { value: date, title: commonMessages[language].today };
  return {
    value: date,
    title: `${formatShortWeekday(date, language)} ${date.slice(-2)}`,
    label: `${formatWeekday(date, language)}, ${formatDayMonth(date)}`,
  };
}

export function TimetableSection({ stationId }: { readonly stationId: string }): ReactElement {
  const data = useTransitData();
  const language = useLanguage();
  const messages = useMessages(stationDetailMessages);
  const { towards } = useMessages(commonMessages);
  const today = useToday();
  const firstDate = useClockValue((now) => getCurrentServiceDate(data, stationId, now));
  const [pickedDate, setPickedDate] = useState(firstDate);
  const [pickedDirectionKey, setPickedDirectionKey] = useState<string>();

  // The screen can stay open past the day that was picked.
  const date = pickedDate < firstDate ? firstDate : pickedDate;
  const directions = listStationDirections(data, stationId);
  const direction =
    directions.find((item) => getDirectionKey(item) === pickedDirectionKey) ??
    getItem(directions, 0);
  const directionOptions = directions.map((item) => {
    const title = getStation(data, item.terminusId).name;
    const label = `${getLine(data, item.lineId).name}, ${towards} ${title}`;
    return { value: getDirectionKey(item), title, label };
  });

  const DirectionPicker = directions.length > MAX_SEGMENT_COUNT ? ChipGroup : SegmentedControl;
  // "See Monday" on a closed day can lead past the usual days.
  const dates = [...new Set([...listPickerDates(firstDate), date])];

  return (
    <Section title={messages.timetable}>
      <ChipGroup
        label={messages.day}
        options={dates.map((item) => createDayOption(item, today, language))}
        value={date}
        onChange={setPickedDate}
      />
      {directions.length > 1 && (
        <DirectionPicker
          label={messages.direction}
          options={directionOptions}
          value={getDirectionKey(direction)}
          onChange={setPickedDirectionKey}
        />
      )}
      <Row wraps>
        <LineBadge lineId={direction.lineId} />
        <AppText variant="callout" tone="secondaryText">
          {`${towards} ${getStation(data, direction.terminusId).name}`}
        </AppText>
      </Row>
      <DayTimetable direction={direction} date={date} onShowDate={setPickedDate} />
    </Section>
  );
}
