import { useEffect } from 'react';
import { restoreDrafts } from '../../services/profile/drafts';
import { useAppSelector } from '../../store';
import { type Drafts, selectDrafts } from '../../store/profileDrafts';

/** The member's unsaved edits, or null for the moment that it takes to read them from the device. */
export function useDrafts(): Drafts | null {
  const drafts = useAppSelector(selectDrafts);
  useEffect(() => void restoreDrafts(), []);
  return drafts;
}
