import { mergeMessages } from './thread';

const merged = (known, incoming) =>
  mergeMessages(
    known.map((seq) => ({ seq })),
    incoming.map((seq) => ({ seq })),
  ).map(({ seq }) => seq);

test('pages and live messages join in order, without repeats', () => {
  expect(merged([3, 4], [5, 4, 3])).toEqual([3, 4, 5]);
  expect(merged([3, 4], [2, 1])).toEqual([1, 2, 3, 4]);
  expect(merged([], [])).toEqual([]);
});

test('what lies before a gap is dropped, to be loaded again as history', () => {
  expect(merged([1, 2], [9, 8])).toEqual([8, 9]);
  expect(merged([8, 9], [2, 1])).toEqual([8, 9]);
});
