import { createValidFiles } from '@dev/data-server/published-files';

import { parseTransitData } from './parse-published-files';

const files = createValidFiles();

function parseEdited(edit) {
  const timetable = JSON.parse(files['timetable.json']);
  const rules = JSON.parse(files['rules.json']);
  edit({ timetable, rules, timing: timetable.patterns[0].timings[0] });
  return parseTransitData(timetable, rules);
}

test('ignores unknown fields', () => {
  const result = parseEdited(({ timetable, rules }) => {
    timetable.stations[0].hasToilet = true;
    rules.alerts = [];
  });
  expect(result.isOk()).toBe(true);
});

test("derives a station's lines and region", () => {
  const { stationsById } = parseEdited(() => {})._unsafeUnwrap();
  expect(stationsById.get('parangaba')).toMatchObject({
    lineIds: ['sul', 'nordeste'],
    region: 'Fortaleza',
  });
});

test('merges the timings of a pattern in order of departure, with their dwell times', () => {
  const { timetable } = parseEdited(({ timetable: file }) => {
    const createTiming = (times, fields) => ({
      starts: [{ serviceId: 'weekday', times }],
      ...fields,
    });
    file.patterns[0].stationIds.length = 2;
    file.patterns[0].timings = [
      createTiming([100, 900], { departureOffsets: [0, 60] }),
      createTiming([500], { departureOffsets: [0, 90], dwellTimes: [0, 20] }),
    ];
  })._unsafeUnwrap();

  expect(timetable.patterns[0].trips).toMatchObject([
    { arrivals: [100, 160], departures: [100, 160] },
    { arrivals: [500, 570], departures: [500, 590] },
    { arrivals: [900, 960], departures: [900, 960] },
  ]);
});

test.each([
  ['stations: item 2 has an invalid "lat"', ({ timetable }) => (timetable.stations[2].lat = 91)],
  ['places.names: item 1 is invalid', ({ timetable }) => (timetable.places.names[1] = 7)],
  ['columns of equal length', ({ timetable }) => timetable.bikeStations.lats.pop()],
  [
    'stations.id: duplicate value',
    ({ timetable }) => timetable.stations.push(timetable.stations[0]),
  ],
  ['unknown value "nowhere"', ({ timetable }) => timetable.lines[0].stationIds.push('nowhere')],
  ['has unknown source 99', ({ timetable }) => (timetable.stations[0].sourceIndex = 99)],
  ['is a second region', ({ timetable }) => (timetable.lines[0].region = 'Sobral')],
  ['before its start', ({ timetable }) => (timetable.services[0].end = '2020-01-01')],
  ['not in the order of line', ({ timetable }) => timetable.patterns[0].stationIds.reverse()],
  ['"iate" is not on line', ({ timetable }) => (timetable.integrations[0].stationId = 'iate')],
  ['invalid "timings"', ({ timing }) => timing.departureOffsets.reverse()],
  ['ascending times', ({ timing }) => timing.departureOffsets.pop()],
  ['within 48 hours', ({ timing }) => timing.starts[0].times.push(48 * 3600)],
  ['ascending times', ({ timing }) => (timing.dwellTimes = timing.departureOffsets.map(() => 900))],
  ['unknown value "daily"', ({ timing }) => (timing.starts[0].serviceId = 'daily')],
  ['invalid "url"', ({ rules }) => (rules.specialOperations[0].url = 'http://example.invalid')],
  ['invalid "source"', ({ rules }) => (rules.fares[0].source.url = 'intent://scan')],
  ['invalid "date"', ({ rules }) => (rules.holidays[0].date = '2027-02-29')],
  ['unknown value "leste"', ({ rules }) => rules.specialOperations[0].lineIds.push('leste')],
  ['line "sul" has no fare', ({ rules }) => rules.fares.shift()],
  ['but the timetable is', ({ rules }) => (rules.timetableVersion = '000000-00000000')],
])('rejects a file with "%s"', (detail, edit) => {
  expect(parseEdited(edit)._unsafeUnwrapErr()).toEqual({
    messageKey: 'fileMalformed',
    detail: expect.stringContaining(detail),
  });
});
