import { createRoutine } from '@tests/support/routines';

import { hasFieldErrors } from '@/core/validation/weekly-trip';
import { loadBundledData } from '@/features/transit-data/data/bundled-data';

import { createRoutineDraft, parseOffset, validateRoutine } from './routine';

const data = loadBundledData();

test.each([
  { name: '' },
  { name: 'a'.repeat(40) },
  { name: '🚆'.repeat(40) },
  { notifyBeforeMin: 0 },
  { notifyBeforeMin: 120 },
])('accepts %j', (fields) => {
  expect(hasFieldErrors(validateRoutine(data, createRoutine(fields)))).toBe(false);
});

test.each([
  [{ name: 'a'.repeat(41) }, { name: 'nameTooLong' }],
  [{ notifyBeforeMin: 121 }, { notifyBeforeMin: 'offsetInvalid' }],
  [{ departTime: '24:00' }, { departTime: 'timeInvalid' }],
  [{ toId: 'maracanau' }, { toId: 'sameStation' }],
  [{ weekdays: Array(7).fill(false) }, { weekdays: 'weekdayRequired' }],
])('rejects %j', (fields, expectedErrors) => {
  expect(validateRoutine(data, createRoutine(fields))).toEqual(expectedErrors);
});

test.each(['', '-5', '1.5', '1e2', 'ten'])('rejects the offset text "%s"', (text) => {
  const routine = createRoutine({ notifyBeforeMin: parseOffset(text) });
  expect(validateRoutine(data, routine).notifyBeforeMin).toBe('offsetInvalid');
});

test('a draft ignores invalid route parameters', () => {
  const parameters = { fromId: 'nowhere', toId: ['benfica', 'papicu'], departTime: '99:99' };
  expect(createRoutineDraft(data, 'id', parameters)).toMatchObject({
    fromId: '',
    toId: '',
    departTime: '07:00',
  });
});
