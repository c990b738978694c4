import { formatSpokenWeekdays, formatWeekdays } from './format-weekdays';

function parseFlags(pattern) {
  return Array.from(pattern, (flag) => flag === 'x');
}

test.each([
  ['.xxxxx.', 'Mon to Fri'],
  ['xxxxxxx', 'Every day'],
  ['.x.x.x.', 'Mon, Wed and Fri'],
  ['.xx....', 'Mon and Tue'],
  ['......x', 'Sat'],
])('the flags %s read "%s"', (pattern, expected) => {
  expect(formatWeekdays(parseFlags(pattern), 'en')).toBe(expected);
});

test('the spoken form spells the weekdays out', () => {
  expect(formatSpokenWeekdays(parseFlags('.xxxxx.'), 'pt')).toBe('segunda a sexta');
});
