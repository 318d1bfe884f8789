import { act } from '@testing-library/react-native';

/** Lets fake time go by, and React draw what follows. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
