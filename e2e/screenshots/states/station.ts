import { stationDetailMessages } from '@/features/station-detail/messages';

import { scrollSheetTo } from '../../support/sheet';
import type { ScreenState } from '../screen-state';

const WEEKDAY = '2027-01-12T07:19';

type SectionName = 'timetable' | 'connections' | 'accessibility' | 'nearby' | 'about';

function createState(
  name: string,
  stationId: string,
  now: string,
  section?: SectionName,
): ScreenState {
  return {
    name: `station-${name}`,
    href: `/station/${stationId}`,
    simulation: { now },
    prepare:
      section &&
      ((page, language) => scrollSheetTo(page, language, stationDetailMessages[language][section])),
  };
}

export const states: readonly ScreenState[] = [
  createState('interchange', 'parangaba', WEEKDAY),
  createState('waived-transfer', 'parangaba', '2026-11-15T10:00', 'connections'),
  createState('long-name', 'juscelino-kubitschek', WEEKDAY),
  createState('shared-name', 'padre-cicero-crato', WEEKDAY),
  createState('sunday', 'sumare', '2027-01-17T10:00'),
  createState('terminus', 'chico-da-silva', WEEKDAY),
  createState('timetable', 'parangaba', WEEKDAY, 'timetable'),
  createState('timetable-last-train', 'campo-dos-velhos', '2027-01-12T21:50', 'timetable'),
  createState('timetable-closed', 'aeroporto', '2027-01-16T10:00', 'timetable'),
  createState('timetable-holiday', 'benfica', '2027-04-21T10:00', 'timetable'),
  createState('timetable-expired', 'benfica', '2028-01-11T10:00', 'timetable'),
  createState('connections', 'parangaba', WEEKDAY, 'connections'),
  createState('accessibility', 'maracanau', WEEKDAY, 'accessibility'),
  createState('nearby', 'benfica', WEEKDAY, 'nearby'),
  createState('about', 'crato', WEEKDAY, 'about'),
  createState('unknown', 'removed', WEEKDAY),
];
