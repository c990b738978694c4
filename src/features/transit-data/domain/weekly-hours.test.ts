import { listDayWindows } from './weekly-hours';

const TUESDAY = '2027-01-12';

test('lists only the windows of the weekday, in time order', () => {
  const hours = [
    { weekdays: [2], windows: [{ from: 30 }, { from: 10, to: 20 }] },
    { weekdays: [3], windows: [{ from: 0, to: 5 }] },
  ];
  expect(listDayWindows(hours, TUESDAY)).toEqual([{ from: 10, to: 20 }, { from: 30 }]);
});

test('merges windows that touch or overlap', () => {
  const windows = [{ from: 10, to: 20 }, { from: 12, to: 15 }, { from: 20 }];
  expect(listDayWindows([{ weekdays: [2], windows }], TUESDAY)).toEqual([{ from: 10 }]);
});
