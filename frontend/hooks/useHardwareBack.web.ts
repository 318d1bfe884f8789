import type * as Native from './useHardwareBack';

export const useHardwareBack: typeof Native.useHardwareBack = () => {};
