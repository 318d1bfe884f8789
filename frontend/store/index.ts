import { combineSlices, configureStore, createAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

/** Each area adds its slice here by declaration merging, and calls `slice.injectInto(rootReducer)`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface Slices {}

/** Returns every slice to its initial state. */
export const signedOut = createAction('session/signedOut');

// A reducer needs one key before any slice is injected.
export const rootReducer = combineSlices({ app: () => null }).withLazyLoadedSlices<Slices>();

type RootState = ReturnType<typeof rootReducer>;

export const store = configureStore({
  reducer: (state: RootState | undefined, action) =>
    rootReducer(signedOut.match(action) ? undefined : state, action),
});

export const useAppSelector = useSelector.withTypes<RootState>();
