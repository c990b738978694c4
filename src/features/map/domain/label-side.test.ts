import { chooseLabelSide } from './label-side';

const tallSubject = [
  { lat: 0, lon: 0 },
  { lat: 1, lon: 0 },
];
const wideSubject = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 1 },
];
const northEastRider = { lat: 0.1, lon: 0.1 };

test('labels go beside a tall subject and above a wide one', () => {
  expect(chooseLabelSide(tallSubject, undefined)).toBe('east');
  expect(chooseLabelSide(wideSubject, undefined)).toBe('north');
});

test("labels move to the side that the rider's dot leaves free", () => {
  expect(chooseLabelSide(tallSubject, northEastRider)).toBe('west');
  expect(chooseLabelSide(wideSubject, northEastRider)).toBe('south');
});
