import { store } from '../../store';
import {
  type Draft,
  draftChanged,
  type Drafts,
  draftsRestored,
  type SectionName,
  selectDrafts,
} from '../../store/profileDrafts';
import { accountStorage } from '../accountStorage';

const KEPT = 'profileDrafts';

export async function restoreDrafts(): Promise<void> {
  // Storage that cannot be read must not lock the member out of their editors.
  const kept = await accountStorage.get<Drafts>(KEPT).catch(() => null);
  store.dispatch(draftsRestored(kept ?? {}));
}

export function draftOf(section: SectionName): Draft | undefined {
  return selectDrafts(store.getState())?.[section];
}

/** Keeps the draft in memory and on the device. Undefined drops it. */
export function keepDraft(section: SectionName, draft: Draft | undefined): void {
  store.dispatch(draftChanged({ section, draft }));
  void accountStorage.set(KEPT, selectDrafts(store.getState()));
}
