import type * as phone from './pageClosing';

export const onPageClosing: typeof phone.onPageClosing = (listener) => {
  window.addEventListener('pagehide', listener);
  return () => window.removeEventListener('pagehide', listener);
};
