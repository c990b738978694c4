import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { getStationOrPlace } from './destination';
import { findMatchedAlias, searchDestinations } from './search-destinations';

const data = loadBundledData();
const { stations, places } = data.timetable;

function search(text, options) {
  return searchDestinations(data, text, options).map(getStationOrPlace);
}

function removeAccents(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '');
}

describe.each([
  [
    'an abbreviation',
    [
      ['hgf', 'Hospital Geral de Fortaleza (HGF)'],
      ['H.G.F.', 'Hospital Geral de Fortaleza (HGF)'],
      ['huwc', 'Hospital Universitário Walter Cantídio (HUWC)'],
      ['hias', 'Hospital Infantil Albert Sabin'],
      ['jk', 'Juscelino Kubitschek'],
      ['sh parangaba', 'Shopping Parangaba'],
      ['pe. andrade', 'Padre Andrade'],
      ['cj ceara', 'Conjunto Ceará'],
      ['pça do ferreira', 'Praça do Ferreira'],
      ['sta casa', 'Santa Casa de Misericórdia de Fortaleza'],
      ['term papicu', 'Terminal de ônibus do Papicu'],
    ],
  ],
  [
    'another name',
    [
      ['tirol', 'Moura Brasil'],
      ['central', 'Chico da Silva'],
      ['hospital das clinicas', 'Hospital Universitário Walter Cantídio (HUWC)'],
      ['universidade federal do ceara', 'UFC - Reitoria'],
    ],
  ],
  [
    'some words of the name',
    [
      ['estacao papicu', 'Papicu'],
      ['sao benedito', 'São Benedito'],
      ['tauape', 'São João do Tauape'],
      ['parangaba shopping', 'Shopping Parangaba'],
      ['estacao das artes', 'Estação das Artes'],
    ],
  ],
  [
    'a numeral',
    [
      ['cohab 2', 'Cohab II'],
      ['cohab ii', 'Cohab II'],
      ['cohab3', 'Cohab III'],
      ['cohab três', 'Cohab III'],
      ['25º distrito', '25º Distrito Policial'],
    ],
  ],
  [
    'English words',
    [
      ['bus station', 'Rodoviária de Fortaleza'],
      ['airport', 'Aeroporto'],
      ['iracema beach', 'Praia de Iracema'],
      ['central market', 'Mercado Central de Fortaleza'],
      ['city hall', 'Prefeitura de Fortaleza (Paço Municipal)'],
      ['benfica station', 'Benfica'],
    ],
  ],
  [
    'its sound',
    [
      ['mucurype', 'Mucuripe'],
      ['kaukaia', 'Caucaia'],
      ['xico da silva', 'Chico da Silva'],
      ['geressati', 'Jereissati'],
      ['maracanal', 'Maracanaú'],
      ['bemfica', 'Benfica'],
      ['juselino kubicheque', 'Juscelino Kubitschek'],
      ['ospital geral', 'Hospital Geral de Fortaleza (HGF)'],
    ],
  ],
  [
    'a typo',
    [
      ['papciu', 'Papicu'],
      ['parangba', 'Parangaba'],
      ['espedicionaros', 'Expedicionários'],
    ],
  ],
  [
    'different spacing',
    [
      ['josedealencar', 'José de Alencar'],
      ['beiramar', 'Feirinha da Beira-Mar'],
      ['mondu bim', 'Mondubim'],
      ['cura dars', "Hospital Cura d'Ars"],
    ],
  ],
])('by %s', (_kind, cases) => {
  test.each(cases)('"%s" finds %s first', (text, expectedName) => {
    expect(search(text)[0]?.name).toBe(expectedName);
  });
});

test.each([
  ['as written', (name) => name],
  ['without accents', removeAccents],
  ['with decomposed accents', (name) => name.normalize('NFD')],
  ['in capitals', (name) => name.toUpperCase()],
  ['with hyphens', (name) => name.replaceAll(' ', '-')],
  ['without spaces', (name) => name.replaceAll(' ', '')],
  ['after "Estação"', (name) => `Estação ${name}`],
])('every station is first for its name %s', (_variant, formatQuery) => {
  const firstNames = stations.map(({ name }) => search(formatQuery(name))[0]?.name);

  expect(firstNames).toEqual(stations.map(({ name }) => name));
});

test('every station is among the first ten results for each word of its name', () => {
  const misses = stations.flatMap((station) =>
    station.name
      .split(' ')
      .filter((word) => !search(removeAccents(word)).slice(0, 10).includes(station)),
  );

  expect(misses).toEqual([]);
});

test('every station stays in the results while its name is typed', () => {
  const misses = stations.flatMap((station) =>
    Array.from(station.name, (_, index) => station.name.slice(0, index + 1)).filter(
      (text) => !search(text).includes(station),
    ),
  );

  expect(misses).toEqual([]);
});

test('every place is first for its name', () => {
  const firstNames = places.map(({ name }) => search(removeAccents(name))[0]?.name);

  expect(firstNames).toEqual(places.map(({ name }) => name));
});

test('every alias finds its station or place first', () => {
  const misses = [...stations, ...places].flatMap((expected) =>
    expected.aliases.filter((alias) => search(alias)[0] !== expected),
  );

  expect(misses).toEqual([]);
});

test.each([
  ['padre cicero', 'Fortaleza', 'Fortaleza'],
  ['padre cicero', 'Cariri', 'Crato'],
  ['rodoviaria', 'Sobral', 'Sobral'],
  ['vapt vupt', 'Sobral', 'Sobral'],
])('"%s" for a rider in %s finds the one in %s first', (text, region, expectedCity) => {
  expect(search(text, { region })[0].city).toBe(expectedCity);
});

test("a better match comes before one in the rider's region", () => {
  expect(search('sao jose', { region: 'Fortaleza' })[0].id).toBe('sao-jose');
});

test('places can be excluded', () => {
  expect(search('benfica', { shouldExcludePlaces: true }).map(({ id }) => id)).toEqual(['benfica']);
});

test.each(
  ['', '   ', '?!', '🚆', 'zzzz', 'pizzaria', 'constructor', '(.*', 'qw '.repeat(100_000)].map(
    (text) => [text.slice(0, 12), text],
  ),
)('"%s" finds nothing', (_name, text) => {
  expect(search(text)).toEqual([]);
});

describe('findMatchedAlias', () => {
  const destination = { type: 'station', station: data.stationsById.get('moura-brasil') };

  test('returns the alias that the query matches', () => {
    expect(findMatchedAlias(destination, 'tir')).toBe('Tirol');
  });

  test('returns nothing when the name matches', () => {
    expect(findMatchedAlias(destination, 'moura')).toBeUndefined();
  });
});
