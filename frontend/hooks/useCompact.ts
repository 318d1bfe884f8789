import { useWindowDimensions } from 'react-native';

/** Whether the phone is short enough that a call needs smaller parts to fit without scrolling. */
export function useCompact(): boolean {
  return useWindowDimensions().height < 740;
}
