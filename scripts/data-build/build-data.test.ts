import { readdirSync } from 'node:fs';

import { createScratchProject } from '@tests/support/scratch-project';

import { buildData } from './build-data';

let project;
beforeEach(() => {
  project = createScratchProject();
});
afterEach(() => project.remove());

const build = () => buildData(project.directory, { isCheckOnly: false });
const check = () => buildData(project.directory, { isCheckOnly: true });
const readVersion = (name) => JSON.parse(project.readText(`assets/data/${name}.json`)).version;

function replaceText(fileName, oldText, newText) {
  project.writeFile(
    `data/${fileName}`,
    project.readText(`data/${fileName}`).replace(oldText, newText),
  );
}

test('the committed outputs are up to date', () => {
  expect(check()).toEqual([]);
});

test.each([
  ['a byte-order mark and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  ['CR', (text) => text.replaceAll('\n', '\r')],
  ['non-breaking spaces', (text) => text.replaceAll(' ', '\u00A0')],
  ['decomposed accents', (text) => text.normalize('NFD')],
])('files with %s build to the same bytes', (_, convert) => {
  const fileNames = readdirSync(`${project.directory}/data`, { recursive: true });
  for (const fileName of fileNames.filter((name) => /(?<!versions)\.yaml$/.test(name))) {
    const text = project.readText(`data/${fileName}`);
    project.writeFile(`data/${fileName}`, convert(text));
  }
  expect(check()).toEqual([]);
});

test('--check fails after an edit and writes nothing', () => {
  const oldVersion = readVersion('rules');
  replaceText('fares.yaml', 'fullCents: 360', 'fullCents: 400');
  expect(check).toThrow('Out of date: assets/data/rules.json');
  expect(readVersion('rules')).toBe(oldVersion);
});

test('a change to the rules leaves the timetable as it is', () => {
  replaceText('fares.yaml', 'fullCents: 360', 'fullCents: 400');
  expect(build()).toEqual(['assets/data/rules.json', 'data/versions.yaml']);
});

test('a change to the timetable gives both files a later version', () => {
  const oldVersions = [readVersion('timetable'), readVersion('rules')];
  replaceText('stations.yaml', 'name: Benfica', 'name: Benfica II');
  build();
  expect(readVersion('timetable') > oldVersions[0]).toBe(true);
  expect(readVersion('rules') > oldVersions[1]).toBe(true);
});

test('undoing an edit also gives a later version', () => {
  replaceText('fares.yaml', 'fullCents: 360', 'fullCents: 400');
  build();
  const editedVersion = readVersion('rules');
  replaceText('fares.yaml', 'fullCents: 400', 'fullCents: 360');
  build();
  expect(readVersion('rules') > editedVersion).toBe(true);
});

test.each([
  ['fares.yaml', 'fullCents: 360', 'fullCents: 3.60', /fares.yaml:\d+: sul.fullCents: .*got 3.6/],
  ['fares.yaml', 'maxChangeCents: 5000', 'maxChange: 5000', /fares.yaml:\d+: sul: .*"maxChange"/],
  ['fares.yaml', 'source: fares', 'source: fare', /sul.source: .*sources.yaml; got "fare"/],
  ['fares.yaml', 'oeste:', 'sul:', /fares.yaml: Map keys must be unique at line \d+/],
  ['lines.yaml', '- benfica', '- bemfica', /lines.yaml:\d+: sul.stations\[3\]: .*got "bemfica"/],
  ['lines.yaml', "'#CE0F2E'", '#CE0F2E', /sul.color: expected '#RRGGBB', in quotes/],
  ['stations.yaml', 'lat: -3.720076', 'lat: 3.720076', /platforms\[0\].lat: .*got 3.720076/],
  ['stations.yaml', 'gtfsStopId: 12,', 'gtfsStopId: 1,', /stations.yaml.*gtfsStopId.*"1"/],
  ['holidays.yaml', '2027-02-09', '09/02/2027', /holidays\[0\].date: .*got "09\/02\/2027"/],
  ['bike-rules.yaml', '09:00-15:00', '15:00-09:00', /windows\[0\]: .*got "15:00-09:00"/],
  [
    'bike-rules.yaml',
    '[sul, nordeste]',
    '[sul, sobral-sul]',
    /bike-rules.yaml:\d+: .*"sobral-sul"/,
  ],
  ['special-operations.yaml', 'url: https:', 'url: http:', /source.url: expected an https URL/],
  ['special-operations.yaml', 'effect: closed', 'effect: close', /effect: .*got "close"/],
  ['special-operations.yaml', '[2027-01-01]', '[2026-01-01]', /dates: .*got "2026-01-01"/],
  ['special-operations.yaml', /.*/s, '', /special-operations.yaml:1: top level/],
  ['aliases.yaml', 'stations:', 'stations:\n  nowhere: [x]', /aliases.yaml:\d+: .*"nowhere"/],
  ['services/weekday.yaml', ': 05:30 ', ': 06:30 ', /weekday.yaml:\d+: .*time runs backwards/],
  ['services/weekday.yaml', ': 05:30 ', ': ', /weekday.yaml:\d+: .*one per station/],
])('in %s, changing "%s" to "%s" names the fault', (fileName, oldText, newText, expected) => {
  replaceText(fileName, oldText, newText);
  expect(build).toThrow(expected);
});

test('a file that is not UTF-8 is refused by name', () => {
  project.writeFile('data/fares.yaml', Buffer.from(project.readText('data/fares.yaml'), 'latin1'));
  expect(build).toThrow(/data\/fares.yaml: .*utf-8/);
});
