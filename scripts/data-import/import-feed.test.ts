import { createScratchProject } from '@tests/support/scratch-project';
import { strToU8, zipSync } from 'fflate';

import { parseTransitData } from '@/features/transit-data/data/parse-published-files';

import { buildOutputs } from '../data-build/build-outputs';
import { importFeed } from './import-feed';
import { parseOptions } from './parse-options';

const SERVICE_FILE = 'data/services/test.yaml';
/** Three trips of the Airport line (route 7) and two of Linha Sul (route 1). */
const TABLES = {
  'routes.txt': 'route_id\n1\n7\n',
  'stops.txt': 'stop_id\n1\n12\n13\n65\n66\n',
  'calendar.txt': 'service_id,end_date\n1,20281231\n',
  'trips.txt': 'trip_id,route_id,service_id\na,7,1\nb,7,1\nc,7,1\nd,1,1\ne,1,1\n',
  'stop_times.txt': `trip_id,stop_id,stop_sequence,arrival_time,departure_time,pickup_type
a,66,1,07:00:00,07:00:00,0
a,65,2,07:05:00,07:05:00,0
b,66,1,08:00:00,08:00:00,0
b,65,2,08:05:00,08:05:00,0
c,65,1,09:00:00,09:00:00,0
c,66,2,09:05:00,09:05:00,0
d,1,1,23:55:00,23:55:00,0
d,12,2,23:59:00,24:00:30,0
d,13,10,24:03:00,24:03:00,0
e,1,1,06:00:00,06:00:00,0
e,12,2,06:02:00,06:02:00,0
`,
};

let project;
let importedText;
beforeEach(() => {
  project = createScratchProject();
  runImport(TABLES);
  importedText = project.readText(SERVICE_FILE);
});
afterEach(() => project.remove());

function createArchive(tables) {
  const entries = Object.entries(tables).map(([name, text]) => [name, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }));
}

function runImport(feed, options = {}) {
  project.writeFile('feed.zip', Buffer.isBuffer(feed) ? feed : createArchive(feed));
  return importFeed(`${project.directory}/data`, {
    feedPath: `${project.directory}/feed.zip`,
    serviceId: 'test',
    checkedAt: '2027-01-12',
    isForced: false,
    ...options,
  }).join('\n');
}

const mapTables = (edit) =>
  Object.fromEntries(Object.entries(TABLES).map(([name, text]) => [name, edit(text)]));
const editTable = (name, oldText, newText) => ({
  ...TABLES,
  [name]: TABLES[name].replace(oldText, newText),
});
const removeTrips = (tripIds) =>
  mapTables((text) => text.replace(new RegExp(`^[${tripIds}],.*\n`, 'gm'), ''));

function reverseRows(text) {
  const [header, ...rows] = text.trim().split('\n');
  return [header, ...rows.reverse()].join('\n');
}

test("the app reads the feed's times, with a wait and past midnight", () => {
  const outputs = buildOutputs(project.directory);
  const { timetable } = parseTransitData(
    JSON.parse(outputs['assets/data/timetable.json']),
    JSON.parse(outputs['assets/data/rules.json']),
  )._unsafeUnwrap();
  const pattern = timetable.patterns.find(({ stationIds }) => stationIds.length === 3);

  expect(pattern).toMatchObject({ serviceId: 'test', lineId: 'sul', directionId: 0 });
  expect(pattern.trips).toMatchObject([
    { arrivals: [86_100, 86_340, 86_580], departures: [86_100, 86_430, 86_580] },
  ]);
});

test('a new id adds a special service', () => {
  expect(importedText).toContain('weekdays: []\nstart: 2027-01-12\nend: 2027-01-12');
});

test("a regular service keeps its weekdays and takes the feed's end date", () => {
  runImport(TABLES, { serviceId: 'weekday', isForced: true });
  expect(project.readText('data/services/weekday.yaml')).toMatch(
    /weekdays: \[mon, tue, wed, thu, fri\]\nstart: .*\nend: 2028-12-31/,
  );
});

test('warns when the feed was downloaded on a day on which the service does not run', () => {
  expect(runImport(TABLES, { serviceId: 'saturday', isForced: true })).toContain(
    'does not run on 2027-01-12 (tue)',
  );
});

test('reports what changed per line', () => {
  const report = runImport(editTable('stop_times.txt', '07:00:00,07:00:00', '06:50:00,06:50:00'));
  expect(report).toContain('sul: 2 trips, 06:00 to 23:55 (unchanged)');
  expect(report).toContain(
    'aeroporto: 3 trips, 06:50 to 09:00 (1 added, 1 removed; was 3 trips, 07:00 to 09:00)',
  );
});

test.each([
  ['a byte-order mark', mapTables((text) => `\uFEFF${text}`)],
  ['CRLF', mapTables((text) => text.replaceAll('\n', '\r\n'))],
  [
    'reordered columns',
    mapTables((text) => text.replace(/.+/g, (row) => row.split(',').reverse().join())),
  ],
  ['unsorted rows', mapTables(reverseRows)],
  ['H:MM:SS', mapTables((text) => text.replace(/,0(\d):/g, ',$1:'))],
  [
    'spaces and empty rows',
    mapTables((text) => text.replaceAll(',', ' , ').replaceAll('\n', '\n\n')),
  ],
  [
    'an enclosing directory',
    Object.fromEntries(Object.entries(TABLES).map(([name, text]) => [`gtfs/${name}`, text])),
  ],
])('a feed with %s gives the same file', (_, tables) => {
  runImport(tables);
  expect(project.readText(SERVICE_FILE)).toBe(importedText);
});

const { 'stops.txt': _stops, ...tablesWithoutStops } = TABLES;
const flippedArchive = Buffer.from(
  createArchive(TABLES).toString('latin1').replace('07:05:00,', '07:04:00,'),
  'latin1',
);

test.each([
  ['feed.zip is not a valid ZIP archive', Buffer.from('<html>Forbidden</html>')],
  ['feed.zip is not a valid ZIP archive', createArchive(TABLES).subarray(0, 400)],
  ['stop_times.txt does not match its checksum', flippedArchive],
  ['expected one table stops.txt, found 0', tablesWithoutStops],
  ['trips.txt: missing column route_id', editTable('trips.txt', 'route_id', 'route')],
  ['trips.txt, row 2: route_id "9" is unknown', editTable('trips.txt', 'a,7', 'a,9')],
  ['trips.txt, row 3: trip_id "a" is repeated', editTable('trips.txt', 'b,7', 'a,7')],
  ['row 3: service_id "2" is a second service', editTable('trips.txt', 'b,7,1', 'b,7,2')],
  ['trip_id "a" has fewer than 2 stop times', editTable('stop_times.txt', /a,65.*\n/, '')],
  ['stop_times.txt, row 3: stop_id "99" is unknown', editTable('stop_times.txt', 'a,65', 'a,99')],
  ['row 3: stop_id "12" (jose-de-alencar) is not on', editTable('stop_times.txt', 'a,65', 'a,12')],
  [
    'row 10: stop_id "1" (chico-da-silva) is out of order',
    editTable('stop_times.txt', 'd,13', 'd,1'),
  ],
  ['row 3: trip_id "z" is not in trips.txt', editTable('stop_times.txt', 'a,65', 'z,65')],
  ['row 3: stop_sequence "1" is repeated', editTable('stop_times.txt', 'a,65,2', 'a,65,1')],
  ['row 3: arrival_time "06:05:00" runs backwards', editTable('stop_times.txt', '07:05', '06:05')],
  ['row 2: arrival_time "7h00" is not H:MM:SS', editTable('stop_times.txt', '07:00:00', '7h00')],
  [
    'row 9: pickup_type "1" is not supported',
    editTable('stop_times.txt', '24:00:30,0', '24:00:30,1'),
  ],
  ['trip_id "b" duplicates trip a', editTable('stop_times.txt', /08:0/g, '07:0')],
  ['end_date "20281331" is not a date', editTable('calendar.txt', '1231', '1331')],
])('even with --force, refuses with "%s" and changes nothing', (message, feed) => {
  expect(() => runImport(feed, { isForced: true })).toThrow(message);
  expect(project.readText(SERVICE_FILE)).toBe(importedText);
});

test.each([
  ['line "sul"', 'de'],
  ['direction 1 of line "aeroporto"', 'c'],
  ['2 of the 5 trips', 'ad'],
])('refuses a feed that loses %s and changes nothing', (loss, tripIds) => {
  expect(() => runImport(removeTrips(tripIds))).toThrow(`loses ${loss}`);
  expect(project.readText(SERVICE_FILE)).toBe(importedText);
});

test('accepts the loss of less than a quarter of the trips', () => {
  expect(runImport(removeTrips('a'))).toContain('0 added, 1 removed');
});

test('accepts the loss of a line with --force', () => {
  expect(runImport(removeTrips('de'), { isForced: true })).toContain('sul: no trips');
});

test.each([
  ['--service weekday --checked-at 2027-01-12', 'FEED.zip: expected one path'],
  ['a.zip --service ../lines --checked-at 2027-01-12', '--service: expected lowercase'],
  ['a.zip --service weekday --checked-at 12/01/2027', '--checked-at: expected a date'],
])('refuses the arguments %s', (args, message) => {
  expect(() => parseOptions(args.split(' '))).toThrow(message);
});
