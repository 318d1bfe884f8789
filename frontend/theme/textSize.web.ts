import type * as Native from './textSize';

// react-native-web passes CSS lengths through, though React Native's types allow only numbers.
export const textSize: typeof Native.textSize = (points) => `${points / 16}rem` as unknown as number;
