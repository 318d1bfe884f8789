import type * as phone from './screenReaderFocus';

/** A browser goes by the document's order. Focus on Leave would let a stray key end the date. */
export const focusForScreenReader: typeof phone.focusForScreenReader = () => undefined;
