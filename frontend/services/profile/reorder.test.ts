import { landingPlace } from './reorder';

test.each([
  [0, 99, 0],
  [0, 101, 1],
  [0, 224, 1],
  [0, 226, 2],
  [0, 9000, 2],
  [2, -101, 1],
  [2, -251, 0],
  [0, -500, 0],
])('among rows of unequal height, row %i dragged by %i lands at %i', (from, distance, place) => {
  expect(landingPlace([100, 200, 50], from, distance)).toBe(place);
});
