import type * as Native from './selfieFiles';

// A browser holds a selfie only in memory.
export const discardSelfie: typeof Native.discardSelfie = () => {};
