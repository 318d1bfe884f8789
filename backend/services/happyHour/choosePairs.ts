import { COUNT } from '@audio-dating/contracts/limits';
import type { Preferences } from '@audio-dating/contracts/preferences';

export interface Candidate extends Preferences {
  /** Distinct comparison keys. */
  hobbyKeys: readonly string[];
}

/** Two positions in the pool, the longer wait first. */
export type Pair = [number, number];

/** One bit for each member of the pool, so that one machine word tests 32 possible partners. */
type Bits = Int32Array;

const SEARCHES_PER_SLICE = 128;

function setBit(bits: Bits, index: number): void {
  bits[index >>> 5]! |= 1 << index;
}

function clearBit(bits: Bits, index: number): void {
  bits[index >>> 5]! &= ~(1 << index);
}

function hasBit(bits: Bits, index: number): boolean {
  return (bits[index >>> 5]! & (1 << index)) !== 0;
}

/** Finds a member's best partner among those who are still free and have waited less long. */
class PartnerSearch {
  readonly free: Bits;
  /** The result of the last `find`. */
  partner = -1;
  private readonly sets = new Map<string, Bits>();
  private readonly byHobby = new Map<string, Bits>();

  constructor(private readonly pool: readonly Candidate[]) {
    this.free = this.where('all', () => true);
    pool.forEach(({ hobbyKeys }, index) => {
      for (const key of hobbyKeys) {
        if (!this.byHobby.has(key)) this.byHobby.set(key, new Int32Array(this.free.length));
        setBit(this.byHobby.get(key)!, index);
      }
    });
  }

  private where(name: string, test: (other: Candidate) => boolean): Bits {
    let bits = this.sets.get(name);
    if (!bits) {
      bits = new Int32Array((this.pool.length + 31) >>> 5);
      for (let index = 0; index < this.pool.length; index++) if (test(this.pool[index]!)) setBit(bits, index);
      this.sets.set(name, bits);
    }
    return bits;
  }

  /** The most hobbies shared with any such partner, known to be at most `ceiling`; -1 if nobody fits. */
  find(index: number, ceiling: number): number {
    const { gender, age, seeking, ageMin, ageMax, hobbyKeys } = this.pool[index]!;
    const genders = this.where(
      `${gender}>${seeking.join()}`,
      (other) => seeking.includes(other.gender) && other.seeking.includes(gender),
    );
    const oldEnough = this.where(`>${ageMin}`, (other) => other.age >= ageMin);
    const youngEnough = this.where(`<${ageMax}`, (other) => other.age <= ageMax);
    const wantsAge = this.where(`=${age}`, (other) => other.ageMin <= age && age <= other.ageMax);
    const hobbies = hobbyKeys.map((key) => this.byHobby.get(key)!);
    const { free } = this;

    let best = -1;
    let later = -2 << index;
    for (let word = index >>> 5; word < free.length && best < ceiling; word++, later = -1) {
      let fits =
        later & free[word]! & genders[word]! & oldEnough[word]! & youngEnough[word]! & wantsAge[word]!;
      if (fits === 0) continue;
      // 32 four-bit counters of shared hobbies, held one binary digit to a variable.
      let ones = 0;
      let twos = 0;
      let fours = 0;
      let eights = 0;
      for (let hobby = 0; hobby < hobbies.length; hobby++) {
        const add = hobbies[hobby]![word]!;
        const carry = ones & add;
        ones ^= add;
        eights |= fours & twos & carry;
        fours ^= twos & carry;
        twos ^= carry;
      }
      let shared = 0;
      if (fits & eights) [fits, shared] = [fits & eights, 8];
      if (fits & fours) [fits, shared] = [fits & fours, shared + 4];
      if (fits & twos) [fits, shared] = [fits & twos, shared + 2];
      if (fits & ones) [fits, shared] = [fits & ones, shared + 1];
      if (shared > best) {
        best = shared;
        this.partner = word * 32 + 31 - Math.clz32(fits & -fits);
      }
    }
    return best;
  }
}

/**
 * The pairing rule: of all pairs who fit each other and are not barred, take the one with the most shared
 * hobbies, at equal counts the longest wait, and repeat. `pool` is in order of waiting, longest first.
 * It yields between slices of work, so that the caller can let other events through.
 */
export function* choosePairs(pool: readonly Candidate[], barred: readonly Pair[]): Generator<void, Pair[]> {
  const search = new PartnerSearch(pool);
  const { free } = search;
  const barredFor = pool.map((): number[] => []);
  for (const pair of barred) barredFor[Math.min(...pair)]!.push(Math.max(...pair));

  // A member's best count can only fall as others are taken, so it is searched for again only when it is due.
  const ceiling = pool.map(({ hobbyKeys }) => hobbyKeys.length);
  const partner = pool.map(() => -1);
  const pairs: Pair[] = [];
  let searches = 0;
  for (let shared = COUNT.hobbies; shared >= 0; shared--) {
    for (let index = 0; index < pool.length; index++) {
      if (ceiling[index] !== shared || !hasBit(free, index)) continue;
      if (partner[index] === -1 || !hasBit(free, partner[index]!)) {
        const setAside = barredFor[index]!.filter((other) => hasBit(free, other));
        for (const other of setAside) clearBit(free, other);
        ceiling[index] = search.find(index, shared);
        partner[index] = search.partner;
        for (const other of setAside) setBit(free, other);
        if (++searches % SEARCHES_PER_SLICE === 0) yield;
      }
      if (ceiling[index] !== shared) continue;
      pairs.push([index, partner[index]!]);
      clearBit(free, index);
      clearBit(free, partner[index]!);
    }
  }
  return pairs;
}
