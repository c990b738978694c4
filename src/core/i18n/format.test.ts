import {
  formatDistance,
  formatDuration,
  formatList,
  formatMoney,
  formatSpokenDuration,
  formatSpokenWalk,
} from './format';
import { resolveLanguage } from './messages';

test.each([
  [360, 'R$ 3,60'],
  [5, 'R$ 0,05'],
])('%d cents is %s', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

test.each([
  [54, '54 min'],
  [60, '1 h'],
  [68, '1 h 08'],
])('%d minutes is %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [1, 'en', '1 minute'],
  [2, 'en', '2 minutes'],
  [61, 'pt', '1 hora e 1 minuto'],
])('%d minutes is spelled out in %s as %s', (minutes, language, expected) => {
  expect(formatSpokenDuration(minutes, language)).toBe(expected);
});

test.each([
  [214, 'pt', '210 m'],
  [996, 'pt', '1,0 km'],
  [1240, 'en', '1.2 km'],
])('%d m in %s is %s', (meters, language, expected) => {
  expect(formatDistance(meters, language)).toBe(expected);
});

test('a spoken walk has no abbreviated unit', () => {
  expect(formatSpokenWalk({ meters: 260, minutes: 4 }, 'en')).toBe(
    '4 minutes on foot, 260 metres, estimate',
  );
});

test('a list ends with the conjunction', () => {
  expect(formatList(['Sul', 'Oeste', 'Nordeste'], 'pt')).toBe('Sul, Oeste e Nordeste');
});

test.each([
  [['pt-BR', 'en-US'], 'pt'],
  [['es-AR', 'pt-PT'], 'pt'],
  [['ja-JP'], 'en'],
])('the phone languages %j select %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});
