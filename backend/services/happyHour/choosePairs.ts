import { COUNT } from '@audio-dating/contracts/limits';
import { type Candidate, PartnerSearch } from './partnerSearch.ts';

/** Two positions in the pool, the longer wait first. */
export type Pair = [number, number];

const SEARCHES_PER_SLICE = 256;

/**
 * The pairing rule: of all pairs who fit each other and are not barred, take the one with the most shared
 * hobbies, at equal counts the longest wait, and repeat. `pool` is in order of waiting, longest first.
 * It yields between slices of work, so that the caller can let other events through.
 */
export function* choosePairs(pool: readonly Candidate[], barred: readonly Pair[]): Generator<void, Pair[]> {
  const search = new PartnerSearch(pool);
  yield;
  const barredFor = pool.map((): number[] => []);
  for (const [one, other] of barred) barredFor[Math.min(one, other)]!.push(Math.max(one, other));

  // A member's best count can only fall as others are taken, so it is searched for again only when it is due.
  const ceiling = pool.map(({ hobbyKeys }) => hobbyKeys.length);
  const partner = pool.map(() => -1);
  const searchFor = (index: number): void => {
    const setAside: number[] = [];
    for (const other of barredFor[index]!) {
      if (!search.isFree(other)) continue;
      search.toggle(other);
      setAside.push(other);
    }
    ceiling[index] = search.find(index, ceiling[index]!);
    partner[index] = search.partner;
    for (const other of setAside) search.toggle(other);
  };

  const pairs: Pair[] = [];
  let searches = 0;
  for (let shared = COUNT.hobbies; shared >= 0; shared--) {
    for (let index = 0; index < pool.length; index++) {
      if (ceiling[index] !== shared || !search.isFree(index)) continue;
      if (partner[index] === -1 || !search.isFree(partner[index]!)) {
        searchFor(index);
        if (++searches % SEARCHES_PER_SLICE === 0) yield;
      }
      if (ceiling[index] !== shared) continue;
      pairs.push([index, partner[index]!]);
      search.toggle(index);
      search.toggle(partner[index]!);
    }
  }
  return pairs;
}
