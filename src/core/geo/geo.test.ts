import { estimateWalk, getDistanceMeters } from './geo';

test('one hundredth of a degree of latitude is 1,112 m', () => {
  const distance = getDistanceMeters({ lat: -3.77, lon: -38.56 }, { lat: -3.78, lon: -38.56 });
  expect(Math.round(distance)).toBe(1112);
});

test('a degree of longitude is shorter in Cariri than at the equator', () => {
  const distance = getDistanceMeters({ lat: -7.2, lon: -39.4 }, { lat: -7.2, lon: -39.3 });
  expect(Math.round(distance)).toBe(11_032);
});

test.each([
  [0, 0],
  [200, 4],
  [800, 13],
  [801, 14],
])('a straight line of %d m is a walk of %d minutes', (meters, expectedMinutes) => {
  expect(estimateWalk(meters).minutes).toBe(expectedMinutes);
});
