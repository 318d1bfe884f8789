import { act, renderHook } from '@testing-library/react-native';
import { discardSelfie } from '../../services/account/selfieFiles';
import { usePoseSequence } from './usePoseSequence';

jest.mock('../../services/account/selfieFiles', () => ({ discardSelfie: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

const pass = (seconds: number) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

function shootThree(ready = true) {
  let taken = 0;
  const sequence = {
    count: 3,
    ready,
    take: jest.fn(async () => ({ uri: `selfie-${++taken}`, contentType: 'image/jpeg' })),
    onDone: jest.fn(),
    onFailure: jest.fn(),
  };
  return { ...sequence, ...renderHook(() => usePoseSequence(sequence)) };
}

it('waits for the camera', async () => {
  const { take } = shootThree(false);
  await pass(10);
  expect(take).not.toHaveBeenCalled();
});

it('gives three seconds for each pose, and hands over the photos in order', async () => {
  const { result, onDone } = shootThree();
  await pass(4);
  expect(result.current).toEqual({ index: 1, secondsLeft: 2 });
  await pass(5);
  expect(onDone.mock.calls).toMatchObject([
    [[{ uri: 'selfie-1' }, { uri: 'selfie-2' }, { uri: 'selfie-3' }]],
  ]);
  expect(discardSelfie).not.toHaveBeenCalled();
});

it('stops and discards the photos when the member cancels', async () => {
  const { take, onDone, unmount } = shootThree();
  await pass(4);
  unmount();
  await pass(10);
  expect(take).toHaveBeenCalledTimes(1);
  expect(onDone).not.toHaveBeenCalled();
  expect(discardSelfie).toHaveBeenCalledWith('selfie-1');
});

it('reports a camera that fails, and discards the photos', async () => {
  const { take, onFailure } = shootThree();
  await pass(4);
  take.mockRejectedValueOnce(new Error('In use'));
  await pass(10);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(discardSelfie).toHaveBeenCalledWith('selfie-1');
});
